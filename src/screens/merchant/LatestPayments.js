import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryState } from '../../components/QueryState.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { usePointTransactions } from '../../hooks/usePointTransactions.js';
import { PointTransactionRow } from './PointTransactionRow.js';

const PAYMENT_COUNT = 5;

export function LatestPayments({ point }) {
  const { t } = useTranslation('merchant');
  const navigation = useNavigation();
  const query = usePointTransactions(point, null, { pageSize: PAYMENT_COUNT });
  const showStatement = () => navigation.navigate('PaymentPointStatement', { pointId: point.id });
  return (
    <>
      <SectionHeader
        title={t('till.latestPayments')}
        action={{ label: t('actions.seeAll'), onPress: showStatement }}
      />
      <QueryState
        query={query}
        hasStaleBanner={false}
        empty={
          <EmptyState
            icon="cash-register"
            title={t('till.emptyTitle')}
            message={t('till.emptyMessage')}
          />
        }
      >
        {(transactions) => (
          <Card isList>
            {transactions.map((transaction) => (
              <PointTransactionRow key={transaction.id} transaction={transaction} showsDay />
            ))}
          </Card>
        )}
      </QueryState>
    </>
  );
}
