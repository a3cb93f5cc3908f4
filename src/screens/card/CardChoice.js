import { Button } from '../../components/Button.js';
import { useWallets } from '../../hooks/useWallets.js';
import { CardTapSheet } from './CardTapSheet.js';

/**
 * The frame of `choice`, from `useCardChoice`. It shows `children` once a card `isChosen`, and
 * until then offers a touch to a user who has a card that works.
 */
export function CardChoice({ choice, isChosen, label, onTouch, children }) {
  const hasActiveCard = useWallets().data?.some(({ cardStatus }) => cardStatus === 'active');
  return (
    <>
      {isChosen && children}
      {!isChosen && hasActiveCard && (
        <Button variant="text" icon="contactless-payment" label={label} onPress={onTouch} />
      )}
      <CardTapSheet cardTap={choice.cardTap} />
      {choice.prompt}
    </>
  );
}
