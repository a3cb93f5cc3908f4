import { createReaderScope } from '@tich/domain/card/tapScopes';
import { createCardClient } from '../../dev/client/createCardClient.js';
import { createIdentificationClient } from '../../dev/client/createIdentificationClient.js';
import { startTestBackend } from './startTestBackend.js';

/** Returns the card and identification clients of `backend`, and the steps that use both. */
export function createCardFactories(backend) {
  const cards = createCardClient(backend);

  /** Adds a member without an account to `point`, and assigns a new card to them. */
  async function createPupil(point, { fullName = 'Lê Minh Khôi', ...fields } = {}) {
    const member = await point.addMember({ fullName }, fields);
    const reference = { pointId: point.id, memberId: member.id };
    return { fullName, reference, ...(await cards.assignCard(point.admin, reference)) };
  }

  const sendReaderTap = (point, tap, options) =>
    point.admin.sendRequest(
      'checkIn',
      { pointId: point.id },
      { ...options, authProof: { method: 'cardTap', tap } },
    );

  const readReaderTap = async (point, card) =>
    (await cards.readTap(point.admin, card, createReaderScope(point.id))).tap;

  return {
    ...createIdentificationClient(backend),
    ...cards,
    createPupil,
    readReaderTap,
    sendReaderTap,
    checkInAtReader: async (point, card) => sendReaderTap(point, await readReaderTap(point, card)),
    getCardDocument: (card) => backend.context.store.get(`cards/${card.uid}`),
  };
}

export async function startCardBackend(options) {
  const backend = await startTestBackend(options);
  return { ...backend, ...createCardFactories(backend) };
}
