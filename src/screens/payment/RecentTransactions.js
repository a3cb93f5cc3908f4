import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryState } from '../../components/QueryState.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { TransactionRow } from '../../components/TransactionRow.js';
import { useRecentTransactions } from '../../hooks/useRecentTransactions.js';

export function RecentTransactions({ isLive, areAmountsHidden }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const query = useRecentTransactions({ subscribed: isLive });
  // With data, the wallets above already carry the banner for stale data.
  if (!query.data) return <QueryState query={query} />;

  if (query.data.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="receipt-text-outline"
          tone="primary"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('home.recentTitle')}
        action={{ label: t('actions.seeAll'), onPress: () => navigation.navigate('Statements') }}
      />
      <Card isList>
        {query.data.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            showsDay
            transaction={transaction}
            isAmountHidden={areAmountsHidden}
            onPress={() =>
              navigation.navigate('TransactionDetail', { transactionId: transaction.id })
            }
          />
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="history"
        label={t('home.payAgain')}
        onPress={() => navigation.navigate('RecentPayees')}
      />
    </>
  );
}
