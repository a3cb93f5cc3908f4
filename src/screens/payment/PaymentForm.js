import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateFee } from '@tich/domain/fees';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { MAX_AMOUNT } from '@tich/domain/schemas/common';
import { MAX_NOTE_LENGTH, payParamsSchema } from '@tich/domain/schemas/payment';
import { AmountField } from '../../components/AmountField.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { OrderLines } from '../../components/OrderLines.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useToast } from '../../hooks/useToast.js';
import { ConfirmButton } from './ConfirmButton.js';
import { PayeeCard } from './PayeeCard.js';
import { PaymentSource } from './PaymentSource.js';
import { PaymentTotals } from './PaymentTotals.js';
import { UnresolvedPayee } from './UnresolvedPayee.js';
import { usePayment } from './usePayment.js';

const AMOUNT_PRESETS = [20_000, 50_000, 100_000, 500_000];
const resolver = zodResolver(payParamsSchema.pick({ amount: true, note: true }));

/** What a code itself says, which the form shows until the server has resolved the payee. */
function readCodeTerms(target) {
  const code = target.type === 'code' ? parseQrPayload(target.payload) : {};
  return code.currency === 'VND' ? { fixedAmount: code.minorAmount, note: code.note } : {};
}

/** Confirm Payment for a payee in đồng. `payee` is undefined until it is resolved. */
export function PaymentForm({ target, payee, payeeError, onRetry, ...initial }) {
  const { t } = useTranslation('payment');
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const payment = usePayment();
  const codeTerms = useMemo(() => readCodeTerms(target), [target]);
  const { fixedAmount = null, note } = payee ?? codeTerms;

  const { control, handleSubmit, formState } = useForm({
    resolver,
    values: { amount: fixedAmount ?? initial.amount ?? null, note: initial.note ?? note ?? '' },
    resetOptions: {
      keepDirtyValues: fixedAmount === null || fixedAmount === codeTerms.fixedAmount,
    },
  });
  const { allowLeaving } = useDiscardGuard(Boolean(formState.dirtyFields.note));
  const typedAmount = useWatch({ control, name: 'amount' });
  const amount = typedAmount <= MAX_AMOUNT ? (typedAmount ?? 0) : 0;
  const total = payee ? amount + calculateFee(amount, payee.feeKind) : 0;

  const confirmPayment = handleSubmit(async (values) => {
    const params = { ...values, target, total };
    const answer = await payment.sendPayment(params, payee);
    if (answer.state === 'cancelled') return;
    allowLeaving();
    payment.showResult(answer, params, payee);
  });

  const footer = (
    <ConfirmButton
      total={total}
      isDisabled={isOnline && !(payee && payment.wallet)}
      isLoading={payment.isSubmitting}
      onPress={isOnline ? confirmPayment : () => showError('noConnection')}
    />
  );
  return (
    <Screen title={t('confirm.title')} footer={footer}>
      <OfflineBanner />
      {payee ? (
        <PayeeCard payee={payee} />
      ) : (
        <UnresolvedPayee error={payeeError} onRetry={onRetry} />
      )}
      <Card>
        <FormField
          control={control}
          name="amount"
          component={AmountField}
          presets={AMOUNT_PRESETS}
          isReadOnly={fixedAmount !== null}
          autoFocus={fixedAmount === null && !initial.amount}
        />
      </Card>
      <OrderLines lines={payee?.lines} />
      <PaymentSource payment={payment} total={total} />
      {payee && <PaymentTotals amount={amount} feeKind={payee.feeKind} />}
      <FormField
        control={control}
        name="note"
        label={t('receipt.note')}
        placeholder={t('confirm.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
    </Screen>
  );
}
