import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createPointIndexFields } from '@tich/domain/points';
import { ownedPointsQuery } from '@tich/domain/queries/merchant';
import { MAX_TAKINGS_POINT_COUNT } from '@tich/domain/schemas/merchant';
import { HOUR_MS, getDayKey } from '@tich/domain/time';
import { updateDocument } from '../services/firestoreService.js';
import { callFunction } from '../services/functionsService.js';
import { useCallableQuery } from './useCallableQuery.js';
import { useCurrentTime } from './useCurrentTime.js';
import { useLiveDocument } from './useLiveDocument.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';

export function useOwnedPoints() {
  const { user } = useSession();
  return usePagedQuery(ownedPointsQuery, { ownerId: user.id }, { persist: true });
}

/** Returns the points loaded so far, and loads every further page, for a picker. */
export function useAllOwnedPoints() {
  const { data: points = [], hasNextPage, isFetching, isError, fetchNextPage } = useOwnedPoints();
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return points;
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

/** Renders again at midnight in Vietnam, since a till can stay open through it. */
function useCurrentDay() {
  return getDayKey(useCurrentTime(HOUR_MS));
}

/** `data` is an array of `{ pointId, gross, count }`. */
export function useTodayTakings(pointIds) {
  return useCallableQuery(
    'getTakings',
    { pointIds: pointIds.slice(-MAX_TAKINGS_POINT_COUNT), day: useCurrentDay() },
    { enabled: pointIds.length > 0, placeholderData: keepPreviousData, persist: true },
  );
}

/** `data` is the `{ gross, count }` of all the user's points, whether or not a list has loaded them. */
export function useTodayTotalTakings({ enabled }) {
  return useCallableQuery('getTotalTakings', { day: useCurrentDay() }, { enabled, persist: true });
}

export function usePointSummary(pointId, range) {
  return useCallableQuery('getPaymentPointSummary', { pointId, ...range }, { persist: true });
}
