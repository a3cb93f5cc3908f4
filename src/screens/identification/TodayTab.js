import { getDayKey } from '@tich/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { useTodayList, useTodaySummary } from '../../hooks/useToday.js';
import { AttendanceSheet } from './AttendanceSheet.js';
import { PURPOSE_ICONS } from './checkInAppearance.js';
import { CheckInList } from './CheckInList.js';
import { CheckInRow } from './CheckInRow.js';
import { ChipTabs } from './ChipTabs.js';
import { MemberRow } from './MemberRow.js';
import { OccupantRow } from './OccupantRow.js';
import { TodaySummary } from './TodaySummary.js';

const OCCUPANCY_LISTS = ['inside', 'latest', 'refused'];

const LISTS_BY_PURPOSE = {
  attendance: ['latest', 'absent', 'present', 'excused', 'refused'],
  entry: OCCUPANCY_LISTS,
  parking: OCCUPANCY_LISTS,
  service: ['latest', 'refused'],
};

/** Returns how to draw a row of each list whose rows act on the person. */
function createRowRenderers(onMark) {
  const renderVisit = (visit) => (
    <CheckInRow checkIn={visit} onPress={visit.memberId ? () => onMark(visit) : undefined} />
  );
  return {
    present: renderVisit,
    excused: renderVisit,
    inside: (visit) => <OccupantRow visit={visit} />,
    absent: (member) => (
      <MemberRow
        member={member}
        onPress={() => onMark({ memberId: member.id, fullName: member.fullName, result: 'absent' })}
      />
    ),
  };
}

export function TodayTab({ point, onTabChange }) {
  const { t } = useTranslation('identification');
  const [chosenList, setChosenList] = useState(null);
  const [markedPerson, setMarkedPerson] = useState(null);
  const listNames = LISTS_BY_PURPOSE[point.purpose];
  const listName = listNames.includes(chosenList) ? chosenList : listNames[0];
  const summaryQuery = useTodaySummary(point.id);
  const query = useTodayList(point.id, listName, summaryQuery.data?.day ?? getDayKey(Date.now()));
  const renderItem = createRowRenderers(setMarkedPerson)[listName];

  const header = (
    <>
      <TodaySummary point={point} query={summaryQuery} />
      <ChipTabs
        names={listNames}
        getLabel={(name) => t(`today.lists.${name}`)}
        value={listName}
        onChange={setChosenList}
      />
    </>
  );
  const showCodeAction = {
    label: t('today.showCode'),
    icon: 'qrcode',
    variant: 'secondary',
    onPress: () => onTabChange('code'),
  };
  const empty = (
    <EmptyState
      icon={PURPOSE_ICONS[point.purpose]}
      title={t(`today.empty.${listName}`)}
      action={listName === listNames[0] && point.status === 'active' ? showCodeAction : null}
    />
  );

  return (
    <>
      {markedPerson && (
        <AttendanceSheet
          pointId={point.id}
          person={markedPerson}
          onClose={() => setMarkedPerson(null)}
        />
      )}
      <CheckInList
        hasDayTitles={false}
        {...{ query, header, empty }}
        {...(renderItem && { renderItem })}
      />
    </>
  );
}
