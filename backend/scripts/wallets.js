import { phoneSchema } from '@tich/domain/schemas/phone';
import { parseInput } from '../middleware/validation.js';
import { getUserByPhone } from '../services/userDirectory.js';
import { freezeWallet, listWallets, unfreezeWallet } from '../services/walletService.js';
import { runCommand } from './runCommand.js';

const CHANGE_BY_VERB = {
  freeze: (transaction, wallet) => freezeWallet(transaction, wallet.id, 'operator'),
  unfreeze: (transaction, wallet) => unfreezeWallet(transaction, wallet, 'operator'),
};

async function changeWallets({ store }, { verb, userId, walletId }) {
  if (!Object.hasOwn(CHANGE_BY_VERB, verb)) {
    throw new Error(`verb must be list, freeze or unfreeze, received ${verb}`);
  }
  await store.runTransaction(async (transaction) => {
    const wallets = (await listWallets(transaction, userId)).filter(
      ({ id }) => id === (walletId ?? id),
    );
    if (wallets.length === 0) throw new Error('the user has no such wallet');
    for (const wallet of wallets) CHANGE_BY_VERB[verb](transaction, wallet);
  });
}

await runCommand({
  usage: 'Usage: node backend/scripts/wallets.js list|freeze|unfreeze PHONE [--wallet WALLET_ID]',
  options: { wallet: { type: 'string' } },
  async run(context, { positionals: [verb, phone], values }) {
    const user = await getUserByPhone(context, context.store, parseInput(phoneSchema, phone));
    if (verb !== 'list')
      await changeWallets(context, { verb, userId: user.id, walletId: values.wallet });
    console.table(await listWallets(context.store, user.id), [
      'id',
      'kind',
      'balance',
      'status',
      'frozenBy',
    ]);
  },
});
