import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

const CANCELLATION_ERRORS = ['user_cancel', 'user_fallback', 'system_cancel', 'app_cancel'];
const UNAVAILABILITY_ERRORS = ['not_enrolled', 'not_available', 'passcode_not_set'];
// Leaving the app ends the prompt too. Android calls that code 5, and translates its description.
const KEYSTORE_CANCELLATION_PATTERN =
  /cancel|\(code: 5\)|timeout|not in the foreground|interaction is not allowed/i;

/** `secret` holds the key, and `protection` says who shows its prompt: the `keystore` or the `app`. */
function getItemNames(publicKey) {
  const prefix = `deviceKey.${publicKey.slice(-32)}`;
  return { secret: `${prefix}.secret`, protection: `${prefix}.protection` };
}

function classifyPromptError(error) {
  if (CANCELLATION_ERRORS.includes(error)) return 'cancelled';
  return UNAVAILABILITY_ERRORS.includes(error) ? 'unavailable' : 'failed';
}

// expo-secure-store tells these cases apart only in its message, on both platforms.
function classifyKeystoreError({ message }) {
  if (KEYSTORE_CANCELLATION_PATTERN.test(message)) return 'cancelled';
  return /authentication failed|lockout/i.test(message) ? 'failed' : 'unavailable';
}

/** Keeps the P-256 key of `phoneBiometric` proofs, given expo-secure-store and expo-local-authentication. */
export function createDeviceKeyAdapter({ secureStore, localAuthentication }) {
  const plainOptions = { keychainAccessible: secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  // Authenticated items cannot share a keychain service with the others.
  const keystoreOptions = {
    ...plainOptions,
    keychainService: 'deviceKey',
    requireAuthentication: true,
  };

  async function unlockWithKeystore(itemName, { promptMessage }) {
    try {
      const options = { ...keystoreOptions, authenticationPrompt: promptMessage };
      return { secretKey: await secureStore.getItemAsync(itemName, options) };
    } catch (error) {
      return { status: classifyKeystoreError(error) };
    }
  }

  async function unlockWithPrompt(itemName, promptOptions) {
    const { success, error } = await localAuthentication.authenticateAsync({
      ...promptOptions,
      disableDeviceFallback: true,
    });
    if (!success) return { status: classifyPromptError(error) };
    return { secretKey: await secureStore.getItemAsync(itemName, plainOptions) };
  }

  return {
    isAvailable: () => localAuthentication.isEnrolledAsync(),

    /** Builds the curve's tables, which would otherwise delay the first payment's signature. */
    warmUp() {
      p256.Point.BASE.multiply(2n);
    },

    generateKey: () =>
      bytesToHex(p256.utils.randomSecretKey(getRandomValues(new Uint8Array(p256.lengths.seed)))),

    /** Resolves to the public key, or to null if the user cancels the prompt that Android shows. */
    async saveKey(secretKey, promptMessage) {
      const publicKey = bytesToHex(p256.getPublicKey(hexToBytes(secretKey), false));
      const names = getItemNames(publicKey);
      const isStrong = secureStore.canUseBiometricAuthentication();
      const options = isStrong
        ? { ...keystoreOptions, authenticationPrompt: promptMessage }
        : plainOptions;
      try {
        await secureStore.setItemAsync(names.secret, secretKey, options);
      } catch (error) {
        if (classifyKeystoreError(error) === 'cancelled') return null;
        throw error;
      }
      await secureStore.setItemAsync(names.protection, isStrong ? 'keystore' : 'app', plainOptions);
      return publicKey;
    },

    /**
     * Shows one prompt and resolves to `{ status, signature }`. `status` is `signed`, `cancelled`,
     * `failed`, or `unavailable`, as when a newly enrolled finger has invalidated the key.
     */
    async signMessage({ publicKey, message, ...promptOptions }) {
      const names = getItemNames(publicKey);
      const protection = await secureStore.getItemAsync(names.protection, plainOptions);
      if (!protection) return { status: 'unavailable' };
      const unlockKey = protection === 'keystore' ? unlockWithKeystore : unlockWithPrompt;
      const { secretKey, status = 'unavailable' } = await unlockKey(names.secret, promptOptions);
      if (!secretKey) return { status };
      return { status: 'signed', signature: bytesToHex(p256.sign(message, hexToBytes(secretKey))) };
    },

    async deleteKey(publicKey) {
      const names = getItemNames(publicKey);
      await secureStore.deleteItemAsync(names.secret, keystoreOptions);
      await secureStore.deleteItemAsync(names.secret, plainOptions);
      await secureStore.deleteItemAsync(names.protection, plainOptions);
    },
  };
}
