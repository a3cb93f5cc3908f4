import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_QUANTITY } from '@tich/domain/schemas/merchant';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { spacing } from '../../constants/theme.js';
import { useAmountInput } from '../../hooks/useAmountInput.js';

export function QuantityField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation('merchant');
  const { text, handleChangeText, inputProps } = useAmountInput(value, onChange);
  return (
    <TextField
      value={text}
      onChange={handleChangeText}
      selectTextOnFocus
      inputStyle={styles.input}
      leading={
        <IconButton
          icon="minus"
          size={20}
          label={t('newOrder.decrease')}
          isDisabled={value <= 1}
          onPress={() => onChange(value - 1)}
          style={styles.step}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          size={20}
          label={t('newOrder.increase')}
          isDisabled={value >= MAX_QUANTITY}
          onPress={() => onChange(value + 1)}
          style={styles.step}
        />
      }
      {...inputProps}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
  step: { marginHorizontal: -spacing.md },
});
