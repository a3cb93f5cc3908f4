import { useQueryClient } from '@tanstack/react-query';
import { getOrderStatus } from '@tich/domain/orders';
import { pointOrdersQuery } from '@tich/domain/queries/merchant';
import { useCallableMutation } from './useCallableMutation.js';
import { useCountdown } from './useCountdown.js';
import { useLiveDocument } from './useLiveDocument.js';
import { useLiveQuery } from './useLiveQuery.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';

const OPEN_ORDER_POLL_MS = 3000;

export function useOrder(orderId) {
  return useLiveDocument(`orders/${orderId}`, {
    // A listener can miss a payment that commits while it attaches.
    pollMs: ({ state }) => state.data?.status === 'open' && OPEN_ORDER_POLL_MS,
  });
}

/** Caches the new order for `useOrder`, so that its code shows without another round trip. */
export function useCreateOrder() {
  const queryClient = useQueryClient();
  return useCallableMutation('createOrder', {
    onSuccess: (order) => queryClient.setQueryData(['document', `orders/${order.id}`], order),
  });
}

export function usePointOrders(pointId) {
  const { user } = useSession();
  return usePagedQuery(pointOrdersQuery, { ownerId: user.id, pointId }, { persist: true });
}

/** Watches the point's open orders, which expiry and the merchant's other phones also change. */
export function useOpenOrders(pointId) {
  const { user } = useSession();
  return useLiveQuery(
    pointOrdersQuery,
    { ownerId: user.id, pointId, status: 'open' },
    { persist: true },
  );
}

/** Returns the order's `status` and `remainingSeconds`, and renders again as they change. */
export function useOrderCountdown(order) {
  const remainingSeconds = useCountdown(order.status === 'open' ? order.expiresAt : null);
  return { status: getOrderStatus(order, Date.now()), remainingSeconds };
}

/** Returns the `{ product, unitPrice }` of the point's latest orders. */
export function useRecentProducts(pointId) {
  return useLiveDocument(`paymentPoints/${pointId}/private/till`).data?.recentProducts ?? [];
}
