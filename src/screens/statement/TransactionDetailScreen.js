import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';
import { useImageExport } from '../../hooks/useImageExport.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { RefundSection } from '../merchant/RefundSection.js';

export function TransactionDetailScreen({ route }) {
  const { t } = useTranslation('statement');
  const query = useTransaction(route.params.transactionId);
  const { viewRef, shareImage, isBusy } = useImageExport(`tich-${query.data?.reference}`);
  const shareAction = {
    icon: 'share-variant-outline',
    label: t('payment:result.share'),
    isDisabled: isBusy || !query.data,
    onPress: shareImage,
  };
  return (
    <Screen title={t('detailTitle')} actions={[shareAction]}>
      <QueryState query={query}>
        {(transaction) => (
          <>
            <Receipt ref={viewRef} transaction={transaction} />
            <RefundSection transaction={transaction} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
