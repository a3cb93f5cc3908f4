import { captureSchema } from '@tich/domain/schemas/biometric';
import { z } from 'zod';
import { matchCapture, requireTemplate } from '../biometric/matchService.js';
import { inspectTap } from '../card/tapService.js';
import { cardTapVerifier } from './cardTapVerifier.js';

/** A tap, and a match before it is consumed: one tap serves every capture of its 30 seconds. */
export const cardBiometricVerifier = {
  ...cardTapVerifier,
  schema: cardTapVerifier.schema.extend({
    ...captureSchema.shape,
    method: z.literal('cardBiometric'),
  }),
  failureCodes: [...cardTapVerifier.failureCodes, 'biometricMismatch', 'captureReused'],

  async prepare(context, request) {
    const { tap, modality } = request.authProof;
    const { card } = await inspectTap(context, context.store, tap, request.scope);
    await matchCapture(context, request, {
      template: await requireTemplate(context.store, [card.id, card.ownerId], modality),
      card,
      cardRecord: Buffer.from(tap.files[modality] ?? '', 'hex'),
      lockSubjectId: card.id,
    });
  },
};
