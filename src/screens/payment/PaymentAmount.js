import { AmountField } from '../../components/AmountField.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { useValidationText } from '../../hooks/useValidationText.js';
import { ForeignAmountCard } from '../banking/ForeignAmountCard.js';

const AMOUNT_PRESETS = [20_000, 50_000, 100_000, 500_000];

/** The amount of `form`, from `usePaymentForm`. */
export function PaymentAmount({ form, payeeQuery, isSubmitting }) {
  const getValidationText = useValidationText();

  if (form.amountMode === 'quoted') {
    return (
      payeeQuery.data && (
        <ForeignAmountCard
          payee={payeeQuery.data}
          isRenewing={payeeQuery.isFetching}
          isPaused={isSubmitting}
          onRenew={payeeQuery.refetch}
          onChange={form.setQuotedTerms}
        />
      )
    );
  }
  return (
    <Card>
      {form.amountMode === 'fixed' ? (
        <AmountField
          isReadOnly
          value={form.statedAmount}
          error={getValidationText(form.amountIssue)}
        />
      ) : (
        <FormField
          control={form.control}
          name="amount"
          component={AmountField}
          presets={AMOUNT_PRESETS}
          autoFocus={form.statedAmount === null}
        />
      )}
    </Card>
  );
}
