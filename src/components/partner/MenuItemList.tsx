import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DishThumbnail } from '@/components/orders/DishThumbnail';
import { ListGroup, ListRow, SectionHeader, Switch, Text } from '@/components/ui';
import type { MenuItem } from '@/services/menus';
import type { PartnerMenuCategory } from '@/services/partnerMenu';
import { SPACING } from '@/theme';
import { formatMoney } from '@/utils/money';

import { RenameCategorySheet } from './RenameCategorySheet';

interface MenuItemListProps {
  categories: readonly PartnerMenuCategory[];
  onAvailabilityChange: (item: MenuItem, available: boolean) => void;
}

// In a narrower window, a thumbnail would push each switch onto a line of its own.
const MIN_WIDTH_FOR_THUMBNAILS = 340;

export function MenuItemList({
  categories,
  onAvailabilityChange,
}: MenuItemListProps): ReactElement {
  const [renamedCategory, setRenamedCategory] = useState<string | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnails = width / fontScale >= MIN_WIDTH_FOR_THUMBNAILS;

  function renderItem(item: MenuItem): ReactElement {
    const price = formatMoney(item.priceCents);
    return (
      <ListRow
        key={item.id}
        strong
        leading={hasThumbnails && <DishThumbnail dish={item} size={48} />}
        title={item.name}
        subtitle={price}
        aria-label={`Edit ${item.name}, ${price}`}
        onPress={() => router.push(`/partner/menu/${item.id}`)}
        trailing={
          <View style={styles.availability}>
            <Switch
              label={`${item.name} available`}
              value={item.available}
              onChange={(available) => onAvailabilityChange(item, available)}
            />
            <Text variant="badge" tone={item.available ? 'secondary' : 'danger'}>
              {item.available ? 'Available' : 'Sold out'}
            </Text>
          </View>
        }
      />
    );
  }

  return (
    <>
      {categories.map(({ name, items }) => (
        <View key={name} style={styles.category}>
          <SectionHeader
            variant="name"
            title={name}
            action={{ label: 'Rename', onPress: () => setRenamedCategory(name) }}
          />
          <ListGroup>{items.map(renderItem)}</ListGroup>
        </View>
      ))}
      {renamedCategory !== null && (
        <RenameCategorySheet name={renamedCategory} onClose={() => setRenamedCategory(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  category: { gap: SPACING.sm },
  availability: { alignItems: 'center', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
