import { useTranslation } from 'react-i18next';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { ScannerScreen } from '../../components/ScannerScreen.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { usePayeePrefetch } from '../../hooks/usePayee.js';
import { useToast } from '../../hooks/useToast.js';
import { SelectedCardBanner } from '../card/SelectedCardBanner.js';

const ROUTE_NAME_BY_CODE_TYPE = { checkIn: 'ConfirmCheckIn', card: 'CardCode' };

/** The Scan tab, and the CardScan route, whose `card` param pays or checks in. */
export function ScanScreen({ navigation, route }) {
  const card = route.params?.card;
  const { t } = useTranslation('payment');
  const { feedback } = useAdapters();
  const { showError } = useToast();
  const prefetchPayee = usePayeePrefetch();

  function openCode(payload) {
    const { type } = parseQrPayload(payload);
    feedback.vibrate(type === 'unsupported' ? 'error' : 'success');
    if (type === 'unsupported') {
      showError('unsupportedCode');
    } else if (type === 'payment') {
      const target = { type: 'code', payload };
      prefetchPayee(target);
      // Navigating renders synchronously. In a later task, the round trip overlaps that render.
      setTimeout(() =>
        navigation.navigate('ConfirmPayment', { target, card, walletId: card?.walletId }),
      );
    } else {
      navigation.navigate(ROUTE_NAME_BY_CODE_TYPE[type], { payload, card });
    }
  }

  const touchCardAction = {
    icon: 'contactless-payment',
    label: t('home.actions.TouchCard'),
    onPress: () => navigation.navigate('TouchCard'),
  };
  return (
    <ScannerScreen
      title={t('tabs.Scan')}
      hint={t('scan.hint')}
      actions={card ? [] : [touchCardAction]}
      onScan={openCode}
      onClose={() => (card ? navigation.goBack() : navigation.navigate('Home'))}
    >
      {card && <SelectedCardBanner card={card} />}
    </ScannerScreen>
  );
}
