import { getCardByPrintedCode } from '../card/cardDirectory.js';
import { getAdministeredPoint } from '../identification/pointAccess.js';
import { listSubjectTemplates } from './templateDirectory.js';

/** Returns the identity that a card's printed code names, for an administrator of `pointId`. */
export async function identifyByPrintedCode(context, reader, { pointId, payload }) {
  await getAdministeredPoint(context, reader, pointId);
  const card = await getCardByPrintedCode(reader, payload);
  return { userId: card.ownerId, card };
}

/** Tells a point's reader what it can capture from the holder of a printed code. */
export async function listPrintedCodeModalities(context, input) {
  const { userId } = await identifyByPrintedCode(context, context.store, input);
  return (await listSubjectTemplates(context.store, userId)).map(({ modality }) => modality);
}
