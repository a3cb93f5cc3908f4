import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findRefundAmountError, getRefundableAmount } from '@tich/domain/refunds';
import { refundFieldsSchema } from '@tich/domain/schemas/merchant';
import { AmountField } from '../../components/AmountField.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { WALLET_ICONS } from '../../constants/icons.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useLiveDocument } from '../../hooks/useLiveDocument.js';
import { useToast } from '../../hooks/useToast.js';
import { useWallets } from '../../hooks/useWallets.js';
import { ConfirmButton } from '../payment/ConfirmButton.js';

function createRefundFormSchema(payment) {
  return refundFieldsSchema.superRefine(({ amount }, context) => {
    const message = findRefundAmountError(payment, amount);
    if (message) context.addIssue({ code: 'custom', path: ['amount'], message });
  });
}

function RefundParties({ payment }) {
  const { t } = useTranslation('merchant');
  const wallet = useWallets().data?.find(({ id }) => id === payment.walletId);
  const { amount, createdAt } = payment;
  return (
    <Card isList>
      <ListRow
        icon="account-outline"
        tone="accent"
        title={payment.counterparty}
        subtitle={t('refund.paid', { amount, createdAt })}
      />
      {wallet && (
        <ListRow
          icon={WALLET_ICONS.business}
          title={t('walletKinds.business')}
          subtitle={t('refund.balance', { amount: wallet.balance })}
        />
      )}
    </Card>
  );
}

function RefundForm({ payment, navigation }) {
  const { t } = useTranslation('merchant');
  const { feedback } = useAdapters();
  const { showToast } = useToast();
  const { submit, isSubmitting } = useAuthorizedRequest('refundPayment');
  const [refusal, setRefusal] = useState(null);
  const refundableAmount = getRefundableAmount(payment);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRefundFormSchema(payment)),
    defaultValues: { amount: refundableAmount, note: '' },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const textValues = {
    amount: useWatch({ control, name: 'amount' }) ?? 0,
    name: payment.counterparty,
  };

  const handleRefund = handleSubmit(async (fields) => {
    setRefusal(null);
    const answer = await submit(
      { transactionId: payment.id, ...fields },
      { summary: t('refund.summary', textValues) },
    );
    if (answer.state === 'cancelled') return;
    feedback.vibrate(answer.refusal ? 'error' : 'success');
    if (answer.refusal) {
      setRefusal(answer.refusal);
      return;
    }
    showToast(t('refund.done', textValues));
    allowLeaving();
    navigation.goBack();
  });

  // A full refund costs more than the payment brought in, since the fee is not returned.
  const depositAction = {
    label: t('payment:home.actions.Deposit'),
    onPress: () => navigation.navigate('Deposit', { walletId: payment.walletId }),
  };

  const footer = (
    <>
      <ErrorBanner
        error={refusal}
        action={refusal?.code === 'insufficientBalance' ? depositAction : undefined}
      />
      <ConfirmButton
        label={t('refund.confirm', textValues)}
        isLoading={isSubmitting}
        onPress={handleRefund}
      />
    </>
  );
  return (
    <Screen title={t('refund.title')} footer={footer}>
      <OfflineBanner />
      <RefundParties payment={payment} />
      <Card>
        <FormField
          control={control}
          name="amount"
          component={AmountField}
          hint={t('refund.limit', { amount: refundableAmount })}
        />
        <FormField control={control} name="note" label={t('refund.note')} />
      </Card>
      <Banner message={t('refund.feeNotice')} />
    </Screen>
  );
}

export function RefundScreen({ route, navigation }) {
  const { t } = useTranslation('merchant');
  const query = useLiveDocument(`transactions/${route.params.transactionId}`);
  return (
    <QueryScreen title={t('refund.title')} query={query}>
      {(payment) => <RefundForm payment={payment} navigation={navigation} />}
    </QueryScreen>
  );
}
