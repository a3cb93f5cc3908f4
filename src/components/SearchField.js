import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ label, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      color="textMuted"
      label={t('actions.clear')}
      onPress={() => onChange('')}
      style={styles.clear}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      value={value}
      onChange={onChange}
      maxLength={80}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
});
