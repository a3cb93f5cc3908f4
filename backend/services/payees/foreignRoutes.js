import { AppError } from '@tich/domain/errors';
import { priceQuote } from '@tich/domain/foreignExchange';
import { createId } from '../../utils/ids.js';
import { completeTransferRequest } from '../banking/transferDispatch.js';
import { holdPayout } from '../banking/transferRecords.js';
import {
  createBeneficiary,
  createPayoutInstruction,
  describeBeneficiary,
  getCodeFeeKind,
} from './beneficiary.js';

function describePayee({ id, holderName, beneficiary, feeKind, note, terms }) {
  const isReusable = terms.fixedForeignAmount === null;
  return {
    kind: 'foreign',
    name: holderName,
    detail: describeBeneficiary(beneficiary),
    feeKind,
    note,
    quote: { ...terms, id },
    fixedAmount: isReusable ? null : priceQuote(terms, terms.fixedForeignAmount).amount,
    repeatTarget: isReusable ? { type: 'code', payload: beneficiary.payload } : undefined,
  };
}

/** Resolves a foreign code to a new quote: a rate that the bank holds until `expiresAt`. */
export const foreignRoute = {
  getReadPaths: () => [],

  async prepare({ bank, store, user, clock }, address) {
    const { code } = address;
    const { currency, minorAmount } = code;
    const beneficiary = createBeneficiary(address);
    const offer = await bank.createQuote({ beneficiary, currency });
    const quote = {
      ownerId: user.id,
      bankQuoteId: offer.quoteId,
      holderName: offer.holderName,
      beneficiary,
      feeKind: getCodeFeeKind(code),
      note: code.note,
      terms: {
        currency,
        rate: offer.rate,
        quotedAt: clock.now(),
        expiresAt: offer.expiresAt,
        fixedForeignAmount: minorAmount,
        // A code's own amount already includes its surcharge.
        surcharge: minorAmount === null ? code.surcharge : null,
      },
      deleteAt: offer.expiresAt,
    };
    const id = createId();
    await store.create(`quotes/${id}`, quote);
    return { ...quote, id };
  },

  resolve(_context, _reader, _address, preparedQuote) {
    if (!preparedQuote) throw new AppError('quoteExpired', 'target must be a quote, not its code');
    return describePayee(preparedQuote);
  },
};

/** Pays `foreignAmount`, in minor units, at exactly the rate of a quote. */
export const quoteRoute = {
  getReadPaths: ({ id }) => [`quotes/${id}`],

  async resolve({ user, clock }, reader, { id, foreignAmount }) {
    const quote = await reader.get(`quotes/${id}`);
    if (quote?.ownerId !== user.id || quote.terms.expiresAt <= clock.now()) {
      throw new AppError('quoteExpired', `quoteId must name a current quote of user ${user.id}`);
    }
    const { currency, rate, fixedForeignAmount } = quote.terms;
    if (foreignAmount !== (fixedForeignAmount ?? foreignAmount)) {
      const message = `foreignAmount must be ${fixedForeignAmount}, received ${foreignAmount}`;
      throw new AppError('amountMismatch', message);
    }
    const { amount, payeeAmount } = priceQuote(quote.terms, foreignAmount);
    return {
      ...describePayee(quote),
      fixedAmount: amount,
      recipient: {
        beneficiary: quote.beneficiary,
        bankQuoteId: quote.bankQuoteId,
        foreign: { currency, rate, minorAmount: payeeAmount },
      },
    };
  },

  settle(context, transaction, payment) {
    const { beneficiary, bankQuoteId, foreign } = payment.payee.recipient;
    return holdPayout(context, transaction, {
      fields: { ...payment.payerFields, foreign },
      instruction: {
        ...createPayoutInstruction(beneficiary, payment),
        exchange: { quoteId: bankQuoteId, minorAmount: foreign.minorAmount },
      },
      requestPath: payment.request.path,
    });
  },

  complete: completeTransferRequest,
};
