export const COFFEE_LINES = [{ product: 'Cà phê đen', qty: 2, unitPrice: 15_000 }];

/** Returns a merchant with a point, a funded payer, and the steps of a sale between them. */
export async function createShop(backend, merchantOptions) {
  const merchant = await backend.createMerchant(merchantOptions);
  const payer = await backend.createUser({ balance: 1_000_000 });
  const pointId = merchant.point.id;

  const createOrder = (fields = { lines: COFFEE_LINES }) =>
    merchant.call('createOrder', { pointId, ...fields });

  const payOrder = (order, account = payer) =>
    account.pay({ walletId: account.walletId, target: { type: 'code', payload: order.qrPayload } });

  /** Creates and pays an order. Returns the ids of the merchant's and the payer's transactions. */
  async function makeSale(fields) {
    const { transaction } = (await payOrder(await createOrder(fields))).result;
    return { receiptId: `${transaction.reference}-in`, paymentId: transaction.id };
  }

  const refundSale = ({ receiptId }, amount, options) =>
    merchant.sendRequest('refundPayment', { transactionId: receiptId, amount }, options);

  return { merchant, payer, pointId, createOrder, payOrder, makeSale, refundSale };
}
