import { useQuery } from '@tanstack/react-query';
import { transactionsByTypesQuery } from '@tich/domain/queries/banking';
import { getPage } from '../services/firestoreService.js';
import { useSession } from './useSession.js';

const SEARCHED_PAYMENT_COUNT = 100;

function selectLatestPerPayee({ items: transactions }) {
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

/** Reads the latest payment to each payee that can be paid again, newest first. */
export function useRecentPayees() {
  const values = { ownerId: useSession().user.id, types: ['payment', 'transfer'] };
  return useQuery({
    queryKey: ['recentPayees', values],
    queryFn: () => getPage(transactionsByTypesQuery, values, { limit: SEARCHED_PAYMENT_COUNT }),
    select: selectLatestPerPayee,
  });
}
