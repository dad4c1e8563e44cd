import type { ReactElement } from 'react';

import { ListGroup, ListRow, Text } from '@/components/ui';
import type { Order } from '@/services/orders';
import { formatMoney } from '@/utils/money';

interface OrderLinesProps {
  order: Pick<Order, 'items' | 'totalCents'>;
  totalLabel?: string;
  /** Makes each line a button. */
  onEditLine?: (line: Order['items'][number]) => void;
}

/** A card with each line's quantity, name, note and amount, and the total. */
export function OrderLines({
  order,
  totalLabel = 'Total',
  onEditLine,
}: OrderLinesProps): ReactElement {
  return (
    <ListGroup>
      {order.items.map((line, index) => (
        <ListRow
          key={index}
          leading={<Text variant="bodyStrong">{line.qty} ×</Text>}
          title={line.name}
          subtitle={line.note}
          value={formatMoney(line.qty * line.unitPriceCents)}
          chevron={false}
          onPress={onEditLine && (() => onEditLine(line))}
        >
          {onEditLine && <Text variant="captionStrong">Edit</Text>}
        </ListRow>
      ))}
      <ListRow strong title={totalLabel} value={formatMoney(order.totalCents)} />
    </ListGroup>
  );
}
