import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { CodeScanner } from '../../components/CodeScanner.js';
import { Screen } from '../../components/Screen.js';
import { radii } from '../../constants/theme.js';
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
    <Screen title={t('card.scan')} leading="close" backdrop="dark" isScrollable={false}>
      <CodeScanner hint={t('card.scanHint')} onScan={handleScan} style={styles.scanner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { borderRadius: radii.shell },
});
