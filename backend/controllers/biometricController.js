import { MAX_ENROLLMENT_CAPTURE_COUNT } from '@tich/domain/biometrics';
import {
  captureSeriesSchema,
  enrollBiometricSchema,
  finishTemplateWriteSchema,
  startTemplateErasureSchema,
  startTemplateWriteSchema,
  templateReferenceSchema,
} from '@tich/domain/schemas/biometric';
import { cardCodeSchema, cardReferenceSchema } from '@tich/domain/schemas/card';
import { pointReferenceSchema } from '@tich/domain/schemas/point';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { defineCallable } from '../middleware/endpoint.js';
import { checkBiometricCaptures } from '../services/biometric/captureSeries.js';
import { BIOMETRIC_ENDPOINT } from '../services/biometric/endpointSettings.js';
import { enrollmentSteps } from '../services/biometric/enrollmentService.js';
import { listPrintedCodeModalities } from '../services/biometric/printedCodeHolder.js';
import { listCardTemplates, removeBiometric } from '../services/biometric/templateService.js';
import {
  finishTemplateWrite,
  startTemplateErasure,
  startTemplateWrite,
} from '../services/biometric/templateWriteService.js';

const enrollmentSettings = {
  options: BIOMETRIC_ENDPOINT.options,
  maxInputSize: BIOMETRIC_ENDPOINT.maxInputSize * MAX_ENROLLMENT_CAPTURE_COUNT,
  rateLimit: 'biometricEnrollment',
};

export const biometricController = {
  checkBiometricCaptures: defineCallable({
    ...enrollmentSettings,
    schema: captureSeriesSchema,
    handle: checkBiometricCaptures,
  }),
  enrollBiometric: defineRequest({
    ...enrollmentSettings,
    schema: enrollBiometricSchema,
    ...enrollmentSteps,
  }),
  startTemplateWrite: defineCallable({
    schema: startTemplateWriteSchema,
    rateLimit: 'cardChallenge',
    handle: startTemplateWrite,
  }),
  finishTemplateWrite: defineCallable({
    schema: finishTemplateWriteSchema,
    handle: finishTemplateWrite,
  }),

  removeBiometric: defineCallable({ schema: templateReferenceSchema, handle: removeBiometric }),
  startTemplateErasure: defineCallable({
    schema: startTemplateErasureSchema,
    rateLimit: 'cardChallenge',
    handle: startTemplateErasure,
  }),

  listCardTemplates: defineCallable({ schema: cardReferenceSchema, handle: listCardTemplates }),
  listPrintedCodeModalities: defineCallable({
    role: 'pointAdmin',
    schema: pointReferenceSchema.extend(cardCodeSchema.shape),
    rateLimit: 'cardChallenge',
    handle: listPrintedCodeModalities,
  }),
};
