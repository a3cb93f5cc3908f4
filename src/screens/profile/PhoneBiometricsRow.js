import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useDeviceKeyCreation, useHasPhoneBiometrics } from '../../hooks/useDeviceKey.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';

export function PhoneBiometricsRow() {
  const { t } = useTranslation('profile');
  const { deviceKey } = useAdapters();
  const { showError } = useToast();
  const { publicKey } = useSession();
  const isUnavailable = useHasPhoneBiometrics() === false;
  const createKey = useDeviceKeyCreation();
  const { sendRequest, isSubmitting } = useToastedRequest('setDeviceKey');
  const removal = useCallableMutation('removeDeviceKey', { onError: showError });

  async function enableBiometrics() {
    const newKey = await createKey();
    if (!newKey) return;
    const options = { requiresPin: true, summary: t('biometrics.summary') };
    if (!(await sendRequest({ publicKey: newKey }, options))) await deviceKey.deleteKey(newKey);
  }
  const disableBiometrics = () =>
    removal.mutate({}, { onSuccess: () => deviceKey.deleteKey(publicKey) });

  return (
    <SwitchRow
      icon="fingerprint"
      title={t('biometrics.title')}
      subtitle={isUnavailable ? t('biometrics.unavailable') : t('biometrics.subtitle')}
      value={Boolean(publicKey)}
      isDisabled={isSubmitting || removal.isPending || (isUnavailable && !publicKey)}
      onChange={publicKey ? disableBiometrics : enableBiometrics}
    />
  );
}
