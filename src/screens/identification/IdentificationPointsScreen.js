import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { useAdministeredPoints } from '../../hooks/useIdentificationPoints.js';
import { joinDetails } from '../../utils/checkInText.js';
import { PURPOSE_ICONS } from './checkInAppearance.js';

export function IdentificationPointsScreen({ navigation }) {
  const { t } = useTranslation('identification');
  const query = useAdministeredPoints();
  const createAction = {
    label: t('points.create'),
    icon: 'plus',
    onPress: () => navigation.navigate('IdentificationPointForm'),
  };
  return (
    <Screen
      title={t('points.title')}
      isScrollable={false}
      footer={query.data?.length > 0 && <Button {...createAction} />}
    >
      <PagedList
        query={query}
        getSectionTitle={({ status }) => (status === 'archived' ? t('points.archived') : null)}
        renderItem={(point) => (
          <ListRow
            icon={PURPOSE_ICONS[point.purpose]}
            tone={point.status === 'active' ? 'accent' : 'neutral'}
            title={point.name}
            subtitle={joinDetails(
              t(`purposes.${point.purpose}`),
              t(point.isMembersOnly ? 'points.membersOnly' : 'points.openToAll'),
            )}
            onPress={() => navigation.navigate('IdentificationPoint', { pointId: point.id })}
          />
        )}
        empty={
          <EmptyState
            icon="badge-account-horizontal-outline"
            title={t('points.emptyTitle')}
            message={t('points.emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
