import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { CardChoice } from './CardChoice.js';
import { useCardChoice } from './useCardChoice.js';

/**
 * The card's part of Confirm Check-in: a `section` to render, and the `createProof` to submit
 * with, which is undefined without a card that the point accepts.
 */
export function useCheckInCard({ initialCard, point }) {
  const { t } = useTranslation('card');
  const choice = useCardChoice(initialCard);
  const createProof = point.requiresMatch ? choice.matchProof : choice.tapProof;
  const matchText = createProof ? t('choice.matchFollows') : t('choice.noTemplate');

  const section = (
    <CardChoice
      choice={choice}
      isChosen={Boolean(choice.card)}
      label={t('choice.checkIn')}
      onTouch={choice.touchCard}
    >
      <Card isList>
        <ListRow
          icon="contactless-payment"
          tone="accent"
          title={t('name', { last4: choice.card?.last4 })}
          subtitle={point.requiresMatch ? matchText : t('choice.identity')}
          trailing={
            <IconButton icon="close" label={t('choice.remove')} onPress={choice.removeCard} />
          }
        />
      </Card>
    </CardChoice>
  );
  return { section, createProof };
}
