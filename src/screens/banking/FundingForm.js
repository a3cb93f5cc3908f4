import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { describeBankAccount } from '@tich/domain/bankAccounts';
import { fundingParamsSchema } from '@tich/domain/schemas/banking';
import { MAX_AMOUNT, MIN_AMOUNT } from '@tich/domain/schemas/common';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { ConfirmButton } from '../payment/ConfirmButton.js';
import { FundingEndpoints } from './FundingEndpoints.js';
import { ReceivableBanner } from './ReceivableBanner.js';

const AMOUNT_PRESETS = [100_000, 500_000, 2_000_000];
const resolver = zodResolver(fundingParamsSchema);

/** A withdrawal offers the presets that the wallet covers, and its whole balance. */
function listPresets(action, { balance }) {
  if (action === 'deposit') return AMOUNT_PRESETS;
  if (balance < MIN_AMOUNT) return [];
  const coveredPresets = AMOUNT_PRESETS.filter((preset) => preset < balance).slice(0, 2);
  return [...coveredPresets, Math.min(balance, MAX_AMOUNT)];
}

function useFundingForm({ action, wallets, accounts, initialValues }) {
  const { t } = useTranslation('banking');
  const navigation = useNavigation();
  const { submit, isSubmitting } = useAuthorizedRequest(action);
  const [refusal, setRefusal] = useState(null);
  const newestAccountId = accounts[0].id;
  const form = useForm({
    resolver,
    defaultValues: {
      walletId: initialValues.walletId ?? wallets[0].id,
      bankAccountId: newestAccountId,
      amount: initialValues.amount ?? null,
    },
  });
  // Selects an account that the user has just added.
  useEffect(() => form.setValue('bankAccountId', newestAccountId), [form, newestAccountId]);
  const { walletId, bankAccountId, amount } = useWatch({ control: form.control });
  const wallet = wallets.find(({ id }) => id === walletId) ?? wallets[0];
  const account = accounts.find(({ id }) => id === bankAccountId) ?? accounts[0];

  const confirmTransfer = form.handleSubmit(async () => {
    if (action === 'withdraw' && amount > wallet.balance) {
      form.setError('amount', { message: 'insufficientBalance' });
      return;
    }
    setRefusal(null);
    const summary = t(`${action}.summary`, { amount, name: describeBankAccount(account) });
    const answer = await submit(
      { walletId: wallet.id, bankAccountId: account.id, amount },
      { summary },
    );
    if (answer.state === 'refused') setRefusal(answer.refusal);
    else if (answer.state !== 'cancelled') navigation.replace('FundingResult', answer.result);
  });

  return { form, wallet, amount, refusal, isSubmitting, confirmTransfer };
}

/** The form of `action`, `deposit` or `withdraw`, for a user with a wallet and a bank account. */
export function FundingForm(props) {
  const { action, wallets, accounts } = props;
  const { t } = useTranslation('banking');
  const { form, wallet, amount, refusal, isSubmitting, confirmTransfer } = useFundingForm(props);

  const footer = (
    <ConfirmButton
      total={amount <= MAX_AMOUNT ? amount : null}
      isLoading={isSubmitting}
      onPress={confirmTransfer}
    />
  );
  return (
    <Screen title={t(`${action}.title`)} footer={footer}>
      <OfflineBanner />
      <ErrorBanner error={refusal} />
      {action === 'deposit' && (
        <ReceivableBanner wallet={wallet} onRepay={(owed) => form.setValue('amount', owed)} />
      )}
      <Card>
        <FormField
          control={form.control}
          name="amount"
          component={AmountField}
          presets={listPresets(action, wallet)}
          autoFocus
        />
      </Card>
      <FundingEndpoints control={form.control} {...{ action, wallets, accounts }} />
      <Card isList>
        <DetailRow label={t('funding.fee')} value={t('funding.free')} valueColor="success" />
      </Card>
    </Screen>
  );
}
