import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';
import { useCardConfirmation } from './useCardConfirmation.js';

/** The rare actions on a linked card. `onLink(replacedCardId)` links another one. */
export function CardManagement({ card, onLink }) {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const confirmAction = useCardConfirmation(card);
  const { sendRequest, isSubmitting } = useToastedRequest('unlinkCard');
  const { last4 } = card;

  async function replaceCard() {
    if (await confirmAction('replace')) onLink(card.id);
  }

  async function unlinkCard() {
    if (!(await confirmAction('unlink'))) return;
    sendRequest(
      { cardId: card.id },
      { summary: t('unlink.summary', { last4 }), successMessage: t('unlink.done') },
    );
  }

  return (
    <>
      <SectionHeader title={t('manage.title')} />
      <Card isList>
        <ListRow
          icon="store-check-outline"
          title={t('merchant:approvals.title')}
          subtitle={t('merchant:approvals.subtitle')}
          onPress={() =>
            navigation.navigate('ApprovedMerchants', {
              cardId: card.id,
              walletId: card.linkedAccount,
            })
          }
        />
        <ListRow
          icon="credit-card-plus-outline"
          title={t('link.another')}
          subtitle={t('link.anotherSubtitle')}
          onPress={onLink}
        />
        <ListRow
          icon="credit-card-sync-outline"
          title={t('replace.title')}
          subtitle={t('replace.subtitle')}
          onPress={replaceCard}
        />
        <ListRow
          icon="link-variant-off"
          tone="error"
          title={t('unlink.title')}
          subtitle={t('unlink.subtitle')}
          isDisabled={isSubmitting}
          onPress={unlinkCard}
        />
      </Card>
    </>
  );
}
