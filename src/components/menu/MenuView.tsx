import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { CartLineSheet } from '@/components/menu/CartLineSheet';
import { MenuCategoryList } from '@/components/menu/MenuCategoryList';
import { MenuItemRow } from '@/components/menu/MenuItemRow';
import { OrderingPausedBanner } from '@/components/menu/OrderingPausedBanner';
import { PickupTimePicker } from '@/components/menu/PickupTimePicker';
import { PaymentsUnavailableBanner } from '@/components/payments/PaymentsUnavailableBanner';
import { HalalBadge } from '@/components/restaurants/HalalBadge';
import { HalalNotices } from '@/components/restaurants/HalalNotices';
import { Button, ConfirmationDialog, Screen, SectionHeader, Text } from '@/components/ui';
import { useMenuCart } from '@/hooks/useMenuCart';
import type { Menu, MenuItem, PickupSlots } from '@/services/menus';
import { SPACING } from '@/theme';
import { countItems, describeLimit, getLine, getMaxQuantity, getTotalCents } from '@/utils/cart';
import { formatMoney } from '@/utils/money';
import { pluralize } from '@/utils/pluralize';

interface MenuViewProps {
  menu: Menu;
  menuQuery: UseQueryResult<Menu>;
  slotsQuery: UseQueryResult<PickupSlots>;
  arePaymentsAvailable: boolean;
}

export function MenuView({
  menu: { restaurant, categories },
  menuQuery,
  slotsQuery,
  arePaymentsAvailable,
}: MenuViewProps): ReactElement {
  const { cart, setLine, setPickupAt, replacement } = useMenuCart(restaurant);
  const [openItem, setOpenItem] = useState<MenuItem | null>(null);
  const { lines } = cart;
  const canOrder = arePaymentsAvailable && restaurant.acceptsPreOrders;
  const limitText = describeLimit(lines);

  const header = (
    <View style={styles.header}>
      <StaleDataBanner query={menuQuery} />
      <View style={styles.restaurant}>
        <Text variant="nameLarge">{restaurant.name}</Text>
        {restaurant.address !== null && (
          <Text variant="caption" tone="secondary">
            Collect at {restaurant.address}
          </Text>
        )}
        <HalalBadge restaurant={restaurant} />
      </View>
      <HalalNotices restaurant={restaurant} />
      {!arePaymentsAvailable && <PaymentsUnavailableBanner />}
      {!restaurant.acceptsPreOrders && <OrderingPausedBanner />}
      {canOrder && (
        <View style={styles.pickup}>
          <SectionHeader title="Pickup time" />
          <PickupTimePicker query={slotsQuery} value={cart.pickupAt} onChange={setPickupAt} />
        </View>
      )}
    </View>
  );

  const footer = lines.length > 0 && (
    <>
      {limitText !== null && (
        <Text role="status" variant="caption" tone="secondary" align="center">
          {limitText}
        </Text>
      )}
      <Button
        label={`View cart · ${pluralize(countItems(lines), 'item')}`}
        trailingText={formatMoney(getTotalCents(lines))}
        onPress={() => router.navigate('/checkout')}
      />
    </>
  );

  return (
    <Screen title="Menu" scrollable={false} padded={false} footer={footer}>
      <MenuCategoryList
        categories={categories}
        header={header}
        onRefresh={() => Promise.all([menuQuery.refetch(), slotsQuery.refetch()])}
        renderRow={(item) => (
          <MenuItemRow
            key={item.id}
            item={item}
            line={getLine(lines, item)}
            maxQuantity={getMaxQuantity(lines, item.id)}
            canOrder={canOrder}
            onChange={setLine}
            onOpen={() => setOpenItem(item)}
          />
        )}
      />
      {openItem && (
        <CartLineSheet
          item={openItem}
          line={getLine(lines, openItem)}
          maxQuantity={getMaxQuantity(lines, openItem.id)}
          onSave={setLine}
          onClose={() => setOpenItem(null)}
        />
      )}
      {replacement && (
        <ConfirmationDialog
          visible
          title="Start a new cart?"
          message={`A cart holds one restaurant. This clears your items from ${replacement.replacedName}.`}
          confirmLabel="Clear cart and add"
          cancelLabel="Keep my cart"
          onConfirm={replacement.confirm}
          onCancel={replacement.cancel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
  restaurant: { gap: SPACING.xs },
  pickup: { gap: SPACING.xs },
});
