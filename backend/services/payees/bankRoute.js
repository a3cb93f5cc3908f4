import { AppError } from '@tich/domain/errors';
import { createVietQrPayload } from '@tich/domain/qr/createVietQrPayload';
import { DAY_MS, addDuration } from '@tich/domain/time';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import { completeTransferRequest } from '../banking/transferDispatch.js';
import { holdPayout } from '../banking/transferRecords.js';
import {
  createBeneficiary,
  createPayoutInstruction,
  describeBeneficiary,
  getCodeFeeKind,
} from './beneficiary.js';

/** An enquiry is stored per payer, so that the customers of one shop share no document. */
export function getNameEnquiryId(context, payload) {
  return computeKeyedHash(context, 'nameEnquiry', context.caller.uid, payload).toString('hex');
}

/** A shop's bill is paid once, and a card's number is not stored where the app reads. */
function createRepeatTarget({ code, payload }) {
  if (code.serviceCode === 'QRIBFTTC') return undefined;
  if (code.minorAmount === null) return { type: 'code', payload };
  if (code.isMerchant) return undefined;
  const { bankBin, accountNumber } = code;
  return { type: 'code', payload: createVietQrPayload({ bankBin, accountNumber }) };
}

/** Pays a code in đồng that names an account outside Tích. */
export const bankRoute = {
  getReadPaths: ({ id }) => [`nameEnquiries/${id}`],

  async prepare({ bank, store, clock }, address) {
    const { minorAmount, surcharge } = address.code;
    if (minorAmount === null && surcharge && surcharge.type !== 'tip') {
      throw new AppError('surchargeNotPayable', 'a code with a surcharge must have an amount');
    }
    const { holderName } = await bank.enquireName(createBeneficiary(address));
    const enquiry = { holderName, deleteAt: addDuration(clock.now(), DAY_MS) };
    await store.set(`nameEnquiries/${address.id}`, enquiry);
    return enquiry;
  },

  async resolve(_context, reader, address, preparedEnquiry) {
    const { id, code } = address;
    const enquiry = preparedEnquiry ?? (await reader.get(`nameEnquiries/${id}`));
    if (!enquiry) throw new AppError('payeeNotVerified', 'resolvePayee must precede pay');
    return {
      kind: 'bank',
      name: enquiry.holderName,
      detail: describeBeneficiary(code),
      feeKind: getCodeFeeKind(code),
      fixedAmount: code.minorAmount,
      note: code.note,
      repeatTarget: createRepeatTarget(address),
      recipient: createBeneficiary(address),
    };
  },

  settle: (context, transaction, payment) =>
    holdPayout(context, transaction, {
      fields: payment.payerFields,
      instruction: createPayoutInstruction(payment.payee.recipient, payment),
      requestPath: payment.request.path,
    }),

  complete: completeTransferRequest,
};
