import { maskAccountNumber } from '@tich/domain/text';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { radii } from '../../constants/theme.js';
import { useCardTap } from '../../hooks/useCardTap.js';
import { useCards } from '../../hooks/useCards.js';
import { BiometricsSection } from '../biometric/BiometricsSection.js';
import { CardManagement } from './CardManagement.js';
import { CardTapSheet } from './CardTapSheet.js';
import { LinkedCard } from './LinkedCard.js';
import { TouchPrompt } from './TouchPrompt.js';
import { useCardLinking } from './useCardLinking.js';

const SKELETON = (
  <>
    <Skeleton height={168} radius={radii.dialog} />
    <SkeletonList rowCount={3} />
  </>
);

function LinkOffer({ isLinking, onLink }) {
  const { t } = useTranslation('card');
  return (
    <Card>
      <TouchPrompt isCompact title={t('link.offerTitle')} message={t('link.offerMessage')} />
      <Button
        icon="contactless-payment"
        label={t('link.title')}
        isLoading={isLinking}
        onPress={onLink}
      />
    </Card>
  );
}

function CardChips({ cards, selectedId, onSelect }) {
  if (cards.length < 2) return null;
  return (
    <ChipRow>
      {cards.map(({ id, last4 }) => (
        <Chip
          key={id}
          label={maskAccountNumber(last4)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}

export function CardAndBiometricsScreen({ route }) {
  const { t } = useTranslation('card');
  const cardsQuery = useCards();
  const cardTap = useCardTap();
  const { linkCard, isLinking } = useCardLinking(cardTap);
  const [selectedId, setSelectedId] = useState(null);
  const card = cardsQuery.data?.find(({ id }) => id === selectedId) ?? cardsQuery.data?.[0];

  const linkAndSelect = (replacedCardId) =>
    linkCard(replacedCardId).then((newCard) => newCard && setSelectedId(newCard.id));

  const startsLinking = route.params?.startsLinking;
  const startLinking = useEffectEvent(linkAndSelect);
  useEffect(() => {
    if (startsLinking) startLinking();
  }, [startsLinking]);

  return (
    <Screen title={t('title')}>
      <QueryState query={cardsQuery} skeleton={SKELETON}>
        {(cards) => (
          <>
            <CardChips cards={cards} selectedId={card?.id} onSelect={setSelectedId} />
            {card ? (
              <LinkedCard card={card} />
            ) : (
              <LinkOffer isLinking={isLinking} onLink={linkAndSelect} />
            )}
            <BiometricsSection cards={cards} />
            {card && <CardManagement card={card} onLink={linkAndSelect} />}
          </>
        )}
      </QueryState>
      <CardTapSheet cardTap={cardTap} title={t('link.title')} />
    </Screen>
  );
}
