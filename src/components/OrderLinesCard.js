import { useFormat } from '../hooks/useFormat.js';
import { Card } from './Card.js';
import { DetailRow } from './DetailRow.js';

/** An order's lines, followed by `children`. It renders nothing if there is neither. */
export function OrderLinesCard({ lines, children }) {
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
