import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { createPointIndexFields } from '@tich/domain/points';
import { ownedPointsQuery } from '@tich/domain/queries/merchant';
import { MAX_TAKINGS_POINT_COUNT } from '@tich/domain/schemas/merchant';
import { getDayKey } from '@tich/domain/time';
import { updateDocument } from '../services/firestoreService.js';
import { callFunction } from '../services/functionsService.js';
import { useCallableQuery } from './useCallableQuery.js';
import { useLiveDocument } from './useLiveDocument.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';

export function useOwnedPoints() {
  const { user } = useSession();
  return usePagedQuery(ownedPointsQuery, { ownerId: user.id }, { persist: true });
}

export function usePaymentPoint(pointId) {
  return useLiveDocument(pointId && `paymentPoints/${pointId}`, { persist: true });
}

/** Updates the point `pointId`, or creates one without it. The mutation resolves to the id. */
export function useSavePaymentPoint(pointId) {
  return useMutation({
    async mutationFn(fields) {
      if (!pointId) return (await callFunction('createPaymentPoint', fields)).id;
      await updateDocument(`paymentPoints/${pointId}`, {
        ...fields,
        ...createPointIndexFields(fields),
      });
      return pointId;
    },
  });
}

/** `data` is an array of `{ pointId, gross, count }`. */
export function useTodayTakings(pointIds) {
  return useCallableQuery(
    'getTakings',
    { pointIds: pointIds.slice(-MAX_TAKINGS_POINT_COUNT), day: getDayKey(Date.now()) },
    { enabled: pointIds.length > 0, placeholderData: keepPreviousData, persist: true },
  );
}

export function usePointSummary(pointId, range) {
  return useCallableQuery('getPaymentPointSummary', { pointId, ...range }, { persist: true });
}
