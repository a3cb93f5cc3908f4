import { use } from 'react';
import { ToastContext } from '../context/ToastContext.js';

/** Returns `{ showToast(message, { tone, icon }), showError(error) }`. `tone` defaults to success. */
export function useToast() {
  return use(ToastContext);
}
