import { auditLedger } from '../services/ledgerAuditService.js';
import { runCommand } from './runCommand.js';

await runCommand({
  usage: 'Usage: node backend/scripts/auditLedger.js',
  async run(context) {
    const report = await auditLedger(context);
    console.log(JSON.stringify(report, null, 2));
    return report.differences.length === 0 ? 0 : 1;
  },
});
