import { useMutation } from '@tanstack/react-query';
import { callFunction } from '../services/functionsService.js';

/** A mutation whose variables are the input of the Cloud Function `name`. */
export function useCallableMutation(name, options) {
  return useMutation({ mutationFn: (input) => callFunction(name, input), ...options });
}
