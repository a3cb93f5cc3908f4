import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useToast } from '../../hooks/useToast.js';

export function usePhoneWalletCreation() {
  const { showError } = useToast();
  const { mutate, isPending } = useCallableMutation('createWallet', { onError: showError });
  return { createPhoneWallet: () => mutate({ kind: 'phone' }), isCreating: isPending };
}
