import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getRefundableAmount, isPointReceipt } from '@tich/domain/refunds';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryState } from '../../components/QueryState.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { useRefunds } from '../../hooks/usePointTransactions.js';
import { PointTransactionRow } from './PointTransactionRow.js';

function RefundList({ payment }) {
  const { t } = useTranslation('merchant');
  const query = useRefunds(payment);
  return (
    <QueryState query={query} hasStaleBanner={false} skeleton={<SkeletonList rowCount={1} />}>
      {(refunds) => (
        <Card isList title={t('refund.refundedSoFar', { amount: payment.refundedAmount })}>
          {refunds.map((refund) => (
            <PointTransactionRow key={refund.id} transaction={refund} showsDay />
          ))}
          {query.hasNextPage && (
            <Button variant="text" label={t('actions.loadMore')} onPress={query.fetchNextPage} />
          )}
        </Card>
      )}
    </QueryState>
  );
}

function RefundButton({ payment }) {
  const { t } = useTranslation('merchant');
  const navigation = useNavigation();
  if (payment.bankCreditId) {
    return (
      <AppText variant="caption" align="center">
        {t('refund.fromBank')}
      </AppText>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="undo-variant"
      label={t('refund.title')}
      onPress={() => navigation.navigate('Refund', { transactionId: payment.id })}
    />
  );
}

/** Links a payment and its refunds to each other, and lets the merchant refund what remains. */
export function RefundSection({ transaction }) {
  const { t } = useTranslation('merchant');
  const navigation = useNavigation();
  if (transaction.refundOfId) {
    return (
      <Card isList>
        <ListRow
          icon="receipt-text-outline"
          title={t('refund.originalPayment')}
          onPress={() =>
            navigation.push('TransactionDetail', { transactionId: transaction.refundOfId })
          }
        />
      </Card>
    );
  }
  return (
    <>
      {transaction.refundedAmount > 0 && <RefundList payment={transaction} />}
      {isPointReceipt(transaction) && getRefundableAmount(transaction) > 0 && (
        <RefundButton payment={transaction} />
      )}
    </>
  );
}
