import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from './useAdapters.js';
import { useToast } from './useToast.js';

/** Whether the phone has an enrolled face or finger. It is undefined until known. */
export function useHasPhoneBiometrics() {
  const { deviceKey } = useAdapters();
  return useQuery({
    queryKey: ['hasPhoneBiometrics'],
    queryFn: () => deviceKey.isAvailable(),
    networkMode: 'always',
  }).data;
}

/** Returns a function that stores a new device key and resolves to its public key, or to null. */
export function useDeviceKeyCreation() {
  const { t } = useTranslation('account');
  const { deviceKey } = useAdapters();
  const { showError } = useToast();
  return () =>
    deviceKey.saveKey(deviceKey.generateKey(), t('request.biometricPrompt')).catch(() => {
      showError('phoneBiometricUnavailable');
      return null;
    });
}

/** As `useDeviceKeyCreation`, but a registration that is tried again keeps its first key. */
export function useRegistrationKey() {
  const createKey = useDeviceKeyCreation();
  const publicKeyRef = useRef(null);
  return async () => (publicKeyRef.current ??= await createKey());
}
