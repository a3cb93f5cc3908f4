import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createInstance } from 'i18next';
import { buildAttendanceGrid, buildStatementRows } from '../../src/utils/checkInReports.js';
import { getStayText } from '../../src/utils/checkInText.js';

const translationUrl = new URL('../../src/i18n/en/identification.json', import.meta.url);
const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: JSON.parse(readFileSync(translationUrl, 'utf8')) } },
});

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}+07:00`);

function createCheckIn(dayAndTime, fields) {
  const createdAt = parseTime(dayAndTime);
  return { purpose: 'attendance', result: 'admitted', authMethod: 'pin', createdAt, ...fields };
}

function createMember(id, fields) {
  const createdAt = parseTime('01T08:00');
  return { id, fullName: id, createdAt, validThroughDay: '9999-12-31', ...fields };
}

test('the statement shows words and times in Vietnam', () => {
  const checkIns = [
    createCheckIn('04T00:10', { fullName: 'Lê An', authMethod: null, markedByName: 'Hà' }),
    createCheckIn('04T07:00', { result: 'refused', reason: 'cardUnknown', authMethod: 'cardTap' }),
    createCheckIn('04T09:00', { purpose: 'parking', direction: 'out', durationMs: 5_400_000 }),
  ];
  assert.deepEqual(buildStatementRows(checkIns, t).map(String), [
    'Date,Time,Member code,Full name,Result,Reason,Service level,Queue number,Minutes inside,Method',
    '2027-01-04,00:10:00,,Lê An,Present,,,,,Marked by Hà',
    '2027-01-04,07:00:00,,Unknown card,Refused,Card not recognised,,,,Card',
    '2027-01-04,09:00:00,,Deleted account,Out,,,,90,PIN',
  ]);
});

test('the grid marks absences only on session days within a membership', () => {
  const members = [
    createMember('An', { memberCode: 'HS001' }),
    createMember('Joined', { createdAt: parseTime('06T06:00') }),
    createMember('Left', { validThroughDay: '2027-01-04' }),
  ];
  const checkIns = [
    createCheckIn('04T06:00', { memberId: 'An', result: 'excused' }),
    createCheckIn('04T07:00', { memberId: 'An' }),
    createCheckIn('05T07:00', { userId: 'stranger', fullName: 'Stranger', result: 'refused' }),
    createCheckIn('06T07:00', { memberId: 'An', result: 'excused' }),
    createCheckIn('06T07:05', { userId: 'guest', fullName: 'Guest' }),
  ];
  const range = { fromDay: '2027-01-04', toDay: '2027-01-06' };
  assert.deepEqual(buildAttendanceGrid({ members, checkIns, range }, t).map(String), [
    'Member code,Full name,2027-01-04,2027-01-05,2027-01-06,Present,Excused,Absent',
    'HS001,An,Present,,Excused,1,1,0',
    ',Joined,,,Absent,0,0,1',
    ',Left,Absent,,,0,0,1',
    ',Guest,,,Present,1,0,0',
  ]);
});

test('the grid has one row for a visitor who became a member', () => {
  const members = [createMember('An', { createdAt: parseTime('05T06:00') })];
  const checkIns = [
    createCheckIn('04T07:00', { userId: 'user', fullName: 'Visitor' }),
    createCheckIn('05T07:00', { userId: 'user', memberId: 'An' }),
  ];
  const range = { fromDay: '2027-01-04', toDay: '2027-01-05' };
  const [, ...rows] = buildAttendanceGrid({ members, checkIns, range }, t);
  assert.deepEqual(rows.map(String), [',An,Present,Present,2,0,0']);
});

test('a stay is given in its two largest units', () => {
  assert.deepEqual(
    [-500, 60_000, 3_660_000, 90_000_000].map((durationMs) => getStayText(durationMs, t)),
    ['under 1 min', '1 min', '1 h 1 min', '1 d 1 h'],
  );
});
