import { MIN_AMOUNT } from '@tich/domain/schemas/common';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useReceivables } from '../../hooks/useReceivables.js';

/** Says what a frozen `wallet` owes, if anything. `onRepay(amount)` leads to that deposit. */
export function ReceivableBanner({ wallet, onRepay }) {
  const { t } = useTranslation('banking');
  const isFrozen = wallet.status === 'frozen';
  const { data: receivables } = useReceivables({ enabled: isFrozen });
  const amount = receivables?.find(({ walletId }) => walletId === wallet.id)?.amount;
  if (!isFrozen || !amount) return null;
  return (
    <Banner
      tone="warning"
      message={t('receivable.message', { amount })}
      action={{
        label: t('receivable.repay'),
        onPress: () => onRepay(Math.max(amount, MIN_AMOUNT)),
      }}
    />
  );
}
