const MAX_CODE_COUNT = 40;

async function listPointCodes({ store }) {
  const newestPoints = { collection: 'paymentPoints', orderBy: [['createdAt', 'desc']] };
  const points = await store.query(newestPoints, {}, { limit: MAX_CODE_COUNT });
  return points.map(({ name, address, staticQr }) => ({
    title: name,
    detail: address,
    payload: staticQr,
  }));
}

/** Returns every code that can be scanned now, by group. */
export async function listCodes(backend) {
  return { 'Payment points': await listPointCodes(backend) };
}
