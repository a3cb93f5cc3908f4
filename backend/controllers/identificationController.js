import { OWN_PHONE_SCOPE, createReaderScope } from '@tich/domain/card/tapScopes';
import { MAX_ROSTER_BYTE_COUNT } from '@tich/domain/identification';
import {
  addMemberSchema,
  addPointAdminSchema,
  adminRequestSchema,
  checkInParamsSchema,
  countCheckInsSchema,
  identificationPointSchema,
  importMembersSchema,
  markAttendanceSchema,
  previewRosterSchema,
  recordExitSchema,
  removePointAdminSchema,
  resolveCheckInSchema,
  updateMemberSchema,
  updatePointSchema,
} from '@tich/domain/schemas/identification';
import {
  memberReferenceSchema,
  pointReferenceSchema,
  setPointStatusSchema,
} from '@tich/domain/schemas/point';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { WARM_OPTIONS, defineCallable } from '../middleware/endpoint.js';
import { BIOMETRIC_ENDPOINT } from '../services/biometric/endpointSettings.js';
import {
  countCheckIns,
  getTodayArrivals,
  getTodaySummary,
} from '../services/identification/checkInReportService.js';
import { checkInSteps, resolveCheckIn } from '../services/identification/checkInService.js';
import { addMember, removeMember, updateMember } from '../services/identification/memberService.js';
import {
  addPointAdmin,
  listPointAdmins,
  removePointAdmin,
} from '../services/identification/pointAdminService.js';
import { getLiveCodes, replacePosterCode } from '../services/identification/pointCodeService.js';
import {
  createIdentificationPoint,
  setIdentificationPointStatus,
  updateIdentificationPoint,
} from '../services/identification/pointService.js';
import { requestAdminRole } from '../services/identification/roleRequestService.js';
import { markAttendance, recordExit } from '../services/identification/rollCallService.js';
import { importMembers, previewRoster } from '../services/identification/rosterImportService.js';
import { VERIFIER_BY_METHOD } from '../services/proofs/verifiers.js';

function defineAdminCallable(schema, handle, settings) {
  return defineCallable({ role: 'pointAdmin', schema, handle, ...settings });
}

export const identificationController = {
  requestAdminRole: defineCallable({ schema: adminRequestSchema, handle: requestAdminRole }),

  createIdentificationPoint: defineAdminCallable(
    identificationPointSchema,
    createIdentificationPoint,
    { rateLimit: 'pointCreation' },
  ),
  updateIdentificationPoint: defineAdminCallable(updatePointSchema, updateIdentificationPoint),
  setIdentificationPointStatus: defineAdminCallable(
    setPointStatusSchema,
    setIdentificationPointStatus,
  ),
  listPointAdmins: defineAdminCallable(pointReferenceSchema, listPointAdmins),
  addPointAdmin: defineAdminCallable(addPointAdminSchema, addPointAdmin, {
    rateLimit: 'adminInvitation',
  }),
  removePointAdmin: defineAdminCallable(removePointAdminSchema, removePointAdmin),
  getLiveCodes: defineAdminCallable(pointReferenceSchema, getLiveCodes),
  replacePosterCode: defineAdminCallable(pointReferenceSchema, replacePosterCode),

  addMember: defineAdminCallable(addMemberSchema, addMember),
  updateMember: defineAdminCallable(updateMemberSchema, updateMember),
  removeMember: defineAdminCallable(memberReferenceSchema, removeMember),
  previewRoster: defineAdminCallable(previewRosterSchema, previewRoster, {
    rateLimit: 'rosterPreview',
    // Base64 takes four characters for three bytes.
    maxInputSize: MAX_ROSTER_BYTE_COUNT * 1.5,
    options: { memory: '1GiB', concurrency: 2, timeoutSeconds: 120 },
  }),
  importMembers: defineAdminCallable(importMembersSchema, importMembers, {
    rateLimit: 'rosterBatch',
    maxInputSize: 256 * 1024,
  }),

  resolveCheckIn: defineCallable({
    schema: resolveCheckInSchema,
    options: WARM_OPTIONS,
    handle: resolveCheckIn,
  }),
  checkIn: defineRequest({
    schema: checkInParamsSchema,
    authMethods: Object.keys(VERIFIER_BY_METHOD),
    getProofScope: ({ pointId, ticket }) => (ticket ? OWN_PHONE_SCOPE : createReaderScope(pointId)),
    ...BIOMETRIC_ENDPOINT,
    options: { ...BIOMETRIC_ENDPOINT.options, ...WARM_OPTIONS },
    ...checkInSteps,
  }),

  markAttendance: defineAdminCallable(markAttendanceSchema, markAttendance),
  recordExit: defineAdminCallable(recordExitSchema, recordExit),
  countCheckIns: defineAdminCallable(countCheckInsSchema, countCheckIns, { rateLimit: 'report' }),
  getTodaySummary: defineAdminCallable(pointReferenceSchema, getTodaySummary, {
    rateLimit: 'report',
  }),
  getTodayArrivals: defineAdminCallable(pointReferenceSchema, getTodayArrivals, {
    rateLimit: 'report',
  }),
};
