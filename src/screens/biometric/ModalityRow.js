import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { ListRow } from '../../components/ListRow.js';
import { StatusPill } from '../../components/StatusPill.js';
import { spacing } from '../../constants/theme.js';
import { LOCATION_APPEARANCE, MODALITY_ICONS } from './templateAppearance.js';

/** One modality: where its `templates` are kept, or a button to add the first. */
export function ModalityRow({ modality, templates, canEnroll, onEnroll, onOpen }) {
  const { t } = useTranslation('biometric');
  const rowProps = {
    icon: MODALITY_ICONS[modality],
    tone: 'accent',
    title: t(`modalities.${modality}`),
  };

  if (templates.length === 0) {
    const addButton = (
      <Chip
        icon="plus"
        label={t('actions.add')}
        aria-label={t(`enroll.titles.${modality}`)}
        isDisabled={!canEnroll}
        onPress={onEnroll}
      />
    );
    return <ListRow {...rowProps} subtitle={t('section.notAdded')} trailing={addButton} />;
  }

  const createdAt = Math.max(...templates.map((template) => template.createdAt));
  const locations = [...new Set(templates.map(({ location }) => location))].sort();
  const pills = (
    <View style={styles.pills}>
      {locations.map((location) => (
        <StatusPill
          key={location}
          label={t(`locations.${location}`)}
          tone={LOCATION_APPEARANCE[location].tone}
          style={styles.pill}
        />
      ))}
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      subtitle={t('section.addedOn', { createdAt })}
      pill={pills}
      onPress={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  pills: { gap: spacing.xs, maxWidth: '42%' },
  pill: { alignSelf: 'flex-end' },
});
