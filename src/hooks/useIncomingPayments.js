import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { transactionsQuery } from '@tich/domain/queries/payment';
import { MINUTE_MS } from '@tich/domain/time';
import { useLiveQuery } from './useLiveQuery.js';

const WATCHED_PAYMENT_COUNT = 20;
const POLL_MS = 30_000;
// An old payment that is announced after a reconnection could pass for the current customer's.
const MAX_PAYMENT_AGE_MS = 2 * MINUTE_MS;

/** The queries that a payment changes and that have no listener of their own. */
const DEPENDENT_QUERY_KEYS = [
  ['callable', 'getTakings'],
  ['callable', 'getTotalTakings'],
  ['callable', 'getPaymentPointSummary'],
  ['pagedQuery', { collection: 'transactions' }],
  ['pagedQuery', { collection: 'orders' }],
];

/** Calls `onPayment(transaction)` once for each payment that reaches `wallet` while it is mounted. */
export function useIncomingPayments(wallet, onPayment) {
  const queryClient = useQueryClient();
  const knownIdsRef = useRef(null);
  const { data: payments } = useLiveQuery(
    transactionsQuery,
    { ownerId: wallet.ownerId, walletId: wallet.id, type: 'receive' },
    { limit: WATCHED_PAYMENT_COUNT, pollMs: POLL_MS },
  );

  const handleNewPayments = useEffectEvent((newPayments) => {
    for (const payment of newPayments) {
      if (Date.now() - payment.createdAt < MAX_PAYMENT_AGE_MS) onPayment(payment);
    }
    for (const queryKey of DEPENDENT_QUERY_KEYS) queryClient.invalidateQueries({ queryKey });
  });

  useEffect(() => {
    if (!payments) return;
    knownIdsRef.current ??= new Set(payments.map(({ id }) => id));
    const newPayments = payments.filter(({ id }) => !knownIdsRef.current.has(id)).reverse();
    for (const { id } of newPayments) knownIdsRef.current.add(id);
    if (newPayments.length > 0) handleNewPayments(newPayments);
  }, [payments]);
}
