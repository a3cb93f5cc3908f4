import { MODALITIES } from '../biometrics.js';
import { MAX_CARDS_PER_USER } from '../card/limits.js';

/** Each modality, on the server and on each card that a user can link. */
export const MAX_TEMPLATE_COUNT = MODALITIES.length * (1 + MAX_CARDS_PER_USER);

export const userTemplatesQuery = {
  collection: 'biometricTemplates',
  where: { userId: ['userId', '=='] },
};

/** `subjectId` is the card that holds a template, or the user of a server template. */
export const templateSecretsQuery = {
  collection: 'templateSecrets',
  where: { subjectId: ['subjectId', '=='] },
  optionalWhere: { modality: ['modality', '=='] },
};

export const outdatedTemplateSecretsQuery = {
  collection: 'templateSecrets',
  where: { currentVersion: ['masterKeyVersion', '<'] },
  orderBy: [['masterKeyVersion', 'asc']],
};
