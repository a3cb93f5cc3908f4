import { AppError } from '@tich/domain/errors';
import { captureSchema } from '@tich/domain/schemas/biometric';
import { z } from 'zod';
import { matchCapture, requireTemplate } from '../biometric/matchService.js';
import { identifyByPrintedCode } from '../biometric/printedCodeHolder.js';

/** The person is the caller or, at a point's reader, the holder of the printed `cardCode`. */
function identifyPerson(context, reader, { authProof: { cardCode }, scope }) {
  if (!cardCode) return { userId: context.user.id };
  if (scope.purpose !== 'reader') {
    throw new AppError('methodNotAllowed', "cardCode is accepted only at a point's reader");
  }
  return identifyByPrintedCode(context, reader, { pointId: scope.targetId, payload: cardCode });
}

export const serverBiometricVerifier = {
  schema: captureSchema.extend({
    method: z.literal('serverBiometric'),
    cardCode: z.string().nullish(),
  }),
  failureCodes: ['biometricMismatch', 'captureReused'],

  async prepare(context, request) {
    const { userId, card } = await identifyPerson(context, context.store, request);
    const template = await requireTemplate(context.store, [userId], request.authProof.modality);
    await matchCapture(context, request, { template, card, lockSubjectId: userId });
  },

  verify: identifyPerson,
};
