import { DEFAULT_IDENTIFICATION_POINT } from '../../../dev/client/createIdentificationClient.js';
import { createRosterCsv } from '../../support/createRosterCsv.js';
import { ALLOWED, OWN_DATA, PHONE_PROOFS, allowOwner, allowOwnerWithRole } from './expectations.js';

const POINT_FIELDS = {
  ...DEFAULT_IDENTIFICATION_POINT,
  purpose: 'parking',
  serviceLevels: ['Xe máy'],
  capacity: 50,
  isListed: true,
  acceptsPoster: true,
  requiresMatch: false,
};
const ROSTER_FIELDS = { fullName: 'Đinh Bảo Ngọc', phone: '0912 000 333', memberCode: 'HS042' };
const MEMBER_FIELDS = { ...ROSTER_FIELDS, serviceLevels: ['Xe máy'], endDay: '2027-06-30' };
const CHECK_IN_ROW = {
  name: 'checkIn',
  proofs: [...PHONE_PROOFS, 'cardTap', 'cardBiometric', 'serverBiometric'],
};

/** A function that only the classroom's administrators call. `getFields` adds to its `pointId`. */
function createAdminRow(name, { getFields, ...row } = {}) {
  const input = (resources) => ({ pointId: resources.classroom.id, ...getFields?.(resources) });
  return { name, input, expected: allowOwnerWithRole(), ...row };
}

export const identificationRows = [
  {
    name: 'requestAdminRole',
    input: () => ({ organization: 'Trường THPT Việt Đức' }),
    expected: allowOwner(OWN_DATA, { owner: 'alreadyPointAdmin', pointAdmin: 'alreadyPointAdmin' }),
  },
  {
    name: 'createIdentificationPoint',
    input: () => POINT_FIELDS,
    rateLimits: ['pointCreation'],
    expected: allowOwnerWithRole({ pointAdmin: OWN_DATA }),
  },
  createAdminRow('updateIdentificationPoint', { getFields: () => POINT_FIELDS }),
  createAdminRow('setIdentificationPointStatus', { getFields: () => ({ status: 'archived' }) }),
  createAdminRow('listPointAdmins', { boundedBy: 'adminInvitation, which added each of them' }),
  createAdminRow('addPointAdmin', {
    getFields: ({ customer }) => ({ phone: customer.phone }),
    rateLimits: ['adminInvitation'],
  }),
  createAdminRow('removePointAdmin', { getFields: ({ colleague }) => ({ userId: colleague.uid }) }),
  createAdminRow('getLiveCodes'),
  createAdminRow('replacePosterCode'),

  createAdminRow('addMember', { getFields: () => MEMBER_FIELDS }),
  createAdminRow('updateMember', {
    getFields: ({ pupil }) => ({ ...pupil.reference, ...MEMBER_FIELDS }),
  }),
  createAdminRow('removeMember', { getFields: ({ pupil }) => pupil.reference }),
  createAdminRow('previewRoster', {
    getFields: () => ({
      fileName: 'roster.csv',
      base64: Buffer.from(createRosterCsv(3)).toString('base64'),
      sheetName: null,
    }),
    rateLimits: ['rosterPreview'],
  }),
  createAdminRow('importMembers', {
    getFields: ({ pupil }) => ({
      members: [{ ...ROSTER_FIELDS, memberId: pupil.reference.memberId }],
    }),
    rateLimits: ['rosterBatch'],
  }),

  // Whoever sees a point's code may check in there.
  {
    name: 'resolveCheckIn',
    input: ({ liveCode }) => ({ payload: liveCode }),
    expected: allowOwner(ALLOWED),
  },
  {
    ...CHECK_IN_ROW,
    variant: "with the owner's ticket",
    input: ({ checkInParams }) => ({ ...checkInParams, serviceLevel: null }),
    expected: allowOwner('checkInCodeInvalid'),
  },
  createAdminRow('checkIn', {
    ...CHECK_IN_ROW,
    variant: 'by a tap at the reader',
    proof: ({ readerTap }) => ({ method: 'cardTap', tap: readerTap }),
    boundedBy: 'cardChallenge, since it consumes one',
    expected: allowOwner('tapExpired', { revokedRole: 'permissionDenied' }),
  }),
  createAdminRow('checkIn', {
    ...CHECK_IN_ROW,
    variant: 'by a printed code and a match at the reader',
    proof: ({ printedCodeProof }) => printedCodeProof,
    rateLimits: ['biometricMatch'],
  }),
  createAdminRow('checkIn', {
    ...CHECK_IN_ROW,
    variant: 'with neither a ticket nor a card',
    expected: allowOwner('methodNotAllowed', {
      owner: 'methodNotAllowed',
      revokedRole: 'methodNotAllowed',
    }),
  }),

  createAdminRow('markAttendance', {
    getFields: ({ pupil }) => ({ ...pupil.reference, result: 'excused' }),
  }),
  createAdminRow('recordExit', {
    getFields: ({ parkingLot, customer }) => ({ pointId: parkingLot.id, visitId: customer.uid }),
  }),
  createAdminRow('countCheckIns', {
    getFields: ({ pupil }) => ({
      ...pupil.reference,
      fromDay: '2027-01-01',
      toDay: '2027-01-31',
      result: 'admitted',
    }),
    rateLimits: ['report'],
  }),
  createAdminRow('getTodaySummary', { rateLimits: ['report'] }),
  createAdminRow('getTodayArrivals', { rateLimits: ['report'] }),
];
