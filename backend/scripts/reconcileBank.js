import { dayKeySchema } from '@tich/domain/schemas/common';
import { addDays, getDayKey } from '@tich/domain/time';
import { reconcileDay } from '../services/banking/reconciliationService.js';
import { runCommand } from './runCommand.js';

await runCommand({
  usage: 'Usage: node backend/scripts/reconcileBank.js [--day YYYY-MM-DD] (default: yesterday)',
  options: { day: { type: 'string' } },
  async run(context, { values, positionals }) {
    if (positionals.length > 0) throw new Error(`unexpected argument ${positionals[0]}`);
    const { day = addDays(getDayKey(context.clock.now()), -1) } = values;
    if (!dayKeySchema.safeParse(day).success) {
      throw new Error(`--day must be a date as YYYY-MM-DD, received ${day}`);
    }
    const report = await reconcileDay(context, day);
    console.log(JSON.stringify(report, null, 2));
    return report.differences.length === 0 ? 0 : 1;
  },
});
