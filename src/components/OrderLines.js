import { useFormat } from '../hooks/useFormat.js';
import { Card } from './Card.js';
import { DetailRow } from './DetailRow.js';

/** An order's `lines`, followed by the rows in `children`. With neither, it draws nothing. */
export function OrderLines({ lines, children }) {
  const { formatMoney, formatNumber } = useFormat();
  if (!lines?.length && !children) return null;
  return (
    <Card isList>
      {lines?.map(({ product, qty, unitPrice }, index) => (
        <DetailRow
          key={index}
          label={`${formatNumber(qty)} × ${product}`}
          value={formatMoney(qty * unitPrice)}
        />
      ))}
      {children}
    </Card>
  );
}
