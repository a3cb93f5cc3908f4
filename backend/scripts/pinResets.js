import { phoneSchema } from '@tich/domain/schemas/phone';
import { parseInput } from '../middleware/validation.js';
import {
  approvePinReset,
  cancelPinReset,
  listPinResets,
} from '../services/profile/pinResetService.js';
import { getUserByPhone } from '../services/userDirectory.js';
import { runCommand } from './runCommand.js';

const DECISION_BY_VERB = {
  approve: (context, user) => approvePinReset(context, user.id),
  reject: (context, user) => cancelPinReset({ ...context, user }),
};

await runCommand({
  usage: 'Usage: node backend/scripts/pinResets.js list | approve PHONE | reject PHONE',
  async run(context, { positionals: [verb, phone] }) {
    if (Object.hasOwn(DECISION_BY_VERB, verb)) {
      const user = await getUserByPhone(context, context.store, parseInput(phoneSchema, phone));
      await DECISION_BY_VERB[verb](context, user);
    } else if (verb !== 'list') {
      throw new Error(`verb must be list, approve or reject, received ${verb}`);
    }
    console.table(await listPinResets(context));
  },
});
