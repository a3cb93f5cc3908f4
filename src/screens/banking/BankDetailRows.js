import { bankingErrorCodes } from '@tich/domain/errorCodes/banking';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { formatForeignMoney, formatRate } from '../../utils/decimalText.js';

/** What a receipt adds for a foreign payment, and for a transfer that was refused or reversed. */
export function BankDetailRows({ transaction }) {
  const { foreign, reversedAt, direction, failureReason } = transaction;
  const { t } = useTranslation('banking');
  const { language } = useLanguage();
  const { formatDateTime } = useFormat();
  if (direction === 'out' && failureReason in bankingErrorCodes) {
    return <Banner icon="wallet-outline" message={t('fundsReturned')} />;
  }
  if (!foreign && !reversedAt) return null;
  return (
    <Card isList>
      {Boolean(reversedAt) && (
        <DetailRow label={t('reversedAt')} value={formatDateTime(reversedAt)} valueColor="error" />
      )}
      {foreign && (
        <DetailRow label={t('foreign.paid')} value={formatForeignMoney(foreign, language)} />
      )}
      {foreign && <DetailRow label={t('foreign.rate')} value={formatRate(foreign, language)} />}
    </Card>
  );
}
