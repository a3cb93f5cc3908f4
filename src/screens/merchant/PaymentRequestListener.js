import { useState } from 'react';
import { useCountdown } from '../../hooks/useCountdown.js';
import { usePaymentRequests } from '../../hooks/usePaymentRequests.js';
import { PaymentRequestSheet } from './PaymentRequestSheet.js';

/** Shows the oldest open request, so that a new one never replaces the one that is being read. */
export function PaymentRequestListener() {
  const [handledIds, setHandledIds] = useState([]);
  const paymentRequest = usePaymentRequests().data?.findLast(
    ({ id, expiresAt }) => expiresAt > Date.now() && !handledIds.includes(id),
  );
  const remainingSeconds = useCountdown(paymentRequest?.expiresAt);
  if (!paymentRequest) return null;
  return (
    <PaymentRequestSheet
      key={paymentRequest.id}
      paymentRequest={paymentRequest}
      remainingSeconds={remainingSeconds}
      onHandled={() => setHandledIds((ids) => [...ids, paymentRequest.id])}
    />
  );
}
