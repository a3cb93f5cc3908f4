export const merchantErrorCodes = {
  orderExpired: 'failed-precondition',
  orderPaid: 'failed-precondition',
  orderCancelled: 'failed-precondition',
  orderReversed: 'failed-precondition',
  tooManyOrderLines: 'invalid-argument',
  cardHasNoWallet: 'failed-precondition',
  approvalRequired: 'failed-precondition',
  paymentRequestClosed: 'failed-precondition',
  notRefundable: 'failed-precondition',
  refundTooLarge: 'failed-precondition',
  refundWalletClosed: 'failed-precondition',
};
