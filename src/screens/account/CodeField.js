import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';

export const CODE_LENGTH = 6;

/** Six boxes under one transparent input, so that typing, pasting and SMS autofill all work. */
export function CodeField({ value, onChange, error }) {
  const { t } = useTranslation('account');
  return (
    <FieldFrame error={error} align="center">
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.currentBox,
                error && styles.invalidBox,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('code.label')}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: sizes.control,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.small,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  currentBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
