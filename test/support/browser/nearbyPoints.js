import { createIdentificationClient } from '../../../dev/client/createIdentificationClient.js';
import { PAYMENT_POINTS, USER_LOCATION } from '../../../dev/seed/neighbourhood.js';
import { PROVINCES } from '../../../src/constants/provinces.js';

// prettier-ignore
const IDENTIFICATION_POINTS = {
  classroom: { name: 'Lớp 12 Toán', purpose: 'attendance', isMembersOnly: true, lat: 21.033, lng: 105.8516 },
  library: { name: 'Thư viện Hàng Trống', purpose: 'entry', isMembersOnly: true, isListed: true, serviceLevels: ['Bạn đọc'], lat: 21.0312, lng: 105.8498 },
  reception: { name: 'Quầy tiếp đón Tràng Thi', purpose: 'service', isMembersOnly: false, serviceLevels: ['Thường', 'Ưu tiên'], lat: 21.0302, lng: 105.8552 },
  parking: { name: 'Bãi gửi xe Đồng Xuân', purpose: 'parking', isMembersOnly: false, serviceLevels: ['Xe máy', 'Ô tô'], lat: 21.0372, lng: 105.8478 },
};

/**
 * Creates a copy of the seeded neighbourhood around the centre of `provinceName`, away from the
 * points of other tests. Returns that `position`, the `merchant` and the points by key.
 */
export async function createNearbyPoints(backend, provinceName) {
  const { lat, lng } = PROVINCES.find(({ name }) => name === provinceName);
  const movePoint = ({ owner, ...point }) => ({
    ...point,
    lat: point.lat + lat - USER_LOCATION.lat,
    lng: point.lng + lng - USER_LOCATION.lng,
  });
  const merchant = await backend.createUser({ walletKind: 'business' });
  const { createAdmin, createPoint } = createIdentificationClient(backend);
  const admin = await createAdmin();

  const points = {};
  for (const [key, point] of Object.entries(PAYMENT_POINTS)) {
    points[key] = await merchant.call('createPaymentPoint', movePoint(point));
  }
  for (const [key, point] of Object.entries(IDENTIFICATION_POINTS)) {
    points[key] = await createPoint({ admin, ...movePoint(point) });
  }
  return { position: { lat, lng }, merchant, points };
}

export function getPointRows(page) {
  return page.getByRole('button').filter({ hasText: ' · ' });
}

export async function chooseOption(page, label, optionName) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}
