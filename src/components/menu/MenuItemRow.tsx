import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DishThumbnail } from '@/components/orders/DishThumbnail';
import { IconButton, ListRow, Stepper, Text } from '@/components/ui';
import type { MenuItem } from '@/services/menus';
import type { CartLine } from '@/utils/cart';
import { formatMoney } from '@/utils/money';

interface MenuItemRowProps {
  item: MenuItem;
  line: CartLine;
  maxQuantity: number;
  /** False shows the menu without its controls. */
  canOrder: boolean;
  onChange: (line: CartLine) => void;
  onOpen: () => void;
}

export function MenuItemRow({
  item,
  line,
  maxQuantity,
  canOrder,
  onChange,
  onOpen,
}: MenuItemRowProps): ReactElement {
  const tone = item.available ? 'default' : 'secondary';
  const canOpen = canOrder && item.available && maxQuantity > 0;

  function renderControl(): ReactElement | null {
    if (!item.available) {
      return (
        <Text variant="captionStrong" tone="secondary">
          Sold out
        </Text>
      );
    }
    if (!canOrder) return null;
    if (line.qty === 0) {
      return (
        <IconButton
          icon="add"
          label={`Add ${item.name}`}
          disabled={maxQuantity === 0}
          onPress={() => onChange({ ...line, qty: 1 })}
        />
      );
    }
    return (
      <Stepper
        label={item.name}
        value={line.qty}
        max={maxQuantity}
        onChange={(qty) => onChange({ ...line, qty })}
      />
    );
  }

  return (
    <ListRow
      strong
      title={<Text tone={tone}>{item.name}</Text>}
      leading={
        <View style={!item.available && styles.soldOut}>
          <DishThumbnail dish={item} size={60} />
        </View>
      }
      trailing={renderControl()}
      compactTrailing={line.qty === 0}
      chevron={false}
      onPress={canOpen ? onOpen : undefined}
    >
      {line.note || item.description ? (
        <Text variant="caption" tone="secondary" numberOfLines={canOpen ? 2 : undefined}>
          {line.note ? `Note: ${line.note}` : item.description}
        </Text>
      ) : null}
      <Text variant="captionStrong" tone={tone}>
        {formatMoney(item.priceCents)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  soldOut: { opacity: 0.45 },
});
