import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useServerModalities } from '../../hooks/useBiometricTemplates.js';
import { MODALITY_ICONS } from './templateAppearance.js';
import { useBiometricProof } from './useBiometricProof.js';

/** Offers a user who has a server template to check in with it. Calls `onConfirm(createProof)`. */
export function ServerMatchButton({ isDisabled, onConfirm }) {
  const { t } = useTranslation('biometric');
  const { createServerProof, prompt } = useBiometricProof();
  const modalities = useServerModalities();
  if (modalities.length === 0) return null;

  return (
    <>
      <Button
        variant="text"
        icon={MODALITY_ICONS[modalities[0]]}
        label={t('prompt.useCamera')}
        isDisabled={isDisabled}
        onPress={() => onConfirm(createServerProof({ modalities }))}
      />
      {prompt}
    </>
  );
}
