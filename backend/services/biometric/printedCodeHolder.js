import { createReaderScope } from '@tich/domain/card/tapScopes';
import { AppError } from '@tich/domain/errors';
import { findCardByPrintedCode, requireCardStatus } from '../card/cardDirectory.js';
import { runWithRefusalLog } from '../card/readerRefusals.js';
import { getAdministeredPoint } from '../identification/pointAccess.js';
import { listSubjectTemplates } from './templateDirectory.js';

/** Returns the identity that a card's printed code names, for an administrator of `pointId`. */
export async function identifyByPrintedCode(context, access, { pointId, payload }) {
  await getAdministeredPoint(context, access, pointId);
  const card = await findCardByPrintedCode(access, payload);
  await runWithRefusalLog(context, access, { scope: createReaderScope(pointId), card }, () =>
    requireCardStatus(card, 'active'),
  );
  return { userId: card.ownerId, card };
}

/** Tells a point's reader what it can capture from the holder of a printed code. */
export async function listPrintedCodeModalities(context, input) {
  const { userId } = await identifyByPrintedCode(context, context.store, input);
  const templates = await listSubjectTemplates(context.store, userId);
  if (templates.length === 0) {
    throw new AppError('cardTouchRequired', "a printed code requires the holder's server template");
  }
  return templates.map(({ modality }) => modality);
}
