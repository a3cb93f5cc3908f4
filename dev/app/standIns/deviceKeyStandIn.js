import { createDeviceKeyAdapter } from '../../../src/adapters/deviceKeyAdapter.js';
import { getStandIn } from './standInState.js';

const RESULT_BY_MODE = {
  pass: { success: true },
  fail: { success: false, error: 'authentication_failed' },
  cancel: { success: false, error: 'user_cancel' },
  unavailable: { success: false, error: 'not_enrolled' },
};

const getPromptMode = () => getStandIn('biometricPrompt', 'pass');

const localAuthentication = {
  isEnrolledAsync: async () => getPromptMode() !== 'unavailable',
  authenticateAsync: async () => RESULT_BY_MODE[getPromptMode()],
};

const secureStore = {
  canUseBiometricAuthentication: () => false,
  getItemAsync: async (name) => localStorage.getItem(name),
  setItemAsync: async (name, value) => localStorage.setItem(name, value),
  deleteItemAsync: async (name) => localStorage.removeItem(name),
};

/** The production adapter, over stand-ins for the two Expo modules that a browser lacks. */
export function createDeviceKeyStandIn() {
  return createDeviceKeyAdapter({ secureStore, localAuthentication });
}
