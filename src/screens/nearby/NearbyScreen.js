import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { ChipRow } from '../../components/ChipRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { AreaPicker } from './AreaPicker.js';
import { NearbyFilters } from './NearbyFilters.js';
import { PointRadar } from './PointRadar.js';
import { useNearbySearch } from './useNearbySearch.js';
import { getPointIcon, usePointText } from './usePointText.js';

const POINT_KINDS = ['payment', 'identification'];

function NearbyEmptyState({ search }) {
  const { t } = useTranslation('nearby');
  const { status, enableLocation } = search.location;

  if (search.needsOrigin) {
    return (
      <EmptyState
        icon={status === 'undetermined' ? 'map-marker-radius-outline' : 'map-marker-off-outline'}
        title={t(`position.${status}.title`)}
        message={t(`position.${status}.message`)}
        action={{ label: t(`position.${status}.action`), onPress: enableLocation }}
      />
    );
  }
  if (!search.isFiltered) {
    return (
      <EmptyState
        icon="map-marker-outline"
        title={t('empty.title')}
        message={t(`empty.${search.kind}`)}
      />
    );
  }
  const clearSearch = () => {
    search.setSearchText('');
    search.setFilters({});
  };
  return (
    <EmptyState
      icon="magnify-close"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.action'), variant: 'secondary', onPress: clearSearch }}
    />
  );
}

function NearbyHeader({ search, onSelect }) {
  const { t } = useTranslation('nearby');
  const { kind, points, origin, location } = search;
  return (
    <>
      <SearchField
        label={t('searchLabel')}
        value={search.searchText}
        onChange={search.setSearchText}
      />
      <ChipRow>
        <AreaPicker
          province={search.province}
          offersPosition={
            ['locating', 'located'].includes(location.status) || search.province !== null
          }
          onChange={search.setProvince}
        />
        <NearbyFilters
          kind={kind}
          points={points}
          filters={search.filters}
          onChange={search.setFilters}
        />
      </ChipRow>
      {origin && points.length > 0 && !search.searchText && (
        <PointRadar origin={origin} points={points} onSelect={onSelect} />
      )}
      {search.query.data?.isIncomplete && <Banner tone="warning" message={t('incomplete')} />}
    </>
  );
}

export function NearbyScreen({ navigation }) {
  const { t } = useTranslation('nearby');
  const { describeType, formatDistance } = usePointText();
  const search = useNearbySearch();
  const { kind, origin, province } = search;
  const openPoint = ({ id }) => navigation.navigate('NearbyPoint', { kind, pointId: id, origin });

  return (
    <Screen title={t('title')} isScrollable={false}>
      <SegmentedControl
        options={POINT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={search.setKind}
      />
      <PagedList
        query={search.needsOrigin ? search.location.query : search.query}
        items={search.points}
        header={<NearbyHeader search={search} onSelect={openPoint} />}
        empty={<NearbyEmptyState search={search} />}
        getSectionTitle={() => province && t('distanceFrom', { town: province.town })}
        renderItem={(point) => (
          <ListRow
            icon={getPointIcon(point)}
            tone="accent"
            title={point.name}
            subtitle={`${describeType(point)} · ${origin ? point.address.split(',')[0] : point.address}`}
            value={origin && formatDistance(point.distanceMeters)}
            onPress={() => openPoint(point)}
          />
        )}
      />
    </Screen>
  );
}
