import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, sizes, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { FieldFrame } from './FieldFrame.js';
import { fieldStyles } from './fieldStyles.js';
import { Icon } from './Icon.js';

export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChange,
  onBlur,
  error,
  hint,
  icon,
  prefix,
  leading,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };
  return (
    <FieldFrame label={!isLabelHidden && label} error={error} hint={hint} style={style}>
      <View
        style={[fieldStyles.pill, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        {icon ? <Icon name={icon} color="textMuted" /> : leading}
        {prefix && (
          <View style={styles.prefix}>
            <AppText variant="bodyStrong">{prefix}</AppText>
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={1.6}
          style={[
            fieldStyles.input,
            styles.input,
            !value && styles.placeholder,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: {
    paddingRight: spacing.md,
    marginRight: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    fontFamily: fonts.semiBold,
    fontSize: 16,
  },
  placeholder: { fontFamily: fonts.regular },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
});
