import { getBearing, getDistanceMeters } from '@tich/domain/nearby/geohashCells';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useFormat } from '../../hooks/useFormat.js';
import { PURPOSE_ICONS } from '../identification/checkInAppearance.js';

const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

export function getPointIcon({ category, purpose }) {
  return category ? CATEGORY_ICONS[category] : PURPOSE_ICONS[purpose];
}

export function usePointText() {
  const { t } = useTranslation('nearby');
  const { formatNumber } = useFormat();

  function formatDistance(distanceMeters) {
    const roundedMeters = Math.round(distanceMeters / 10) * 10;
    if (roundedMeters < 1000) return `${roundedMeters}\u00A0m`;
    const kilometers = (distanceMeters / 1000).toFixed(distanceMeters < 10_000 ? 1 : 0);
    return `${formatNumber(Number(kilometers))}\u00A0km`;
  }

  return {
    formatDistance,

    describeType: ({ category, purpose }) =>
      category ? t(`categories.${category}`) : t(`identification:purposes.${purpose}`),

    /** Returns a distance with a compass direction, such as "180 m north-east". */
    describeOffset(origin, point) {
      const index = Math.round((getBearing(origin, point) / (2 * Math.PI)) * DIRECTIONS.length);
      return t(`directions.${DIRECTIONS.at(index)}`, {
        distance: formatDistance(getDistanceMeters(origin, point)),
      });
    },
  };
}
