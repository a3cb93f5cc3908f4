import { calculateCrc16 } from '@tich/domain/qr/crc16';
import { createVietQrPayload } from '@tich/domain/qr/createVietQrPayload';
import { CURRENCIES } from '@tich/domain/qr/currencies';
import { encodeTlv } from '@tich/domain/qr/tlv';

// Each row is: currency, country, template tag, and the template's sub-tags from 00.
// prettier-ignore
const LAYOUT_BY_SCHEME = {
  napasCard: (account) => ['VND', 'VN', '38', ['A000000727', encodeTlv([['00', '970407'], ['01', account]]), 'QRIBFTTC']],
  vnpay: (account) => ['VND', 'VN', '26', ['A000000775', account]],
  promptpay: (account) => ['THB', 'TH', '29', ['A000000677010111', account]],
  paynow: (account) => ['SGD', 'SG', '26', ['SG.PAYNOW', '2', account]],
  sgqr: (account) => ['SGD', 'SG', '51', ['SG.SGQR', account]],
  khqr: (account) => ['KHR', 'KH', '29', [`${account}@devb`]],
  laoqr: (account) => ['LAK', 'LA', '38', ['A005266284662577', '00000000', '002', account]],
  qris: (account) => ['IDR', 'ID', '51', ['ID.CO.QRIS.WWW', null, account]],
  duitnow: (account) => ['MYR', 'MY', '26', ['A0000006150001', '000000', account]],
  qrph: (account) => ['PHP', 'PH', '28', ['ph.ppmi.p2m', 'DEVBPHM2XXX', null, account]],
  pix: (account) => ['BRL', 'BR', '26', ['br.gov.bcb.pix', account]],
};

/** Returns a restaurant's EMV code on the network `scheme`. `amount` is decimal text. */
export function createShopCode(
  scheme,
  { name, amount, accountNumber = '0000000012345', extraFields = [] },
) {
  const [currency, country, tag, subValues] = LAYOUT_BY_SCHEME[scheme](accountNumber);
  const fields = encodeTlv([
    ['00', '01'],
    ['01', amount ? '12' : '11'],
    [tag, encodeTlv(subValues.map((value, index) => [`0${index}`, value]))],
    ['52', '5812'],
    ['53', CURRENCIES[currency].numericCode],
    ['54', amount],
    ...extraFields,
    ['58', country],
    ['59', name],
  ]);
  return `${fields}6304${calculateCrc16(`${fields}6304`)}`;
}

/** One invented payee on each network outside Tích. */
export const OUTSIDE_CODES = {
  person: createVietQrPayload({ bankBin: '970407', accountNumber: '19000000004821' }),
  bill: createVietQrPayload({
    bankBin: '970422',
    accountNumber: '0000000007730',
    amount: 320_000,
    note: 'Tien dien thang nay',
  }),
  vnpay: createShopCode('vnpay', { name: 'BUN CHA HANG QUAT' }),
  promptpay: createShopCode('promptpay', { name: 'Somchai Noodles', amount: '185.50' }),
  khqr: createShopCode('khqr', { name: 'Angkor Coffee' }),
  laoqr: createShopCode('laoqr', { name: 'Mekong Grill', amount: '95000' }),
  paynow: createShopCode('paynow', { name: 'Lion City Laksa' }),
  sgqr: createShopCode('sgqr', { name: 'Tiong Bahru Toast', amount: '6.80' }),
  duitnow: createShopCode('duitnow', { name: 'Kedai Kopi Melaka', amount: '14.90' }),
  qris: createShopCode('qris', { name: 'Warung Bu Sari' }),
  qrph: createShopCode('qrph', { name: 'Lola Adobo', amount: '240' }),
  pix: createShopCode('pix', { name: 'Padaria do Porto', amount: '18.50' }),
  upi: 'upi://pay?pa=chai.stall@devbank&pn=Jaipur%20Chai&mc=5812&am=120.00&cu=INR',
  epc: 'BCD\n002\n1\nSCT\n\nBuchladen am Markt\nDE89370400440532013000\nEUR12.40',
};
