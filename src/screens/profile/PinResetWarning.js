import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';

/** Tells every registered phone of a requested PIN reset, and lets it cancel. */
export function PinResetWarning() {
  const { t } = useTranslation('profile');
  const { showToast, showError } = useToast();
  const { pinReset } = useSession().user;
  const { mutate } = useCallableMutation('cancelPinReset', {
    onSuccess: () => showToast(t('pinReset.cancelled')),
    onError: showError,
  });
  if (!pinReset) return null;
  return (
    <Banner
      tone="error"
      icon="shield-alert-outline"
      message={t('pinReset.warning', pinReset)}
      action={{ label: t('pinReset.cancel'), onPress: () => mutate() }}
    />
  );
}
