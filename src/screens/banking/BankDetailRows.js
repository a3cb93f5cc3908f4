import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { formatForeignMoney, formatRate } from '../../utils/decimalText.js';

/** What a receipt adds for a foreign payment, and for a transaction that the bank has reversed. */
export function BankDetailRows({ transaction: { foreign, reversedAt } }) {
  const { t } = useTranslation('banking');
  const { language } = useLanguage();
  const { formatDateTime } = useFormat();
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
