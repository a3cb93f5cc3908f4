import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { StatusPill } from '../../components/StatusPill.js';
import { joinDetails } from '../../utils/checkInText.js';
import { CardFailure } from './CardFailure.js';
import { TouchPrompt } from './TouchPrompt.js';
import { useAssignmentQueue } from './useAssignmentQueue.js';

function QueueHead({ queue }) {
  const { t } = useTranslation('card');
  const { failure, currentMember, members, isReading } = queue;
  if (failure) return <CardFailure {...failure} />;
  if (currentMember) {
    return (
      <TouchPrompt
        isCompact
        title={currentMember.fullName}
        message={isReading ? t('tap.reading') : t('assign.hint')}
      />
    );
  }
  if (queue.membersQuery.hasNextPage) return <SkeletonList rowCount={2} />;
  const state = members.every(({ card }) => card) ? 'complete' : 'finished';
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t(`assign.${state}Title`)}
      message={t(`assign.${state}Message`)}
    />
  );
}

function AssignmentRow({ member, isCurrent, onPress }) {
  const { t } = useTranslation('card');
  const { fullName, memberCode, card } = member;
  const cardText = card ? t('name', { last4: card.last4 }) : t('assign.noCard');
  return (
    <ListRow
      icon={card ? 'credit-card-check-outline' : 'account-outline'}
      tone={card ? 'success' : 'neutral'}
      title={fullName}
      subtitle={joinDetails(memberCode, cardText)}
      trailing={
        (isCurrent && <StatusPill tone="accent" label={t('assign.next')} />) ||
        (card?.status === 'blocked' && <StatusPill tone="error" label={t('status.blocked')} />)
      }
      onPress={onPress}
    />
  );
}

export function AssignCardsScreen({ navigation, route }) {
  const { t } = useTranslation('card');
  const { pointId } = route.params;
  const queue = useAssignmentQueue(pointId);
  const { members, currentMember, outcome } = queue;

  const footer = (
    <>
      <ErrorBanner error={outcome?.error} />
      {outcome?.last4 && <Banner tone="success" message={t('assign.done', outcome)} />}
      {currentMember ? (
        <Button
          variant="secondary"
          label={t('assign.skip')}
          isDisabled={queue.isReading}
          onPress={queue.skipMember}
        />
      ) : (
        <Button label={t('actions.done')} onPress={navigation.goBack} />
      )}
    </>
  );
  return (
    <Screen title={t('assign.title')} isScrollable={false} footer={footer}>
      <PagedList
        query={queue.membersQuery}
        items={members}
        header={
          members.length > 0 && (
            <Card>
              <QueueHead queue={queue} />
            </Card>
          )
        }
        empty={
          <EmptyState
            icon="account-multiple-plus-outline"
            title={t('assign.emptyTitle')}
            message={t('assign.emptyMessage')}
          />
        }
        renderItem={(member) => (
          <AssignmentRow
            member={member}
            isCurrent={member === currentMember}
            onPress={() =>
              member.card
                ? navigation.navigate('Member', { pointId, memberId: member.id })
                : queue.selectMember(member)
            }
          />
        )}
      />
    </Screen>
  );
}
