import { useTranslation } from 'react-i18next';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { ScannerScreen } from '../../components/ScannerScreen.js';
import { useToast } from '../../hooks/useToast.js';

export function ScanPrintedCardScreen({ route, navigation }) {
  const { t } = useTranslation('merchant');
  const { showToast } = useToast();
  const handleScan = (payload) => {
    if (parseQrPayload(payload).type === 'card') {
      navigation.popTo('Order', { orderId: route.params.orderId, cardPayload: payload });
    } else {
      showToast(t('card.notACardCode'), { tone: 'error' });
    }
  };
  return (
    <ScannerScreen
      title={t('card.scan')}
      hint={t('card.scanHint')}
      onScan={handleScan}
      onClose={navigation.goBack}
    />
  );
}
