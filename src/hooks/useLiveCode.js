import { useQuery } from '@tanstack/react-query';
import { LIVE_CODE_INTERVAL_MS } from '@tich/domain/identification';
import { callFunction } from '../services/functionsService.js';
import { useCurrentTime } from './useCurrentTime.js';

const CLOCK_STEP_MS = 250;

/** Converts each code's end to this phone's clock, erring late so that none is shown too early. */
async function fetchLiveCodes(pointId) {
  const { serverTime, codes } = await callFunction('getLiveCodes', { pointId });
  const clockOffsetMs = Date.now() - serverTime;
  return codes.map(({ qrPayload, startsAt }) => ({
    qrPayload,
    endsAt: startsAt + LIVE_CODE_INTERVAL_MS + clockOffsetMs,
  }));
}

/** A query whose `data` is the point's current `{ qrPayload, remainingMs }`, while there is one. */
export function useLiveCode(pointId) {
  const nowMs = useCurrentTime(CLOCK_STEP_MS);
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: ['liveCodes', pointId],
    queryFn: () => fetchLiveCodes(pointId),
    refetchInterval: 2 * LIVE_CODE_INTERVAL_MS,
    gcTime: 0,
  });
  const code = data?.find(({ endsAt }) => endsAt > nowMs);
  return {
    data: code && {
      qrPayload: code.qrPayload,
      remainingMs: Math.min(code.endsAt - nowMs, LIVE_CODE_INTERVAL_MS),
    },
    error,
    refetch,
    dataUpdatedAt,
  };
}
