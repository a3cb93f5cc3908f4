import { priceQuote } from '@tich/domain/foreignExchange';
import { amountSchema } from '@tich/domain/schemas/common';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { useValidationText } from '../../hooks/useValidationText.js';
import { formatForeignMoney, formatRate } from '../../utils/decimalText.js';
import { QuoteStatus } from './QuoteStatus.js';
import { useForeignAmountInput } from './useForeignAmountInput.js';
import { useQuoteExpiry } from './useQuoteExpiry.js';

const NO_PRICE = { amount: 0, payeeAmount: 0 };

/**
 * The amount, rate and expiry of a foreign payee's quote. `onChange` receives the `target` and the
 * `amount` in đồng that pay exactly what is shown, or null while nothing can be paid.
 */
export function ForeignAmountCard({ payee: { quote }, onChange, onRenew, isRenewing, isPaused }) {
  const { t } = useTranslation('banking');
  const { language } = useLanguage();
  const getValidationText = useValidationText();
  const { id: quoteId, currency } = quote;
  const { foreignAmount, input } = useForeignAmountInput(quote);
  const expiry = useQuoteExpiry(quote, { onRenew, isPaused });

  const { amount, payeeAmount } = foreignAmount ? priceQuote(quote, foreignAmount) : NO_PRICE;
  const issue = amountSchema.safeParse(amount).error?.issues[0];
  const isPayable = !issue && (isPaused || (expiry.remainingSeconds > 0 && !isRenewing));
  const reportTerms = useEffectEvent(onChange);
  // Before the paint, so that the total and the Confirm button never show an older quote.
  useLayoutEffect(() => {
    reportTerms(isPayable ? { target: { type: 'quote', quoteId, foreignAmount }, amount } : null);
  }, [isPayable, quoteId, foreignAmount, amount]);

  const isFixed = quote.fixedForeignAmount !== null;
  const surcharge = { minorAmount: payeeAmount - foreignAmount, currency };
  return (
    <>
      <Card>
        <AmountField
          label={t('foreign.amount', { currency: t(`currencies.${currency}`) })}
          currencyCode={currency}
          input={input}
          error={foreignAmount ? getValidationText(issue) : undefined}
          isReadOnly={isFixed}
          autoFocus={!isFixed}
        />
        <QuoteStatus {...expiry} isRenewing={isRenewing} onRenew={onRenew} />
      </Card>
      <Card isList>
        {surcharge.minorAmount > 0 && (
          <DetailRow
            label={t('foreign.surcharge')}
            value={formatForeignMoney(surcharge, language)}
          />
        )}
        <DetailRow label={t('foreign.rate')} value={formatRate(quote, language)} />
      </Card>
    </>
  );
}
