import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';

export function NoBankAccounts() {
  const { t } = useTranslation('banking');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="bank-plus"
      title={t('accounts.emptyTitle')}
      message={t('accounts.emptyMessage')}
      action={{
        label: t('accounts.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('AddBankAccount'),
      }}
    />
  );
}
