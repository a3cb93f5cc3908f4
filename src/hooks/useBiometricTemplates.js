import { MODALITIES } from '@tich/domain/biometrics';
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

export function useServerModalities() {
  const { data: templates = [] } = useBiometricTemplates();
  return MODALITIES.filter((name) =>
    templates.some(({ modality, location }) => modality === name && location === 'server'),
  );
}

/** The templates on a member's identity-only card, for its administrator. */
export function useMemberTemplates(cardId) {
  return useCallableQuery('listCardTemplates', { cardId });
}
