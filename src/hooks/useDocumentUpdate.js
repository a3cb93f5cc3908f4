import { useMutation } from '@tanstack/react-query';
import { updateDocument } from '../services/firestoreService.js';

/** A mutation whose variables are the fields to change in the document at `path`. */
export function useDocumentUpdate(path, options) {
  return useMutation({ mutationFn: (fields) => updateDocument(path, fields), ...options });
}
