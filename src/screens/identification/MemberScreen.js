import { formatPhone } from '@tich/domain/phone';
import { getDayStart } from '@tich/domain/time';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { usePointCheckIns } from '../../hooks/useCheckIns.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMember } from '../../hooks/useMembers.js';
import { MemberCardSection } from '../card/MemberCardSection.js';
import { CheckInList } from './CheckInList.js';

function MemberDetails({ point, member }) {
  const { t } = useTranslation('identification');
  const { formatDate } = useFormat();
  const { phone, memberCode, serviceLevels, endDay } = member;
  return (
    <Card isList>
      <DetailRow label={t('fields.phone')} value={phone ? formatPhone(phone) : t('member.none')} />
      <DetailRow label={t('fields.memberCode')} value={memberCode ?? t('member.none')} />
      {point.serviceLevels.length > 0 && (
        <DetailRow
          label={t('fields.serviceLevels')}
          value={serviceLevels.join(', ') || t('member.allLevels')}
        />
      )}
      <DetailRow
        label={t('fields.endDay')}
        value={endDay ? formatDate(getDayStart(endDay)) : t('member.noEndDay')}
      />
    </Card>
  );
}

export function MemberScreen({ navigation, route, point }) {
  const { t } = useTranslation('identification');
  const { pointId, memberId } = route.params;
  const memberQuery = useMember(pointId, memberId);
  const checkInsQuery = usePointCheckIns(pointId, { memberId });
  const removing = useConfirmedMutation('removeMember', { onSuccess: () => navigation.goBack() });

  const createActions = ({ fullName }) => [
    {
      icon: 'trash-can-outline',
      label: t('member.remove'),
      isDisabled: removing.isPending,
      onPress: () =>
        removing.confirmAndMutate(
          {
            title: t('member.removeTitle', { name: fullName }),
            message: t('member.removeMessage'),
            confirmLabel: t('actions.remove'),
          },
          { pointId, memberId },
        ),
    },
    {
      icon: 'pencil-outline',
      label: t('member.edit'),
      onPress: () => navigation.navigate('MemberForm', { pointId, memberId }),
    },
  ];

  return (
    <QueryScreen title={t('member.title')} query={memberQuery}>
      {(member) => (
        <Screen title={member.fullName} actions={createActions(member)} isScrollable={false}>
          <CheckInList
            query={checkInsQuery}
            header={
              <>
                <MemberDetails point={point} member={member} />
                <MemberCardSection pointId={pointId} member={member} />
                <SectionHeader title={t('member.checkIns')} />
              </>
            }
            empty={<EmptyState icon="clipboard-check-outline" title={t('own.emptyTitle')} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
