import { idSchema } from '@tich/domain/schemas/common';
import { phoneSchema } from '@tich/domain/schemas/phone';
import { parseInput } from '../middleware/validation.js';
import {
  listUnclaimedFunds,
  payUnclaimedFunds,
} from '../services/banking/unclaimedFundsService.js';
import { getUserByPhone } from '../services/userDirectory.js';
import { runCommand } from './runCommand.js';

async function payClaimant(context, [reference, phone]) {
  const user = await getUserByPhone(context, context.store, parseInput(phoneSchema, phone));
  const { amount } = await payUnclaimedFunds(context, {
    reference: parseInput(idSchema, reference),
    userId: user.id,
  });
  console.log(`Paid ${amount} VND into the phone wallet of ${user.fullName}`);
}

await runCommand({
  usage: 'Usage: node backend/scripts/unclaimedFunds.js list | pay REFERENCE PHONE',
  async run(context, { positionals: [verb, ...operands] }) {
    if (verb === 'list') console.table(await listUnclaimedFunds(context));
    else if (verb === 'pay') await payClaimant(context, operands);
    else throw new Error(`verb must be list or pay, received ${verb}`);
  },
});
