import { findBank } from '@tich/domain/banks';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { useTranslation } from 'react-i18next';
import { ScannerScreen } from '../../components/ScannerScreen.js';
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
    <ScannerScreen
      title={t('link.scanTitle')}
      hint={t('link.scanHint')}
      onScan={handleScan}
      onClose={navigation.goBack}
    />
  );
}
