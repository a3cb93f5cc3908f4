import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { StatusPill } from '../../components/StatusPill.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useCardAssignment } from '../../hooks/useCardAssignment.js';
import { useCardTap } from '../../hooks/useCardTap.js';
import { useToast } from '../../hooks/useToast.js';
import { MemberBiometricsSection } from '../biometric/BiometricsSection.js';
import { CardBlockRow } from './CardBlockRow.js';
import { CardTapSheet } from './CardTapSheet.js';
import { useCardConfirmation } from './useCardConfirmation.js';

function AssignedCard({ pointId, member, onAssign }) {
  const { t } = useTranslation('card');
  const { showError } = useToast();
  const { card } = member;
  const confirmAction = useCardConfirmation(card);
  const params = { pointId, memberId: member.id };
  const unassignment = useCallableMutation('unassignCard', {
    onError: showError,
  });

  async function replaceCard() {
    if (await confirmAction('member.replace')) onAssign();
  }

  async function unassignCard() {
    if (await confirmAction('member.unassign')) unassignment.mutate(params);
  }

  return (
    <Card isList>
      <ListRow
        icon="card-account-details-outline"
        tone="accent"
        title={t('name', { last4: card.last4 })}
        trailing={
          <StatusPill
            tone={card.status === 'active' ? 'success' : 'error'}
            label={t(`status.${card.status}`)}
          />
        }
      />
      <CardBlockRow
        card={card}
        params={params}
        blockFunctionName="blockMemberCard"
        unblockFunctionName="unblockMemberCard"
      />
      <ListRow
        icon="credit-card-sync-outline"
        title={t('replace.title')}
        subtitle={t('member.replace.subtitle')}
        onPress={replaceCard}
      />
      <ListRow
        icon="link-variant-off"
        tone="error"
        title={t('member.unassign.title')}
        subtitle={t('member.unassign.subtitle')}
        isDisabled={unassignment.isPending}
        onPress={unassignCard}
      />
    </Card>
  );
}

/** A member's identity-only card, for the point's administrator. */
export function MemberCardSection({ pointId, member }) {
  const { t } = useTranslation('card');
  const { showToast } = useToast();
  const cardTap = useCardTap();
  const assignCard = useCardAssignment(pointId);

  async function askForCard() {
    const card = await cardTap.runExchange((relay) => assignCard(relay, member.id));
    if (card) showToast(t('assign.done', { last4: card.last4, name: member.fullName }));
  }

  return (
    <>
      <SectionHeader title={t('member.title')} />
      {member.card ? (
        <AssignedCard pointId={pointId} member={member} onAssign={askForCard} />
      ) : (
        <Card isList>
          <ListRow
            icon="credit-card-plus-outline"
            tone="accent"
            title={t('member.assign')}
            subtitle={t('member.assignSubtitle')}
            onPress={askForCard}
          />
        </Card>
      )}
      {member.card && <MemberBiometricsSection card={member.card} memberName={member.fullName} />}
      <CardTapSheet cardTap={cardTap} title={member.fullName} />
    </>
  );
}
