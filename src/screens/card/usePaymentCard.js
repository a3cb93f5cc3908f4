import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { CardChoice } from './CardChoice.js';
import { useCardChoice } from './useCardChoice.js';

/**
 * The card's part of Confirm Payment: a `section` to render, and the `createProof` to submit with,
 * which is undefined unless the user chooses the card's biometrics.
 */
export function usePaymentCard({ initialCard, walletId, selectWallet }) {
  const { t } = useTranslation('card');
  const choice = useCardChoice(initialCard);
  const [usesMatch, setUsesMatch] = useState(false);
  const isSource = Boolean(choice.card) && choice.card.walletId === walletId;

  async function selectCardWallet() {
    const card = await choice.touchCard();
    if (card) selectWallet(card.walletId);
  }

  const section = (
    <CardChoice
      choice={choice}
      isChosen={isSource}
      label={t('choice.pay')}
      onTouch={selectCardWallet}
    >
      {choice.matchProof && (
        <Card isList>
          <SwitchRow
            icon="face-recognition"
            title={t('choice.match')}
            subtitle={t('choice.matchSubtitle')}
            value={usesMatch}
            onChange={setUsesMatch}
          />
        </Card>
      )}
    </CardChoice>
  );
  return { section, createProof: isSource && usesMatch ? choice.matchProof : undefined };
}
