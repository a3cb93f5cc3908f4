import { MAX_SERVICE_LEVEL_COUNT, MAX_SERVICE_LEVEL_LENGTH } from '@tich/domain/identification';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { spacing } from '../../constants/theme.js';

/** Edits the names of a point's service levels, one field each. */
export function ServiceLevelsField({ value: levels, onChange, error }) {
  const { t } = useTranslation('identification');
  return (
    <FieldFrame label={t('fields.serviceLevels')} error={error}>
      <AppText variant="caption">{t('form.levelsHint')}</AppText>
      {levels.map((level, index) => (
        <View key={index} style={styles.row}>
          <TextField
            label={t('form.level', { number: index + 1 })}
            isLabelHidden
            value={level}
            onChange={(text) =>
              onChange(levels.map((old, other) => (other === index ? text : old)))
            }
            maxLength={MAX_SERVICE_LEVEL_LENGTH}
            autoFocus={level === ''}
            style={styles.field}
          />
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('form.removeLevel', { number: index + 1 })}
            onPress={() => onChange(levels.filter((_level, other) => other !== index))}
          />
        </View>
      ))}
      {levels.length < MAX_SERVICE_LEVEL_COUNT && (
        <Button
          variant="text"
          icon="plus"
          label={t('form.addLevel')}
          onPress={() => onChange([...levels, ''])}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { flex: 1 },
});
