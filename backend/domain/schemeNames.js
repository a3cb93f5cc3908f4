/** The networks' own names, which are the same in every language. */
export const SCHEME_NAMES = {
  vietqr: 'VietQR',
  vnpay: 'VNPAY',
  promptpay: 'PromptPay',
  paynow: 'PayNow',
  sgqr: 'SGQR',
  khqr: 'KHQR',
  laoqr: 'LAO QR',
  qris: 'QRIS',
  duitnow: 'DuitNow',
  qrph: 'QR Ph',
  pix: 'Pix',
  upi: 'UPI',
  epc: 'SEPA',
};
