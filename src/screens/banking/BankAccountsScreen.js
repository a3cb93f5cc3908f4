import { MAX_BANK_ACCOUNT_COUNT } from '@tich/domain/queries/banking';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useBankAccounts } from '../../hooks/useBankAccounts.js';
import { BankAccountRow } from './BankAccountRow.js';
import { NoBankAccounts } from './NoBankAccounts.js';

export function BankAccountsScreen({ navigation }) {
  const { t } = useTranslation('banking');
  const query = useBankAccounts();
  const accountCount = query.data?.length ?? 0;
  const isFull = accountCount >= MAX_BANK_ACCOUNT_COUNT;

  const footer = accountCount > 0 && !isFull && (
    <Button
      icon="plus"
      label={t('accounts.add')}
      onPress={() => navigation.navigate('AddBankAccount')}
    />
  );
  return (
    <Screen title={t('accounts.title')} footer={footer}>
      <QueryState query={query} empty={<NoBankAccounts />}>
        {(accounts) => (
          <>
            <Card isList>
              {accounts.map((account) => (
                <BankAccountRow key={account.id} account={account} />
              ))}
            </Card>
            <Banner
              icon={isFull ? undefined : 'shield-check-outline'}
              message={t(isFull ? 'errors:bankAccountLimitReached' : 'accounts.assurance', {
                maxCount: MAX_BANK_ACCOUNT_COUNT,
              })}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
