import { getDistanceMeters } from '@tich/domain/nearby/geohashCells';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChipRow } from '../../components/ChipRow.js';
import { IconBadge } from '../../components/IconBadge.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { StatusPill } from '../../components/StatusPill.js';
import { spacing } from '../../constants/theme.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useListedPoint } from '../../hooks/useNearbyPoints.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { PointRadar } from './PointRadar.js';
import { getPointIcon, usePointText } from './usePointText.js';

function PointDetails({ point, origin }) {
  const { t } = useTranslation('nearby');
  const { describeType, describeOffset } = usePointText();
  return (
    <>
      <Card style={styles.summary}>
        <IconBadge icon={getPointIcon(point)} tone="accent" size={56} />
        <AppText role="heading" aria-level={2} variant="header" align="center">
          {point.name}
        </AppText>
        <ChipRow isWrapping style={[styles.pills, styles.centered]}>
          <StatusPill label={describeType(point)} />
          {point.isMembersOnly && (
            <StatusPill tone="warning" icon="lock-outline" label={t('details.membersOnly')} />
          )}
        </ChipRow>
      </Card>
      <Card isList>
        <ListRow icon="map-marker-outline" title={point.address} subtitle={t('fields.address')} />
        {origin && (
          <ListRow
            icon="compass-outline"
            title={describeOffset(origin, point)}
            subtitle={
              origin.town ? t('distanceFrom', { town: origin.town }) : t('details.distance')
            }
          />
        )}
      </Card>
      {point.serviceLevels?.length > 0 && (
        <Card title={t('details.serviceLevels')}>
          <ChipRow isWrapping style={styles.pills}>
            {point.serviceLevels.map((level) => (
              <StatusPill key={level} label={level} />
            ))}
          </ChipRow>
        </Card>
      )}
      {origin && (
        <PointRadar
          origin={origin}
          points={[{ ...point, distanceMeters: getDistanceMeters(origin, point) }]}
        />
      )}
    </>
  );
}

export function NearbyPointScreen({ navigation, route }) {
  const { kind, pointId, origin } = route.params;
  const { t } = useTranslation('nearby');
  const { maps } = useAdapters();
  const { showToast } = useToast();
  const { user, roles } = useSession();
  const query = useListedPoint(kind, pointId);

  const canEdit = roles.includes('pointAdmin') && query.data?.adminIds?.includes(user.id);
  const editAction = {
    icon: 'pencil-outline',
    label: t('details.edit'),
    onPress: () => navigation.navigate('IdentificationPoint', { pointId }),
  };
  const openDirections = () =>
    maps
      .openDirections(query.data)
      .catch(() => showToast(t('details.noMapsApp'), { tone: 'error' }));
  const footer = query.data && (
    <>
      <Button
        variant="secondary"
        icon="directions"
        label={t('details.directions')}
        onPress={openDirections}
      />
      <Button
        icon="qrcode-scan"
        label={t(`details.scan.${kind}`)}
        onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
      />
    </>
  );

  return (
    <Screen
      title={t(`details.title.${kind}`)}
      actions={canEdit ? [editAction] : []}
      footer={footer}
    >
      <QueryState query={query}>
        {(point) => <PointDetails point={point} origin={origin} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
  pills: { rowGap: spacing.sm },
  centered: { justifyContent: 'center' },
});
