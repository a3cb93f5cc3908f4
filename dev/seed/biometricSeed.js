import { createBiometricClient } from '../client/createBiometricClient.js';

/** Everyone enrols the panel's "Same person". */
export async function seedBiometric(backend, { accounts, cards }) {
  const { enroll } = createBiometricClient(backend);
  await enroll(accounts.payer, { modality: 'face', card: cards.linked });
  await enroll(accounts.friend, { modality: 'face' });
}
