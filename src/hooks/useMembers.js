import { keepPreviousData } from '@tanstack/react-query';
import { createMemberSearchToken } from '@tich/domain/memberSearch';
import { membersQuery } from '@tich/domain/queries/identification';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useLiveDocument } from './useLiveDocument.js';
import { usePagedQuery } from './usePagedQuery.js';

/** Pages through a point's members by given name, or through those that `searchText` finds. */
export function useMembers(pointId, searchText = '') {
  const searchToken = createMemberSearchToken(useDebouncedValue(searchText)) || null;
  const query = usePagedQuery(
    membersQuery,
    { pointId, searchToken },
    { pageSize: 50, placeholderData: keepPreviousData },
  );
  return { ...query, isFiltered: searchToken !== null || query.isPlaceholderData };
}

export function useMember(pointId, memberId) {
  return useLiveDocument(memberId ? `identificationPoints/${pointId}/members/${memberId}` : null);
}
