import { linkBankAccount } from '../client/linkBankAccount.js';
import { OUTSIDE_CODES } from '../samples/outsideCodes.js';
import { getPastTime } from './pastTime.js';

const BANK_ACCOUNTS = [
  ['payer', { bankBin: '970422', accountNumber: '0000000002468' }],
  ['payer', { bankBin: '970436', accountNumber: '0000000006789' }],
  ['friend', { bankBin: '970407', accountNumber: '19000000001357' }],
  ['merchant', { bankBin: '970418', accountNumber: '00000000005512' }],
];

/** Links bank accounts, and gives the payer a history with banks at home and abroad. */
export async function seedBanking({ bank, clock }, { accounts }) {
  const { payer } = accounts;
  const { walletId } = payer;
  const runRequestAt = (dayCount, clockTime, sendRequest) =>
    clock.runAt(getPastTime(dayCount, clockTime), async () => {
      const { refusal } = await sendRequest();
      if (refusal) throw new Error(`a seeded bank request was refused with ${refusal.code}`);
      await bank.runPendingTasks();
    });

  const linkByOwner = {};
  for (const [ownerKey, fields] of BANK_ACCOUNTS) {
    linkByOwner[ownerKey] = await clock.runAt(getPastTime(29, '20:00'), () =>
      linkBankAccount(bank, accounts[ownerKey], fields),
    );
  }
  const { bankAccountId } = linkByOwner.payer;
  const moveMoney = (action, amount) => () =>
    payer.sendRequest(action, { walletId, bankAccountId, amount });
  const payCode = (payload, fields) => () =>
    payer.pay({ walletId, target: { type: 'code', payload }, ...fields });

  await runRequestAt(15, '19:02', moveMoney('deposit', 1_000_000));
  await runRequestAt(14, '12:45', async () => {
    const target = { type: 'code', payload: OUTSIDE_CODES.promptpay };
    const { quote } = await payer.call('resolvePayee', { target });
    const foreignAmount = quote.fixedForeignAmount;
    return payer.pay({ walletId, target: { type: 'quote', quoteId: quote.id, foreignAmount } });
  });
  await runRequestAt(7, '21:20', payCode(OUTSIDE_CODES.bill));
  await runRequestAt(
    4,
    '17:30',
    payCode(OUTSIDE_CODES.person, { amount: 180_000, note: 'Sửa xe' }),
  );
  await runRequestAt(3, '09:10', moveMoney('withdraw', 200_000));
}
