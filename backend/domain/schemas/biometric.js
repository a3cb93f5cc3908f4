import { z } from 'zod';
import {
  CONSENT_VERSION,
  ENROLLMENT_CAPTURE_COUNTS,
  MAX_ENROLLMENT_CAPTURE_COUNT,
  MODALITIES,
} from '../biometrics.js';
import { cardChallengeSchema, cardIdSchema, cardWriteReceiptSchema } from './card.js';
import { fullNameSchema, idSchema } from './common.js';

export const CONSENT_GIVERS = ['member', 'guardian'];

const modalitySchema = z.enum(MODALITIES);

/** A JPEG or a PNG, in base64. */
const imageSchema = z.base64('imageUnreadable');

/** The part of a proof that both biometric methods share. */
export const captureSchema = z.object({ modality: modalitySchema, image: imageSchema });

export const captureSeriesSchema = z.object({
  modality: modalitySchema,
  images: z.array(imageSchema).min(1).max(MAX_ENROLLMENT_CAPTURE_COUNT),
});

/** Who consented for a member who has no account. */
export const consentGiverSchema = z.object({
  role: z.enum(CONSENT_GIVERS, 'required'),
  fullName: fullNameSchema,
});

/** Names a template: the one on the card `cardId`, or without it the caller's on the server. */
export const templateReferenceSchema = z.object({
  modality: modalitySchema,
  cardId: cardIdSchema.nullish(),
});

export const enrollBiometricSchema = captureSeriesSchema
  .extend({
    ...templateReferenceSchema.shape,
    consent: z.object({ version: z.literal(CONSENT_VERSION), giver: consentGiverSchema.nullish() }),
  })
  .refine(({ modality, images }) => images.length === ENROLLMENT_CAPTURE_COUNTS[modality], {
    path: ['images'],
    error: 'must have the length in ENROLLMENT_CAPTURE_COUNTS',
  });

export const startTemplateWriteSchema = cardChallengeSchema.extend({
  templateRef: idSchema,
  record: z.hex(),
});

export const finishTemplateWriteSchema = cardWriteReceiptSchema.extend({ templateRef: idSchema });

export const startTemplateErasureSchema = cardChallengeSchema.extend({ cardId: cardIdSchema });
