import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { calculateFee } from '@tich/domain/fees';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { MAX_AMOUNT, amountSchema } from '@tich/domain/schemas/common';
import { payParamsSchema } from '@tich/domain/schemas/payment';

const typedAmountResolver = zodResolver(payParamsSchema.pick({ amount: true, note: true }));
const noteResolver = zodResolver(payParamsSchema.pick({ note: true }));

/** What a code itself says, which the form shows until the server has resolved the payee. */
function readCodeTerms(target) {
  if (target.type !== 'code') return {};
  const { currency, minorAmount, note } = parseQrPayload(target.payload);
  return currency === 'VND' ? { fixedAmount: minorAmount, note } : { kind: 'foreign' };
}

function getAmountMode({ kind, fixedAmount = null }) {
  if (kind === 'foreign') return 'quoted';
  return fixedAmount === null ? 'typed' : 'fixed';
}

/**
 * The amount and the note of a payment. By `amountMode`, the amount is `typed` by the payer,
 * `fixed` by the code, or `quoted`, in which case `setQuotedTerms` supplies it with its target.
 */
export function usePaymentForm({ target, ...initial }, payee) {
  const terms = useMemo(() => payee ?? readCodeTerms(target), [payee, target]);
  const amountMode = getAmountMode(terms);
  const [quotedTerms, setQuotedTerms] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: amountMode === 'typed' ? typedAmountResolver : noteResolver,
    values: { amount: initial.amount ?? null, note: initial.note ?? terms.note ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const typedAmount = useWatch({ control, name: 'amount' });

  const statedAmount = {
    typed: typedAmount,
    fixed: terms.fixedAmount,
    quoted: quotedTerms?.amount,
  }[amountMode];
  const amount = statedAmount > MAX_AMOUNT ? 0 : (statedAmount ?? 0);
  const total = payee ? amount + calculateFee(amount, payee.feeKind) : 0;

  return {
    control,
    handleSubmit,
    amountMode,
    statedAmount,
    setQuotedTerms,
    isNoteEdited: Boolean(formState.dirtyFields.note),
    // A typed amount is checked on submitting. Any other is checked at once.
    amountIssue:
      amountMode === 'typed' ? undefined : amountSchema.safeParse(statedAmount).error?.issues[0],
    params: { target: quotedTerms?.target ?? target, amount, total },
  };
}
