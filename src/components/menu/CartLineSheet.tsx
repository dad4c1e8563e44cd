import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DishThumbnail } from '@/components/orders/DishThumbnail';
import { Button, ConfirmationDialog, Sheet, Stepper, Text, TextField } from '@/components/ui';
import type { MenuItem } from '@/services/menus';
import { SPACING } from '@/theme';
import { MAX_NOTE_LENGTH, type CartLine } from '@/utils/cart';
import { formatMoney } from '@/utils/money';

interface CartLineSheetProps {
  /** Its quantity is 0 for an item that is not in the cart yet. */
  line: CartLine;
  /** Undefined if the item has left the menu. */
  item: MenuItem | undefined;
  maxQuantity: number;
  onSave: (line: CartLine) => void;
  onClose: () => void;
}

/** Edits one item's quantity and note. Mount it to open it. */
export function CartLineSheet({
  line,
  item,
  maxQuantity,
  onSave,
  onClose,
}: CartLineSheetProps): ReactElement {
  const isInCart = line.qty > 0;
  const [qty, setQty] = useState(line.qty || 1);
  const [note, setNote] = useState(line.note);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function saveLine(savedQty: number): void {
    onClose();
    onSave({ ...line, qty: savedQty, note: note.trim() });
  }

  return (
    <>
      <Sheet
        visible
        hideTitle
        title={line.name}
        onClose={() => (note.trim() === line.note ? onClose() : setIsConfirmingDiscard(true))}
        footer={
          <Button
            label={isInCart ? 'Update cart' : 'Add to cart'}
            trailingText={formatMoney(qty * line.unitPriceCents)}
            onPress={() => saveLine(qty)}
          />
        }
      >
        <View style={styles.heading}>
          <DishThumbnail dish={item ?? line} size={80} />
          <View style={styles.name}>
            <Text role="heading" variant="name">
              {line.name}
            </Text>
            <Text variant="bodyStrong">{formatMoney(line.unitPriceCents)}</Text>
          </View>
        </View>
        {item?.description ? <Text tone="secondary">{item.description}</Text> : null}
        <TextField
          label="Note for the kitchen (optional)"
          placeholder="Less spicy, no onions"
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
        />
        <View style={styles.quantity}>
          <Stepper label="quantity" value={qty} min={1} max={maxQuantity} onChange={setQty} />
          {isInCart && (
            <Button variant="link" tone="danger" label="Remove" onPress={() => saveLine(0)} />
          )}
        </View>
      </Sheet>
      <ConfirmationDialog
        visible={isConfirmingDiscard}
        title="Discard your note?"
        message="It hasn't been saved to your cart."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // The margin keeps a long name clear of the sheet's close button.
  name: { flex: 1, gap: SPACING.xs, marginRight: SPACING.xxl },
  quantity: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
