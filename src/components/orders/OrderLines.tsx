import type { ReactElement } from 'react';

import { ListGroup, ListRow, Text } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import { formatMoney } from '@/utils/money';

interface OrderLinesProps {
  order: Pick<Schemas['OrderResponse'], 'items' | 'totalCents'>;
  totalLabel?: string;
}

/** A card with each line's quantity, name, note and amount, and the total. */
export function OrderLines({ order, totalLabel = 'Total' }: OrderLinesProps): ReactElement {
  return (
    <ListGroup>
      {order.items.map(({ qty, name, note, unitPriceCents }, index) => (
        <ListRow
          key={index}
          leading={<Text variant="bodyStrong">{qty} ×</Text>}
          title={name}
          subtitle={note}
          value={formatMoney(qty * unitPriceCents)}
        />
      ))}
      <ListRow strong title={totalLabel} value={formatMoney(order.totalCents)} />
    </ListGroup>
  );
}
