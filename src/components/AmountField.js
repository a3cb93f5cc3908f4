import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../constants/theme.js';
import { useAmountInput } from '../hooks/useAmountInput.js';
import { useFormat } from '../hooks/useFormat.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { CURRENCY_SYMBOL } from '../utils/format.js';
import { AppText } from './AppText.js';
import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';
import { FieldFrame } from './FieldFrame.js';
import { fieldStyles } from './fieldStyles.js';

const MAX_FULL_SIZE_LENGTH = 9;
const REDUCED_FONT_SIZE = 28;
const MAX_COMPACT_PRESET_COUNT = 3;
const SYMBOL_WIDTH = 36;
const CURRENCY_CODE_WIDTH = 56;

/**
 * The large amount of a payment. `value` is an integer of đồng, or null when it is empty. For
 * another currency, pass its `currencyCode`, and an `input` shaped as `useAmountInput` returns it.
 */
export function AmountField({
  label,
  value,
  onChange,
  error,
  hint,
  presets = [],
  isReadOnly = false,
  currencyCode,
  input,
  ...textInputProps
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const dongInput = useAmountInput(value, onChange);
  const { text, handleChangeText, inputProps } = input ?? dongInput;
  const visiblePresets = useIsCompact() ? presets.slice(0, MAX_COMPACT_PRESET_COUNT) : presets;
  const labelText = label ?? t('fields.amount');
  const sizeStyle = text.length > MAX_FULL_SIZE_LENGTH && { fontSize: REDUCED_FONT_SIZE };

  return (
    <View style={styles.field}>
      <FieldFrame error={error} hint={hint} align="center" style={styles.frame}>
        <AppText variant="caption" align="center">
          {labelText}
        </AppText>
        <View>
          {/* The input spans the card. An invisible copy of its text positions the symbol. */}
          <View aria-hidden style={styles.symbolLayer}>
            <AppText variant="amount" allowFontScaling={false} style={[styles.spacer, sizeStyle]}>
              {text || inputProps.placeholder}
            </AppText>
            <AppText
              variant="amount"
              allowFontScaling={false}
              style={[styles.symbol, sizeStyle, currencyCode && styles.currencyCode]}
            >
              {currencyCode ?? CURRENCY_SYMBOL}
            </AppText>
          </View>
          <TextInput
            aria-label={labelText}
            aria-invalid={Boolean(error)}
            value={text}
            onChangeText={handleChangeText}
            readOnly={isReadOnly}
            allowFontScaling={false}
            placeholderTextColor={colors.outline}
            cursorColor={colors.accent}
            style={[
              fieldStyles.input,
              styles.input,
              sizeStyle,
              currencyCode && styles.foreignInput,
            ]}
            {...inputProps}
            {...textInputProps}
          />
        </View>
      </FieldFrame>
      {!isReadOnly && presets.length > 0 && (
        <ChipRow isWrapping style={styles.presets}>
          {visiblePresets.map((preset) => (
            <Chip
              key={preset}
              label={formatNumber(preset)}
              isSelected={preset === value}
              onPress={() => onChange(preset)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: { gap: 0 },
  symbolLayer: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spacer: { opacity: 0 },
  symbol: { width: SYMBOL_WIDTH, paddingLeft: spacing.sm },
  input: {
    height: sizes.control,
    paddingRight: SYMBOL_WIDTH,
    fontFamily: typography.amount.fontFamily,
    fontSize: typography.amount.fontSize,
    textAlign: 'center',
  },
  currencyCode: { width: CURRENCY_CODE_WIDTH, fontSize: typography.header.fontSize },
  foreignInput: { paddingRight: CURRENCY_CODE_WIDTH },
  presets: { justifyContent: 'center', columnGap: 6 },
});
