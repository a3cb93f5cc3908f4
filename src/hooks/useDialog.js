import { use } from 'react';
import { DialogContext } from '../context/DialogContext.js';

/**
 * Returns `{ confirm }`. `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`
 * resolves to whether the user agreed.
 */
export function useDialog() {
  return use(DialogContext);
}
