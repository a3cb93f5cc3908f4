import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ORDER_LINE_COUNT } from '@tich/domain/schemas/merchant';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecentProducts } from '../../hooks/useOrders.js';
import { OrderLineFields } from './OrderLineFields.js';

export const BLANK_LINE = { product: '', qty: 1, unitPrice: null };

const isBlankLine = ({ product, unitPrice }) => product === '' && unitPrice === null;

export function OrderLinesEditor({ form: { control, getValues, setValue }, pointId }) {
  const { t } = useTranslation('merchant');
  const { formatNumber } = useFormat();
  const recentProducts = useRecentProducts(pointId);
  const { fields, append, remove, update } = useFieldArray({ control, name: 'lines' });
  const isFull = fields.length >= MAX_ORDER_LINE_COUNT;

  /** Raises the quantity of the product's line, or fills a blank line, or adds a line. */
  const addProduct = ({ product, unitPrice }) => {
    const lines = getValues('lines');
    const sameIndex = lines.findIndex(
      (line) => line.product === product && line.unitPrice === unitPrice,
    );
    const blankIndex = lines.findIndex(isBlankLine);
    if (sameIndex >= 0) {
      setValue(`lines.${sameIndex}.qty`, lines[sameIndex].qty + 1, { shouldValidate: true });
    } else if (blankIndex >= 0) {
      update(blankIndex, { ...lines[blankIndex], product, unitPrice });
    } else if (!isFull) {
      append({ product, qty: 1, unitPrice }, { shouldFocus: false });
    }
  };

  return (
    <>
      {recentProducts.length > 0 && (
        <FieldFrame label={t('newOrder.recentProducts')}>
          <ChipRow>
            {recentProducts.map((recent) => (
              <Chip
                key={recent.product}
                icon="plus"
                label={`${recent.product} · ${formatNumber(recent.unitPrice)}`}
                onPress={() => addProduct(recent)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {fields.map(({ id }, index) => (
        <OrderLineFields
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      {isFull ? (
        <Banner tone="warning" message={t('errors.tooManyOrderLines')} />
      ) : (
        <Button
          variant="text"
          icon="plus"
          label={t('newOrder.addLine')}
          onPress={() => append(BLANK_LINE)}
        />
      )}
    </>
  );
}
