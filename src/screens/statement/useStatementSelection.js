import { useNavigation, useRoute } from '@react-navigation/native';
import { getDayKey, getDayStart } from '@tich/domain/time';
import { useSession } from '../../hooks/useSession.js';
import { createPresetRange, getRangeBounds } from '../../utils/dateRanges.js';

/** A period that ends today has no `toDay`, so it takes in new transactions after midnight. */
function convertRangeToPeriod(range) {
  return range?.toDay === getDayKey(Date.now()) ? { fromDay: range.fromDay } : range;
}

function convertPeriodToRange(period) {
  return period && { toDay: getDayKey(Date.now()), ...period };
}

function getPeriodBounds(period) {
  return period && !period.toDay ? { from: getDayStart(period.fromDay) } : getRangeBounds(period);
}

/**
 * Returns what the user has chosen to see: `filter`, the values of `transactionsQuery`, and its
 * `range` of days. The choice is kept in the route's params, where other screens can set it too.
 */
export function useStatementSelection() {
  const { user } = useSession();
  const navigation = useNavigation();
  const {
    walletId = null,
    pointId = null,
    type = null,
    period = convertRangeToPeriod(createPresetRange('thisMonth')),
  } = useRoute().params ?? {};

  return {
    filter: { ownerId: user.id, walletId, pointId, type, ...getPeriodBounds(period) },
    range: convertPeriodToRange(period),
    changeFilter: (changes) => navigation.setParams(changes),
    changeRange: (range) => navigation.setParams({ period: convertRangeToPeriod(range) }),
    clearFilter: () =>
      navigation.setParams({ walletId: null, pointId: null, type: null, period: null }),
  };
}
