import { LINK_SCOPE } from '@tich/domain/card/tapScopes';
import { useTranslation } from 'react-i18next';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';

/** `linkCard(replacedCardId)` asks for a touch and a proof. It resolves to the card, or to null. */
export function useCardLinking(cardTap) {
  const { t } = useTranslation('card');
  const { sendRequest, isSubmitting } = useToastedRequest('linkCard');

  async function linkCard(replacedCardId) {
    const reading = await cardTap.readTap(LINK_SCOPE);
    if (!reading) return null;
    const result = await sendRequest(
      { tap: reading.tap, replacedCardId },
      {
        summary: t('link.summary', { last4: reading.card.last4 }),
        successMessage: replacedCardId ? t('replace.done') : t('link.done'),
      },
    );
    return result?.card ?? null;
  }

  return { linkCard, isLinking: isSubmitting };
}
