import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { SearchField } from '../../components/SearchField.js';
import { ShortcutRow } from '../../components/ShortcutRow.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useMemberCount } from '../../hooks/useToday.js';
import { MemberRow } from './MemberRow.js';

export function MembersTab({ point }) {
  const { t } = useTranslation('identification');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useMembers(point.id, searchText);
  const memberCount = useMemberCount(point.id);
  const hasNoMembers = !searchText && !query.isFiltered && query.data?.length === 0;

  const createAction = (name, icon, routeName) => ({
    label: t(`members.${name}`),
    icon,
    onPress: () => navigation.navigate(routeName, { pointId: point.id }),
  });
  const addAction = createAction('add', 'account-plus-outline', 'MemberForm');
  const importAction = createAction('import', 'file-upload-outline', 'ImportRoster');
  const cardsAction = createAction('assignCards', 'contactless-payment', 'AssignCards');

  const header = !hasNoMembers && (
    <>
      <SearchField label={t('members.search')} value={searchText} onChange={setSearchText} />
      {!searchText && <ShortcutRow shortcuts={[addAction, importAction, cardsAction]} />}
    </>
  );
  const empty = hasNoMembers ? (
    <EmptyState
      icon="account-group-outline"
      title={t('members.emptyTitle')}
      message={t(point.isMembersOnly ? 'members.emptyRestricted' : 'members.emptyOpen')}
      action={importAction}
    >
      <Button variant="text" {...addAction} />
    </EmptyState>
  ) : (
    <EmptyState icon="magnify" tone="neutral" title={t('states.noMatches')} />
  );

  return (
    <PagedList
      {...{ query, header, empty }}
      getSectionTitle={() =>
        memberCount && !searchText ? t('members.count', { count: memberCount }) : null
      }
      renderItem={(member) => (
        <MemberRow
          member={member}
          onPress={() => navigation.navigate('Member', { pointId: point.id, memberId: member.id })}
        />
      )}
    />
  );
}
