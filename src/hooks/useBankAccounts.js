import { MAX_BANK_ACCOUNT_COUNT, ownedBankAccountsQuery } from '@tich/domain/queries/banking';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

/** Watches the user's linked bank accounts, newest first. */
export function useBankAccounts() {
  const { user } = useSession();
  return useLiveQuery(
    ownedBankAccountsQuery,
    { ownerId: user.id },
    { limit: MAX_BANK_ACCOUNT_COUNT, persist: 'pinned' },
  );
}
