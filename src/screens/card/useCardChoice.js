import { OWN_PHONE_SCOPE } from '@tich/domain/card/tapScopes';
import { useState } from 'react';
import { useCardTap } from '../../hooks/useCardTap.js';
import { useBiometricProof } from '../biometric/useBiometricProof.js';

/**
 * The card that the user has touched for a payment or a check-in, before the scan (`initialCard`)
 * or after it. `matchProof` and `tapProof` are each a `createProof`, or undefined.
 */
export function useCardChoice(initialCard) {
  const cardTap = useCardTap();
  const { createCardProof, prompt } = useBiometricProof();
  // A card that its printed code selected has no reading, and proves nothing.
  const [card, setCard] = useState(initialCard?.reading ? initialCard : null);
  const reading = card?.reading;

  async function touchCard() {
    const touchedCard = await cardTap.selectOwnCard();
    if (touchedCard) setCard(touchedCard);
    return touchedCard;
  }

  return {
    card,
    cardTap,
    prompt,
    touchCard,
    removeCard: () => setCard(null),
    matchProof:
      reading?.templates.length > 0
        ? createCardProof({ scope: OWN_PHONE_SCOPE, reading })
        : undefined,
    tapProof: reading && cardTap.createTapProof(reading, OWN_PHONE_SCOPE),
  };
}
