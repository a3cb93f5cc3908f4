import { getDayKey } from '@tich/domain/time';
import { reconcileDay } from '../../backend/services/banking/reconciliationService.js';
import { listWallets } from '../../backend/services/walletService.js';

const LISTED_ITEM_COUNT = 4;

const newestOrdersQuery = { collection: 'orders', orderBy: [['createdAt', 'desc']] };
const ownedPointsQuery = { collection: 'paymentPoints', where: { ownerId: ['ownerId', '=='] } };

/** Returns the bank's behaviour, and its latest movements that can still be reversed. */
export function getBankState({ bank }) {
  const { transfers, credits } = bank.getBooks();
  const movements = [...transfers, ...credits]
    .filter(({ status }) => status === 'succeeded')
    .sort((first, second) => second.bookedAt.localeCompare(first.bookedAt))
    .slice(0, LISTED_ITEM_COUNT)
    .map(({ reference, creditId, instruction, amount, bookedAt }) => ({
      reference: reference ?? creditId,
      type: instruction?.type ?? 'credit',
      amount,
      bookedAt,
    }));
  return { behavior: bank.getBehavior(), movements };
}

export const setBankBehavior = ({ bank }, changes) => bank.setBehavior(changes);

export const sendBankTransfer = ({ bank }, transfer) => bank.sendIncomingTransfer(transfer);

export const reverseBankTransfer = ({ bank }, input) => bank.reverseTransfer(input);

export const finishBankWork = ({ bank }) => bank.runPendingTasks();

export const reconcileToday = ({ context, clock }) => reconcileDay(context, getDayKey(clock.now()));

/** Returns the wallets and points of user `uid`, and everyone's newest orders. */
export async function listVirtualAccounts({ store }, { uid = null }) {
  const page = { limit: LISTED_ITEM_COUNT };
  const [wallets, points, orders] = await Promise.all([
    listWallets(store, uid),
    store.query(ownedPointsQuery, { ownerId: uid }, page),
    store.query(newestOrdersQuery, {}, page),
  ]);
  return [
    ...wallets.map(({ id, kind }) => ({ accountNumber: id, title: `Your ${kind} wallet` })),
    ...points.map(({ id, name }) => ({ accountNumber: id, title: name })),
    ...orders.map(({ id, status, total }) => ({
      accountNumber: id,
      title: `Order (${status})`,
      dueAmount: total,
    })),
  ];
}
