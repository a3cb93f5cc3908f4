import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { getLiveCodes } from '../../backend/services/identification/pointCodeService.js';
import { createVirtualAccountCode } from '../../backend/services/virtualAccounts.js';
import { OUTSIDE_CODES } from '../samples/outsideCodes.js';

const MAX_CODE_COUNT = 50;

const TITLE_BY_OUTSIDE_CODE = {
  person: "A person's bank account",
  bill: 'An electricity bill',
};

const UNSUPPORTED_CODES = [
  { title: 'A Wi-Fi code', payload: 'WIFI:T:WPA;S:GocPho;P:caphesuada;;' },
  { title: 'A damaged VietQR code', payload: OUTSIDE_CODES.person.replace('4821', '4822') },
];

function listNewest({ store }, collection) {
  const definition = { collection, orderBy: [['createdAt', 'desc']] };
  return store.query(definition, {}, { limit: MAX_CODE_COUNT });
}

async function listOrderCodes(backend) {
  const orders = await listNewest(backend, 'orders');
  return orders
    .filter(({ status }, index) => status === 'open' || index === 0)
    .map(({ number, pointName, total, status, qrPayload }) => ({
      title: `Order ${number} at ${pointName}`,
      detail: `${total.toLocaleString('en-US')} ₫ · ${status}`,
      payload: qrPayload,
    }));
}

async function listPointCodes(backend) {
  const points = await listNewest(backend, 'paymentPoints');
  return points
    .toReversed()
    .map(({ name, address, staticQr }) => ({ title: name, detail: address, payload: staticQr }));
}

async function listCheckInCodes(backend) {
  const { context, store } = backend;
  const listCodesOfPoint = async ({ id, path, name, adminIds, acceptsPoster }) => {
    const user = await store.get(`users/${adminIds[0]}`);
    const { codes } = await getLiveCodes({ ...context, user }, { pointId: id });
    const poster = await store.get(`${path}/codes/poster`);
    return [
      { title: name, detail: 'Rotating code on a screen', payload: codes[0].qrPayload },
      ...(acceptsPoster ? [{ title: `${name} (poster)`, payload: poster.qrPayload }] : []),
    ];
  };
  const points = await listNewest(backend, 'identificationPoints');
  const activePoints = points.filter(({ status }) => status === 'active');
  return (await Promise.all(activePoints.map(listCodesOfPoint))).flat();
}

/** Lists one code per document of `collection`, under its owner's name. */
async function listOwnedCodes(backend, collection, describeCode) {
  const documents = (await listNewest(backend, collection)).filter(({ ownerId }) => ownerId);
  const owners = await backend.store.getAll(documents.map(({ ownerId }) => `users/${ownerId}`));
  return documents.map((document, index) => ({
    title: owners[index].fullName,
    ...describeCode(document),
  }));
}

function listOutsideCodes() {
  return Object.entries(OUTSIDE_CODES).map(([key, payload]) => {
    const { merchantName, scheme, amount, currency } = parseQrPayload(payload);
    return {
      title: TITLE_BY_OUTSIDE_CODE[key] ?? merchantName,
      detail: `${scheme.toUpperCase()} · ${amount ?? 'any amount of'} ${currency}`,
      payload,
    };
  });
}

/** Returns every code that can be scanned now, by group. */
export async function listCodes(backend) {
  return {
    Orders: await listOrderCodes(backend),
    'Payment points': await listPointCodes(backend),
    'Check-in points': await listCheckInCodes(backend),
    Wallets: await listOwnedCodes(backend, 'wallets', ({ id, kind }) => ({
      detail: `${kind} wallet`,
      payload: createVirtualAccountCode(backend.context, id),
    })),
    'Printed on cards': await listOwnedCodes(backend, 'cards', ({ last4, printedQr }) => ({
      detail: `•••• ${last4}`,
      payload: printedQr,
    })),
    'Other banks and countries': listOutsideCodes(),
    Unsupported: UNSUPPORTED_CODES,
  };
}
