import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, PullToRefresh, SectionHeader, StateView, UnderlineTabs } from '@/components/ui';
import type { Menu, MenuItem } from '@/services/menus';
import { SCREEN_GUTTER, SPACING } from '@/theme';

type Category = Menu['categories'][number];

interface MenuCategoryListProps {
  categories: Category[];
  header: ReactElement;
  renderRow: (item: MenuItem) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

// A shorter menu is quicker to scroll than to navigate.
const MIN_ITEM_COUNT_FOR_TABS = 12;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 0 };

/** A menu's categories as cards. A long menu gets tabs that jump to each one. */
export function MenuCategoryList({
  categories,
  header,
  renderRow,
  onRefresh,
}: MenuCategoryListProps): ReactElement {
  const listRef = useRef<FlashListRef<Category>>(null);
  const [visibleNames, setVisibleNames] = useState<string[]>([]);
  const [tappedName, setTappedName] = useState<string>();
  const names = categories.map(({ name }) => name);
  const itemCount = categories.flatMap(({ items }) => items).length;

  // The last categories cannot scroll to the top, so a tapped one is selected while it is visible.
  const selectedName = visibleNames.find((name) => name === tappedName) ?? visibleNames[0];

  function scrollToCategory(name: string): void {
    setTappedName(name);
    void listRef.current?.scrollToIndex({ index: names.indexOf(name) });
  }

  return (
    <>
      {names.length > 1 && itemCount >= MIN_ITEM_COUNT_FOR_TABS && (
        <View style={styles.tabs}>
          <UnderlineTabs
            options={names.map((name) => ({ value: name, label: name }))}
            value={selectedName ?? names[0]!}
            onChange={scrollToCategory}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={categories}
        keyExtractor={({ name }) => name}
        renderItem={({ item: category }) => (
          <View style={styles.category}>
            <SectionHeader variant="name" title={category.name} />
            <ListGroup>{category.items.map(renderRow)}</ListGroup>
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateView title="No menu yet" message="This restaurant has no dishes to pre-order." />
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleNames(viewableItems.map(({ item }) => item.name))
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_GUTTER },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  category: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
