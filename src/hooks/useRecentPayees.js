import { transactionsByTypesQuery } from '@tich/domain/queries/banking';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

const SEARCHED_PAYMENT_COUNT = 100;

function selectLatestPerPayee(transactions) {
  const paymentByPayee = new Map();
  for (const payment of transactions) {
    const { repeatTarget, status, counterparty, counterpartyDetail } = payment;
    if (!repeatTarget || status === 'failed') continue;
    // One bank account has many codes, which differ in their notes.
    const key =
      repeatTarget.pointId ?? repeatTarget.walletId ?? `${counterparty}\n${counterpartyDetail}`;
    if (!paymentByPayee.has(key)) paymentByPayee.set(key, payment);
  }
  return [...paymentByPayee.values()];
}

/** Watches the latest payment to each payee that can be paid again, newest first. */
export function useRecentPayees() {
  const { user } = useSession();
  return useLiveQuery(
    transactionsByTypesQuery,
    { ownerId: user.id, types: ['payment', 'transfer'] },
    { limit: SEARCHED_PAYMENT_COUNT, select: selectLatestPerPayee },
  );
}
