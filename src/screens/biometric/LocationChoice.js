import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { LOCATION_APPEARANCE } from './templateAppearance.js';

function LocationRow({ location, isSelected, ...rowProps }) {
  const icon = isSelected ? 'check-circle' : 'circle-outline';
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon name={icon} color={isSelected ? 'accentText' : 'outline'} />}
      {...LOCATION_APPEARANCE[location]}
      {...rowProps}
    />
  );
}

/** Where a template is kept. `value` is the id of one of `cards`, or null for the server. */
export function LocationChoice({ cards, value, onChange }) {
  const { t } = useTranslation('biometric');
  return (
    <>
      <SectionHeader title={t('consent.locationTitle')} />
      <Card isList role="radiogroup" aria-label={t('consent.locationTitle')}>
        {cards.map(({ id, last4 }) => (
          <LocationRow
            key={id}
            location="card"
            title={t('locationTitles.card', { last4 })}
            subtitle={t('consent.cardHint')}
            isSelected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <LocationRow
          location="server"
          title={t('locationTitles.server')}
          subtitle={t('consent.serverHint')}
          isSelected={!value}
          onPress={() => onChange(null)}
        />
        {cards.length === 0 && (
          <ListRow
            icon={LOCATION_APPEARANCE.card.icon}
            tone="neutral"
            title={t('locations.card')}
            titleColor="textMuted"
            subtitle={t('consent.noCard')}
          />
        )}
      </Card>
    </>
  );
}
