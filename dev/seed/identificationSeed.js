import { normalizePhone } from '@tich/domain/phone';
import { MINUTE_MS, addDuration, getDayKey, getDayStart } from '@tich/domain/time';
import { createIdentificationClient } from '../client/createIdentificationClient.js';
import { CLASS_ROSTER_CSV, PUPILS } from '../samples/classRoster.js';
import { getPastTime } from './pastTime.js';

// prettier-ignore
const POINTS = {
  classroom: { purpose: 'attendance', name: 'Lớp 10A1', address: 'Trường Hồ Gươm, 14 Nhà Chung, Hoàn Kiếm', lat: 21.0281, lng: 105.85, isMembersOnly: true, isListed: true, serviceLevels: ['Học sinh'] },
  clinicDesk: { purpose: 'service', name: 'Quầy tiếp đón Tràng Thi', address: '31 Tràng Thi, Hoàn Kiếm', lat: 21.0269, lng: 105.8474, isMembersOnly: false, serviceLevels: ['Khám BHYT', 'Khám dịch vụ', 'Ưu tiên'] },
  carPark: { purpose: 'parking', name: 'Cổng bãi xe Hàng Tre', address: '20 Hàng Tre, Hoàn Kiếm', lat: 21.0322, lng: 105.8555, isMembersOnly: false, serviceLevels: ['Xe máy', 'Ô tô'], capacity: 40 },
  office: { purpose: 'entry', name: 'Văn phòng Sông Hồng', address: '18 Hàng Vôi, Hoàn Kiếm', lat: 21.0302, lng: 105.8564, isMembersOnly: true, requiresMatch: true },
};

const HISTORY_DAY_COUNT = 3;
// The minutes after the door opens at which the pupils with a phone arrive.
const ARRIVAL_MINUTES = [2, 11, 14, 17, 19, 21, 22, 23, 24, 27, 29, 38];

async function createPoints(identification, { admin, payer, friend }) {
  const points = {};
  for (const [key, fields] of Object.entries(POINTS)) {
    points[key] = await identification.createPoint({ admin, ...fields });
  }
  await points.classroom.importRoster(CLASS_ROSTER_CSV);
  await points.classroom.addMember(payer, { memberCode: 'HS019' });
  await points.office.addMember(payer, { memberCode: 'NV021' });
  await points.office.addMember(friend, { memberCode: 'NV034' });
  return points;
}

/** Returns a time that has passed, on today's date even just after midnight. */
function getEarlierToday(minuteCount) {
  const dayStart = getDayStart(getDayKey(Date.now()));
  return new Date(Math.max(dayStart, Date.now() - minuteCount * MINUTE_MS));
}

/** Checks in all but one of `pupils`, a different one each day. */
async function seedArrivals({ clock }, { classroom, pupils, dayCount, getArrivalTime }) {
  for (const [index, pupil] of pupils.entries()) {
    if (index === 3 * dayCount + 1) continue;
    await clock.runAt(getArrivalTime(ARRIVAL_MINUTES[index]), () => classroom.checkIn(pupil));
  }
}

async function seedClassHistory(backend, classroom, pupils) {
  const phonelessMembers = (await classroom.listMembers()).filter(({ phone }) => !phone);
  for (let dayCount = HISTORY_DAY_COUNT; dayCount > 0; dayCount--) {
    const getArrivalTime = (minutes) =>
      addDuration(getPastTime(dayCount, '06:30'), minutes * MINUTE_MS);
    await seedArrivals(backend, { classroom, pupils, dayCount, getArrivalTime });
    const markMember = ({ id }, index) =>
      classroom.call('markAttendance', {
        memberId: id,
        result: index === dayCount ? 'excused' : 'admitted',
      });
    await backend.clock.runAt(getArrivalTime(45), () =>
      Promise.all(phonelessMembers.map(markMember)),
    );
  }
  const getArrivalTime = (minutes) => getEarlierToday(45 - minutes);
  await seedArrivals(backend, { classroom, pupils, dayCount: 0, getArrivalTime });
}

async function seedVisits({ clock }, { clinicDesk, carPark, office, classroom }, accounts) {
  const { payer, friend, merchant, grocer, pharmacist, cashier } = accounts;
  const visits = [
    [getPastTime(2, '08:05'), clinicDesk, payer, 'Khám BHYT'],
    [getPastTime(1, '06:52'), classroom, payer],
    [getPastTime(1, '17:40'), carPark, payer, 'Xe máy'],
    [getPastTime(1, '20:15'), carPark, payer],
    [getEarlierToday(190), carPark, merchant, 'Xe máy'],
    [getEarlierToday(95), carPark, pharmacist, 'Ô tô'],
    [getEarlierToday(80), office, friend],
    [getEarlierToday(35), clinicDesk, grocer, 'Khám BHYT'],
    [getEarlierToday(20), classroom, cashier],
    [getEarlierToday(12), clinicDesk, cashier, 'Khám BHYT'],
  ];
  for (const [time, point, account, serviceLevel] of visits) {
    await clock.runAt(time, () => point.checkIn(account, { serviceLevel }));
  }
}

/** Opens one point of each purpose, with members and a few days of check-ins. */
export async function seedIdentification(backend, neighbourhood) {
  const identification = createIdentificationClient(backend);
  const accounts = { ...neighbourhood.accounts };
  const [identificationPoints, pupils] = await backend.clock.runAt(
    getPastTime(20, '15:00'),
    async () => {
      await accounts.admin.call('requestAdminRole', { organization: 'Trường THPT Hồ Gươm' });
      accounts.admin = await identification.grantAdminRole(accounts.admin);
      const points = await createPoints(identification, accounts);
      const registrations = PUPILS.filter(({ phone }) => phone).map(({ fullName, phone }) =>
        backend.registerAccount({ fullName, phone: normalizePhone(phone), language: 'vi' }),
      );
      return [points, await Promise.all(registrations)];
    },
  );
  await seedClassHistory(backend, identificationPoints.classroom, pupils);
  await seedVisits(backend, identificationPoints, accounts);
  return { accounts, identificationPoints };
}
