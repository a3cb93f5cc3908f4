import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../../dev/stack/stack.js';
import { EXPO_ENVIRONMENT } from '../../dev/stack/webApp.js';

/** Runs the Expo CLI on the production entry. */
export function runExpo(args) {
  return execa('expo', args, { cwd: ROOT_DIRECTORY, preferLocal: true, env: EXPO_ENVIRONMENT });
}
