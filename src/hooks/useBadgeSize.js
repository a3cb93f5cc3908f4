import { sizes } from '../constants/theme.js';
import { useIsCompact } from './useIsCompact.js';

/** The diameter of the round badge that starts a list row. */
export function useBadgeSize() {
  return useIsCompact() ? sizes.compactBadge : sizes.badge;
}
