import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { useLatestTransactions } from '../../hooks/useLatestTransactions.js';

/** Offers the transactions that the filter hides or, if there are none at all, a first payment. */
export function EmptyStatement({ onClearFilter }) {
  const { t } = useTranslation('statement');
  const navigation = useNavigation();
  const { data: latestTransactions = [] } = useLatestTransactions();
  const isFilteredOut = latestTransactions.length > 0;
  const action = isFilteredOut
    ? { label: t('empty.showAll'), variant: 'secondary', onPress: onClearFilter }
    : { label: t('empty.scan'), icon: 'qrcode-scan', onPress: () => navigation.navigate('Scan') };
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={t('empty.title')}
      message={t(isFilteredOut ? 'empty.filteredMessage' : 'empty.message')}
      action={action}
    />
  );
}
