import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecentPayees } from '../../hooks/useRecentPayees.js';
import { filterByText } from '../../utils/search.js';

const getPayeeText = (payment) => `${payment.counterparty} ${payment.counterpartyDetail}`;

function getBadge({ type, category, foreign, repeatTarget }) {
  if (foreign) return { icon: 'earth' };
  if (type === 'payment') return { icon: CATEGORY_ICONS[category ?? 'store'], tone: 'accent' };
  return { icon: repeatTarget.type === 'wallet' ? 'account-outline' : 'bank-outline' };
}

function PayeeList({ payments, onSelect }) {
  const { t } = useTranslation('banking');
  const { formatDay, formatMoney } = useFormat();
  const [searchText, setSearchText] = useState('');
  const matches = filterByText(payments, searchText, getPayeeText);
  return (
    <>
      <SearchField label={t('payees.search')} value={searchText} onChange={setSearchText} />
      {matches.length === 0 ? (
        <EmptyState icon="magnify" tone="neutral" title={t('states.noMatches')} />
      ) : (
        <Card isList>
          {matches.map((payment) => (
            <ListRow
              key={payment.id}
              {...getBadge(payment)}
              title={payment.counterparty}
              subtitle={`${payment.counterpartyDetail}\n${formatDay(payment.createdAt)} · ${formatMoney(payment.amount)}`}
              onPress={() => onSelect(payment.repeatTarget)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

/** Params: `walletId`, optional, the wallet to pay from. */
export function RecentPayeesScreen({ navigation, route }) {
  const { t } = useTranslation('banking');
  const query = useRecentPayees();
  const payAgain = (target) => navigation.navigate('ConfirmPayment', { ...route.params, target });

  const empty = (
    <EmptyState
      icon="account-clock-outline"
      title={t('payees.emptyTitle')}
      message={t('payees.emptyMessage')}
      action={{
        label: t('payees.scan'),
        icon: 'qrcode-scan',
        onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
      }}
    />
  );
  return (
    <Screen title={t('payees.title')}>
      <QueryState query={query} empty={empty}>
        {(payments) => <PayeeList payments={payments} onSelect={payAgain} />}
      </QueryState>
    </Screen>
  );
}
