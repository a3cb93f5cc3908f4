// npm run test:faults -- [--seed N] [--operations N] [--without SAFEGUARD]
import { register } from 'node:module';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { EDIT_BY_SAFEGUARD } from './removeSafeguard.js';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '1000' },
    without: { type: 'string' },
  },
});
const { seed, operations, without } = z
  .object({
    seed: z.coerce.number().int(),
    operations: z.coerce.number().int().positive(),
    without: z.enum(Object.keys(EDIT_BY_SAFEGUARD)).optional(),
  })
  .parse({ ...values });

// The backend logs each injected fault and each failed request to the bank.
const printError = console.error;
console.error = (line) => String(line).includes('InjectedFault') || printError(line);
console.warn = () => {};

// The hook must be in place before the backend is imported.
if (without) register('./removeSafeguard.js', import.meta.url, { data: without });
const { runFaultScenario } = await import('./runFaultScenario.js');

const { violations, ...report } = await runFaultScenario({ seed, operationCount: operations });
for (const violation of violations.slice(0, 20)) console.log(violation);
console.log(JSON.stringify({ seed, ...report, violationCount: violations.length }));
process.exitCode = violations.length === 0 ? 0 : 1;
