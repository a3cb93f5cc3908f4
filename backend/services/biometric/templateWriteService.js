import { MODALITIES } from '@tich/domain/biometrics';
import { AppError } from '@tich/domain/errors';
import { startCardWrite, verifyCardWrite } from '../card/cardWriteService.js';
import { openCardTemplate } from './cardTemplateRecords.js';
import { listSubjectTemplates } from './templateDirectory.js';
import { requireSecret } from './templateSecrets.js';
import { activateSecret } from './templateService.js';
import { resolveSubject } from './templateSubject.js';

/** Returns the card `cardId` and its references in use, if it is the card on the phone. */
async function readTouchedCard(context, cardId, nfcUid) {
  const [{ card }, templates] = await Promise.all([
    resolveSubject(context, context.store, cardId),
    listSubjectTemplates(context.store, cardId),
  ]);
  if (card.nfcUid !== nfcUid) {
    throw new AppError('otherCardTouched', "nfcUid must be that of the template's card", {
      last4: card.last4,
    });
  }
  const entries = templates.map(({ modality, templateRef }) => [modality, templateRef]);
  return { card, templateRefs: Object.fromEntries(entries) };
}

/** Starts writing the `record` that `enrollBiometric` returned. */
export async function startTemplateWrite(
  context,
  { templateRef, nfcUid, cardChallenge, ...input },
) {
  const secret = await requireSecret(context.store, templateRef);
  const { card, templateRefs } = await readTouchedCard(context, secret.subjectId, nfcUid);
  const record = Buffer.from(input.record, 'hex');
  if (!openCardTemplate(context, secret, record)) {
    throw new AppError('templateUnreadable', `record must be sealed under ${templateRef}`);
  }
  return startCardWrite(context, {
    card,
    cardChallenge,
    records: { [secret.modality]: record },
    templateRefs: { ...templateRefs, [secret.modality]: templateRef },
    payload: { templateRef },
  });
}

/** Takes the card's receipt for a write, and puts the new template in use. A repeat does nothing. */
export function finishTemplateWrite(context, { templateRef, ...receipt }) {
  return context.store.runTransaction(async (transaction) => {
    const secret = await requireSecret(transaction, templateRef);
    const subject = await resolveSubject(context, transaction, secret.subjectId);
    if (!secret.isPending) return;
    const { payload } = await verifyCardWrite(context, transaction, receipt);
    if (payload?.templateRef !== templateRef) {
      throw new AppError('invalidInput', `writeId must name a write of ${templateRef}`);
    }
    await activateSecret(context, transaction, subject, secret);
  });
}

/** Starts overwriting with zeros each template file of a card that holds no template in use. */
export async function startTemplateErasure(context, { cardId, nfcUid, cardChallenge }) {
  const { card, templateRefs } = await readTouchedCard(context, cardId, nfcUid);
  const unusedModalities = MODALITIES.filter((modality) => !templateRefs[modality]);
  const records = Object.fromEntries(unusedModalities.map((modality) => [modality, null]));
  return startCardWrite(context, { card, cardChallenge, records, templateRefs });
}
