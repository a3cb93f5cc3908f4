import { useTranslation } from 'react-i18next';
import { DEFAULT_CARD_LIMITS } from '@tich/domain/card/limits';
import { calculateFee } from '@tich/domain/fees';
import { MAX_AMOUNT, MIN_AMOUNT } from '@tich/domain/schemas/common';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Screen } from '../../components/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';

const CHARGED_FEE_KINDS = ['payment', 'receive', 'transfer'];
const EXAMPLE_AMOUNT = 50_000;

export function FeesAndLimitsScreen() {
  const { t } = useTranslation('profile');
  const { formatFeeRate, formatMoney } = useFormat();
  return (
    <Screen title={t('links.FeesAndLimits')}>
      <Card isList title={t('fees.title')}>
        {CHARGED_FEE_KINDS.map((feeKind) => (
          <DetailRow key={feeKind} label={t(`fees.${feeKind}`)} value={formatFeeRate(feeKind)} />
        ))}
        <DetailRow label={t('fees.ownWallets')} value={t('fees.free')} valueColor="success" />
        <DetailRow label={t('fees.bank')} value={t('fees.free')} valueColor="success" />
      </Card>
      <AppText variant="caption">
        {t('fees.example', {
          amount: EXAMPLE_AMOUNT,
          fee: calculateFee(EXAMPLE_AMOUNT, 'payment'),
        })}
      </AppText>
      <Card isList title={t('limits.title')}>
        <DetailRow label={t('limits.minimum')} value={formatMoney(MIN_AMOUNT)} />
        <DetailRow label={t('limits.maximum')} value={formatMoney(MAX_AMOUNT)} />
      </Card>
      <Card isList title={t('limits.cardTitle')}>
        {Object.entries(DEFAULT_CARD_LIMITS).map(([name, amount]) => (
          <DetailRow key={name} label={t(`limits.${name}`)} value={formatMoney(amount)} />
        ))}
      </Card>
      <AppText variant="caption">{t('limits.cardNote')}</AppText>
    </Screen>
  );
}
