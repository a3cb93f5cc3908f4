import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '@tich/domain/schemas/payment';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { OrderLines } from '../../components/OrderLines.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useToast } from '../../hooks/useToast.js';
import { ConfirmButton } from './ConfirmButton.js';
import { PayeeCard } from './PayeeCard.js';
import { PaymentAmount } from './PaymentAmount.js';
import { PaymentSource } from './PaymentSource.js';
import { PaymentTotals } from './PaymentTotals.js';
import { UnresolvedPayee } from './UnresolvedPayee.js';
import { usePayment } from './usePayment.js';
import { usePaymentForm } from './usePaymentForm.js';

export function PaymentForm({ routeParams, payeeQuery }) {
  const { t } = useTranslation('payment');
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const payment = usePayment();
  const { data: payee, error, refetch } = payeeQuery;
  const form = usePaymentForm(routeParams, payee);
  const { allowLeaving } = useDiscardGuard(form.isNoteEdited);
  const { amount, total } = form.params;

  const confirmPayment = form.handleSubmit(async ({ note }) => {
    const params = { ...form.params, note };
    const answer = await payment.sendPayment(params, payee);
    if (answer.refusal?.code === 'quoteExpired' && !answer.result) {
      showError(answer.refusal);
      refetch();
    } else if (answer.state !== 'cancelled') {
      allowLeaving();
      payment.showResult(answer, params, payee);
    }
  });

  const footer = (
    <ConfirmButton
      total={total}
      isDisabled={isOnline && (!payee || !payment.wallet || Boolean(form.amountIssue))}
      isLoading={payment.isSubmitting}
      onPress={isOnline ? confirmPayment : () => showError('noConnection')}
    />
  );
  return (
    <Screen title={t('confirm.title')} footer={footer}>
      <OfflineBanner />
      {payee ? <PayeeCard payee={payee} /> : <UnresolvedPayee error={error} onRetry={refetch} />}
      <PaymentAmount form={form} payeeQuery={payeeQuery} isSubmitting={payment.isSubmitting} />
      <OrderLines lines={payee?.lines} />
      <PaymentSource payment={payment} total={total} />
      {payment.cardSection}
      {payee && <PaymentTotals amount={amount} feeKind={payee.feeKind} />}
      <FormField
        control={form.control}
        name="note"
        label={t('receipt.note')}
        placeholder={t('confirm.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
    </Screen>
  );
}
