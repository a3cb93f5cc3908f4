import { findBank } from '@tich/domain/banks';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeScanner } from '../../components/CodeScanner.js';
import { Screen } from '../../components/Screen.js';
import { radii } from '../../constants/theme.js';
import { useToast } from '../../hooks/useToast.js';

const ACCOUNT_SERVICE_CODES = ['QRIBFTTA', null];

export function ScanBankAccountScreen({ navigation }) {
  const { t } = useTranslation('banking');
  const { showToast } = useToast();

  function handleScan(payload) {
    const { bankBin, accountNumber, serviceCode } = parseQrPayload(payload);
    if (findBank(bankBin)?.isBank && ACCOUNT_SERVICE_CODES.includes(serviceCode)) {
      navigation.popTo('AddBankAccount', { scannedAccount: { bankBin, accountNumber } });
    } else {
      showToast(t('link.notAnAccountCode'), { tone: 'warning' });
    }
  }

  return (
    <Screen title={t('link.scanTitle')} leading="close" backdrop="dark" isScrollable={false}>
      <CodeScanner onScan={handleScan} hint={t('link.scanHint')} style={styles.scanner} />
    </Screen>
  );
}

const styles = StyleSheet.create({ scanner: { borderRadius: radii.shell } });
