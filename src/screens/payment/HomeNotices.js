import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useRequestRecovery } from '../../hooks/useRequestRecovery.js';
import { useSession } from '../../hooks/useSession.js';
import { PinResetWarning } from '../profile/PinResetWarning.js';

export function HomeNotices() {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const { user } = useSession();
  const { failureCount } = useRequestRecovery();
  return (
    <>
      <PinResetWarning />
      {failureCount > 0 && (
        <Banner tone="warning" icon="progress-clock" message={t('recovery.checking')} />
      )}
      {Boolean(user.deletionRequestedAt) && (
        <Banner
          tone="warning"
          message={t('home.deletionPending')}
          action={{ label: t('home.review'), onPress: () => navigation.navigate('DeleteAccount') }}
        />
      )}
    </>
  );
}
