import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { useIdentificationPoint } from '../../hooks/useIdentificationPoints.js';
import { useSession } from '../../hooks/useSession.js';

function NoAccessScreen({ message }) {
  const { t } = useTranslation('identification');
  const navigation = useNavigation();
  return (
    <Screen title={t('points.title')}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t('access.title')}
        message={message}
        action={{
          label: t('access.goHome'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </Screen>
  );
}

/**
 * Wraps an administrator's screen, and passes it the `point` that `route.params.pointId` names.
 * Once the role or the point is taken away, what was cached for it is no longer shown.
 */
export function withAdminAccess(AdminScreen) {
  return function AdminAccessGuard(screenProps) {
    const { t } = useTranslation('identification');
    const { user, roles } = useSession();
    const pointId = screenProps.route.params?.pointId;
    const query = useIdentificationPoint(pointId);

    if (!roles.includes('pointAdmin')) return <NoAccessScreen message={t('access.noRole')} />;
    if (!pointId) return <AdminScreen {...screenProps} />;
    const isRemoved =
      query.error?.code === 'permissionDenied' || query.data?.adminIds.includes(user.id) === false;
    if (isRemoved) return <NoAccessScreen message={t('access.removed')} />;
    return (
      <QueryScreen title={t('points.title')} query={query}>
        {(point) => <AdminScreen {...screenProps} point={point} />}
      </QueryScreen>
    );
  };
}
