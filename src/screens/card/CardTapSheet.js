import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { CardTapView } from './CardTapView.js';

/** Opens while `cardTap`, from `useCardTap`, is asking for a card. */
export function CardTapSheet({ cardTap, title }) {
  const { t } = useTranslation('card');
  return (
    <Sheet
      isVisible={cardTap.state.phase !== 'idle'}
      title={title ?? t('tap.title')}
      onClose={cardTap.cancel}
      footer={<Button variant="secondary" label={t('actions.cancel')} onPress={cardTap.cancel} />}
    >
      <CardTapView cardTap={cardTap} isCompact />
    </Sheet>
  );
}
