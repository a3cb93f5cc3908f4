import { listSearchTokens } from '@tich/domain/nearby/pointSearch';
import { useState } from 'react';
import { PROVINCES } from '../../constants/provinces.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useNearbyPoints } from '../../hooks/useNearbyPoints.js';
import { usePosition } from '../../hooks/usePosition.js';

/** Holds what the user chose on Nearby, and the points that it finds. */
export function useNearbySearch() {
  const location = usePosition();
  const [kind, setKind] = useState('payment');
  const [filtersByKind, setFiltersByKind] = useState({ payment: {}, identification: {} });
  const [province, setProvince] = useState(null);
  const [searchText, setSearchText] = useState('');
  const searchTokens = listSearchTokens(useDebouncedValue(searchText));

  const filters = filtersByKind[kind];
  const origin = province ?? location.position;
  const canSearch = origin !== null || searchTokens.length > 0;
  // Without an origin, a search by name spreads from the capital and shows no distances.
  const query = useNearbyPoints(
    canSearch ? { kind, filters, searchTokens, origin: origin ?? PROVINCES[0] } : null,
  );

  return {
    location,
    origin,
    query,
    points: query.data?.points ?? [],
    needsOrigin: !canSearch && location.status !== 'locating',
    isFiltered: searchTokens.length > 0 || Object.values(filters).some(Boolean),
    kind,
    setKind,
    filters,
    setFilters: (newFilters) => setFiltersByKind({ ...filtersByKind, [kind]: newFilters }),
    province,
    setProvince,
    searchText,
    setSearchText,
  };
}
