import { MODALITIES } from '@tich/domain/biometrics';
import { AppError } from '@tich/domain/errors';
import { templateSecretsQuery } from '@tich/domain/queries/biometric';

// `templateSecrets/{templateRef}` holds the wrapped key of one version of a template, and a server
// template's ciphertext. A card's secret `isPending` until the phone reports the card's commit.

/** Per card and modality. */
export const MAX_PENDING_SECRET_COUNT = 4;

export function getSecretPath(templateRef) {
  return `templateSecrets/${templateRef}`;
}

/** Returns the secrets of `subjectId`, of one `modality` if it is given. */
export function listSecrets(reader, { subjectId, modality }) {
  const limit = MODALITIES.length * (MAX_PENDING_SECRET_COUNT + 1);
  return reader.query(templateSecretsQuery, { subjectId, modality }, { limit });
}

export async function requireSecret(reader, templateRef) {
  const secret = await reader.get(getSecretPath(templateRef));
  if (!secret) {
    throw new AppError('enrollmentExpired', `templateRef ${templateRef} was replaced or removed`);
  }
  return secret;
}
