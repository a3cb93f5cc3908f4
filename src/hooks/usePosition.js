import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getDistanceMeters } from '@tich/domain/nearby/geohashCells';
import { useAdapters } from './useAdapters.js';

const MIN_MOVE_METERS = 30;

async function locatePhone(location) {
  const permission = await location.getPermission();
  if (permission !== 'granted') return { status: permission, position: null };
  const position = await location.getPosition();
  return { status: position ? 'located' : 'unavailable', position };
}

/** Keeps the previous fix unless the phone has moved, so that GPS noise reloads no list. */
function ignoreSmallMove(previous, next) {
  const hasBothPositions = previous?.position && next.position;
  return hasBothPositions && getDistanceMeters(previous.position, next.position) < MIN_MOVE_METERS
    ? previous
    : next;
}

/**
 * Locates the phone whenever the screen comes into view, without a prompt. `status` is `locating`,
 * `located`, `undetermined`, `denied` or `unavailable`.
 */
export function usePosition() {
  const { location } = useAdapters();
  const query = useQuery({
    queryKey: ['position'],
    queryFn: () => locatePhone(location),
    structuralSharing: ignoreSmallMove,
    enabled: useIsFocused(),
    networkMode: 'always',
  });
  const { status = 'locating', position = null } = query.data ?? {};

  /** Takes the step that `status` needs: the system's prompt, its settings, or another attempt. */
  async function enableLocation() {
    if (status === 'undetermined') await location.requestPermission();
    if (status === 'denied') await location.openSettings();
    await query.refetch();
  }

  return { query, status, position, enableLocation };
}
