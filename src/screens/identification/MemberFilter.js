import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryState } from '../../components/QueryState.js';
import { SearchField } from '../../components/SearchField.js';
import { Sheet } from '../../components/Sheet.js';
import { useMembers } from '../../hooks/useMembers.js';
import { MemberRow } from './MemberRow.js';

function MemberSearch({ pointId, onSelect }) {
  const { t } = useTranslation('identification');
  const [searchText, setSearchText] = useState('');
  const query = useMembers(pointId, searchText);
  return (
    <>
      <SearchField label={t('members.search')} value={searchText} onChange={setSearchText} />
      <View>
        <ListRow
          icon="account-group-outline"
          tone="accent"
          title={t('statement.everyone')}
          onPress={() => onSelect(null)}
        />
        <QueryState
          query={query}
          empty={<EmptyState icon="magnify" tone="neutral" title={t('states.noMatches')} />}
        >
          {(members) =>
            members.map((member) => (
              <MemberRow key={member.id} member={member} onPress={() => onSelect(member)} />
            ))
          }
        </QueryState>
      </View>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('actions.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** A chip that picks one member of a point, or null for everyone. */
export function MemberFilter({ pointId, value: member, onChange }) {
  const { t } = useTranslation('identification');
  const [isOpen, setIsOpen] = useState(false);
  const text = member?.fullName ?? t('statement.everyone');

  function handleSelect(selectedMember) {
    setIsOpen(false);
    onChange(selectedMember);
  }

  return (
    <>
      <Chip
        hasMenu
        label={text}
        aria-label={`${t('member.title')}: ${text}`}
        isSelected={Boolean(member)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('member.title')} onClose={() => setIsOpen(false)}>
        <MemberSearch pointId={pointId} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}
