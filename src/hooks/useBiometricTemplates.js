import { MAX_TEMPLATE_COUNT, userTemplatesQuery } from '@tich/domain/queries/biometric';
import { useCallableQuery } from './useCallableQuery.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

/** The user's templates, on the server and on their cards. */
export function useBiometricTemplates() {
  const { user } = useSession();
  const options = { limit: MAX_TEMPLATE_COUNT, persist: true };
  return useLiveQuery(userTemplatesQuery, { userId: user.id }, options);
}

/** The user's modalities on the server and, if `cardId` is given, on that card. */
export function useEnrolledModalities(cardId) {
  const { data: templates = [] } = useBiometricTemplates();
  const usableTemplates = templates.filter((template) => [null, cardId].includes(template.cardId));
  return [...new Set(usableTemplates.map(({ modality }) => modality))];
}

/** The templates on a member's identity-only card, for its administrator. */
export function useMemberTemplates(cardId) {
  return useCallableQuery('listCardTemplates', { cardId });
}
