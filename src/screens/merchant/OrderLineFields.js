import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { IconButton } from '../../components/IconButton.js';
import { MoneyField } from '../../components/MoneyField.js';
import { spacing } from '../../constants/theme.js';
import { QuantityField } from './QuantityField.js';

export function OrderLineFields({ control, index, onRemove }) {
  const { t } = useTranslation('merchant');
  const removeButton = onRemove && (
    <IconButton
      icon="trash-can-outline"
      size={20}
      color="error"
      label={t('newOrder.removeLine')}
      onPress={onRemove}
      style={styles.remove}
    />
  );
  return (
    <Card role="group" aria-label={t('newOrder.line', { number: index + 1 })}>
      <FormField
        control={control}
        name={`lines.${index}.product`}
        label={t('newOrder.product')}
        trailing={removeButton}
      />
      <View style={styles.numbers}>
        <FormField
          control={control}
          name={`lines.${index}.qty`}
          component={QuantityField}
          label={t('newOrder.quantity')}
          style={styles.quantity}
        />
        <FormField
          control={control}
          name={`lines.${index}.unitPrice`}
          component={MoneyField}
          label={t('newOrder.unitPrice')}
          style={styles.price}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.md },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quantity: { flexGrow: 1, flexBasis: 128 },
  price: { flexGrow: 4, flexBasis: 150 },
});
