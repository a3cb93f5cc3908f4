import { z } from 'zod';
import {
  CHECK_IN_RESULTS,
  IMPORT_BATCH_SIZE,
  MAX_SERVICE_LEVEL_COUNT,
  MAX_SERVICE_LEVEL_LENGTH,
  POINT_PURPOSES,
} from '../identification.js';
import {
  createHexSchema,
  createRequiredTextSchema,
  createTextSchema,
  dayKeySchema,
  fullNameSchema,
  idSchema,
  pointFieldsSchema,
} from './common.js';
import { phoneSchema } from './phone.js';
import { memberReferenceSchema, pointReferenceSchema } from './point.js';

const MAX_CAPACITY = 100_000;

/** A field that may be left out or blank. Both parse to null. */
function createOptionalSchema(schema) {
  const isBlank = (value) => value === undefined || (typeof value === 'string' && !value.trim());
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable());
}

function hasNoDuplicates(values) {
  const presentValues = values.filter(Boolean);
  return new Set(presentValues).size === presentValues.length;
}

const serviceLevelsSchema = z
  .array(createTextSchema(MAX_SERVICE_LEVEL_LENGTH))
  .overwrite((levels) => levels.filter(Boolean))
  .max(MAX_SERVICE_LEVEL_COUNT, 'tooManyServiceLevels')
  .refine(hasNoDuplicates, 'duplicateServiceLevel')
  .default([]);

export const adminRequestSchema = z.object({ organization: createRequiredTextSchema(120) });

export const identificationPointSchema = pointFieldsSchema.extend({
  purpose: z.enum(POINT_PURPOSES, 'required'),
  serviceLevels: serviceLevelsSchema,
  isMembersOnly: z.boolean(),
  capacity: createOptionalSchema(
    z.int('invalidCapacity').min(1, 'invalidCapacity').max(MAX_CAPACITY, 'invalidCapacity'),
  ),
  isListed: z.boolean().nullish(),
  acceptsPoster: z.boolean().nullish(),
  requiresMatch: z.boolean().nullish(),
});

export const updatePointSchema = identificationPointSchema.extend({ pointId: idSchema });

export const colleagueSchema = z.object({ phone: phoneSchema });

export const addPointAdminSchema = colleagueSchema.extend({ pointId: idSchema });

export const removePointAdminSchema = pointReferenceSchema.extend({ userId: idSchema });

export const rosterMemberSchema = z.object({
  fullName: fullNameSchema,
  phone: createOptionalSchema(phoneSchema),
  memberCode: createOptionalSchema(createRequiredTextSchema(40)),
});

export const memberSchema = rosterMemberSchema.extend({
  serviceLevels: serviceLevelsSchema,
  endDay: createOptionalSchema(dayKeySchema),
});

export const addMemberSchema = memberSchema.extend(pointReferenceSchema.shape);

export const updateMemberSchema = memberSchema.extend(memberReferenceSchema.shape);

export const previewRosterSchema = pointReferenceSchema.extend({
  fileName: z.string().max(255),
  base64: z.string(),
  sheetName: z.string().max(255).nullish(),
});

export const importMembersSchema = pointReferenceSchema.extend({
  members: z
    .array(rosterMemberSchema.extend({ memberId: idSchema }))
    .min(1)
    .max(IMPORT_BATCH_SIZE)
    .refine(
      (members) =>
        hasNoDuplicates(members.map(({ memberId }) => memberId)) &&
        hasNoDuplicates(members.map(({ phone }) => phone)) &&
        hasNoDuplicates(members.map(({ memberCode }) => memberCode?.toUpperCase())),
      'memberId, phone and memberCode must each be unique',
    ),
});

export const resolveCheckInSchema = z.object({ payload: z.string() });

export const checkInParamsSchema = pointReferenceSchema.extend({
  // Absent in reader mode, where the caller administers the point and the proof names a card.
  ticket: z
    .object({ expiresAt: z.int(), memberId: idSchema.nullish(), signature: createHexSchema(32) })
    .nullish(),
  serviceLevel: createRequiredTextSchema(MAX_SERVICE_LEVEL_LENGTH).nullish(),
  direction: z.enum(['in', 'out']).nullish(),
});

export const markAttendanceSchema = memberReferenceSchema.extend({
  result: z.enum(['admitted', 'excused', 'absent']),
});

export const countCheckInsSchema = pointReferenceSchema.extend({
  fromDay: dayKeySchema,
  toDay: dayKeySchema,
  result: z.enum(CHECK_IN_RESULTS).nullish(),
  memberId: idSchema.nullish(),
});

export const recordExitSchema = pointReferenceSchema.extend({ visitId: idSchema });
