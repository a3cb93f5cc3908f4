import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { useCardIssuing } from '../../hooks/useCardIssuing.js';
import { useFormat } from '../../hooks/useFormat.js';
import { CardFailure } from './CardFailure.js';
import { TouchPrompt } from './TouchPrompt.js';

function IssuingPanel({ issuing: { failure, isReading, progress, outcome }, onOpenFace }) {
  const { t } = useTranslation('card');
  if (failure) return <CardFailure {...failure} />;
  return (
    <>
      <TouchPrompt
        isCompact
        title={isReading ? t('issue.writing') : t('issue.waiting')}
        message={t('issue.hint')}
      />
      {isReading && <ProgressBar progress={progress} label={t('tap.keepStill')} />}
      <ErrorBanner error={outcome?.error} />
      {outcome?.card && (
        <Banner
          tone={outcome.wasIssued ? 'primary' : 'success'}
          message={t(outcome.wasIssued ? 'issue.wasIssued' : 'issue.done', {
            last4: outcome.card.last4,
          })}
          action={{ label: t('face.title'), onPress: () => onOpenFace(outcome.card) }}
        />
      )}
    </>
  );
}

function IssueRow({ issue, onOpenFace }) {
  const { t } = useTranslation('card');
  const title = t('name', { last4: issue.last4 });
  return issue.status === 'issued' ? (
    <ListRow
      icon="credit-card-check-outline"
      tone="success"
      title={title}
      subtitle={t('issue.issuedAt', { time: issue.updatedAt })}
      onPress={() => onOpenFace(issue)}
    />
  ) : (
    <ListRow
      icon="credit-card-clock-outline"
      tone="warning"
      title={title}
      subtitle={t('issue.interrupted')}
    />
  );
}

export function IssueCardsScreen({ navigation }) {
  const { t } = useTranslation('card');
  const { formatDay } = useFormat();
  const [isIssuing, setIsIssuing] = useState(false);
  const issuing = useCardIssuing(isIssuing);
  const openFace = ({ last4, printedQr }) => navigation.navigate('CardFace', { last4, printedQr });

  const footer = isIssuing ? (
    <Button
      variant="secondary"
      label={t('issue.stop')}
      isDisabled={issuing.isReading}
      onPress={() => setIsIssuing(false)}
    />
  ) : (
    <Button
      icon="contactless-payment"
      label={t('issue.start')}
      onPress={() => setIsIssuing(true)}
    />
  );
  return (
    <Screen title={t('issue.title')} isScrollable={false} footer={footer}>
      <PagedList
        query={issuing.issuesQuery}
        header={
          isIssuing && (
            <Card>
              <IssuingPanel issuing={issuing} onOpenFace={openFace} />
            </Card>
          )
        }
        empty={
          !isIssuing && (
            <EmptyState
              icon="credit-card-plus-outline"
              title={t('issue.emptyTitle')}
              message={t('issue.emptyMessage')}
            />
          )
        }
        getSectionTitle={({ updatedAt }) => formatDay(updatedAt)}
        renderItem={(issue) => <IssueRow issue={issue} onOpenFace={openFace} />}
      />
    </Screen>
  );
}
