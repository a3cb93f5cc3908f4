import { useCallableMutation } from './useCallableMutation.js';
import { useDialog } from './useDialog.js';
import { useToast } from './useToast.js';

/**
 * A call of the Cloud Function `name` that asks first. `confirmAndMutate(dialog, input)` takes the
 * options of `useDialog`'s `confirm`, destructive by default. A failure shows as a toast.
 */
export function useConfirmedMutation(name, options) {
  const { confirm } = useDialog();
  const { showError } = useToast();
  const { mutate, isPending } = useCallableMutation(name, { onError: showError, ...options });

  async function confirmAndMutate(dialog, input) {
    if (await confirm({ isDestructive: true, ...dialog })) mutate(input);
  }

  return { confirmAndMutate, isPending };
}
