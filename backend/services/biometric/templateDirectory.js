import { MODALITIES } from '@tich/domain/biometrics';

// A subject has at most one template per modality. It is a card, for the templates on that card,
// or a user, for those on the server.

export function getTemplatePath(subjectId, modality) {
  return `biometricTemplates/${subjectId}_${modality}`;
}

export async function listSubjectTemplates(reader, ...subjectIds) {
  const paths = subjectIds
    .filter(Boolean)
    .flatMap((subjectId) => MODALITIES.map((modality) => getTemplatePath(subjectId, modality)));
  return (await reader.getAll(paths)).filter(Boolean);
}

/** Returns the templates that `card` holds, then those of its owner on the server. */
export function listReachableTemplates(reader, card) {
  return listSubjectTemplates(reader, card.id, card.ownerId);
}

/** Returns the `{ modality, location }` of each match that a tap of `card` can be followed by. */
export async function listTapTemplates(reader, card) {
  const templates = await listReachableTemplates(reader, card);
  return MODALITIES.flatMap((modality) => {
    const template = templates.find((candidate) => candidate.modality === modality);
    return template ? { modality, location: template.location } : [];
  });
}

export function summarizeLocations(locations) {
  return ['card', 'server'].find((location) => locations.includes(location)) ?? 'none';
}

/** Returns the value of `card.biometricStore`. */
export async function getBiometricStore(reader, card) {
  const templates = await listReachableTemplates(reader, card);
  return summarizeLocations(templates.map(({ location }) => location));
}
