import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { QueryErrorView } from '@/components/app/QueryErrorView';
import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { ListSkeleton, PullToRefresh } from '@/components/ui';
import { flattenPages, type CursorQueryResult } from '@/hooks/useCursorQuery';
import type { Page } from '@/services/api/types';
import { SCREEN_GUTTER, SPACING } from '@/theme';

interface PaginatedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'keyExtractor'> {
  ref?: Ref<FlashListRef<Item>>;
  query: CursorQueryResult<Page<Item>>;
  keyExtractor: (item: Item) => string;
  /** Shown instead of the query's items and errors, such as results found offline. */
  items?: Item[];
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  /** A StateView for a list without items. */
  empty: ReactElement | null;
  /** The size of the cards' Thumbnail, which gives the skeleton their shape. */
  skeletonThumbnailSize?: number;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** An endless list with all its states. Put it in `<Screen scrollable={false} padded={false}>`. */
export function PaginatedList<Item>({
  query,
  items,
  header,
  empty,
  skeletonThumbnailSize,
  ...listProps
}: PaginatedListProps<Item>): ReactElement {
  const fetchedItems = useMemo(() => flattenPages(query.data), [query.data]);

  function handleEndReached(): void {
    // After a failure the footer's button retries; otherwise each layout pass would.
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderEmptyState(): ReactElement | null {
    if (items || query.data) return empty;
    if (!query.isError) return <ListSkeleton thumbnailSize={skeletonThumbnailSize} />;
    return <QueryErrorView error={query.error} onRetry={() => void query.refetch()} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return <ListSkeleton count={1} thumbnailSize={skeletonThumbnailSize} />;
    }
    if (!query.isFetchNextPageError) return null;
    return <ErrorBanner error={query.error} onRetry={() => void query.fetchNextPage()} />;
  }

  return (
    <FlashList
      data={items ?? fetchedItems}
      ListHeaderComponent={
        <>
          {!items && <StaleDataBanner query={query} style={styles.header} />}
          {header ? <View style={styles.header}>{header}</View> : null}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // Otherwise an item that a refetch adds at the top is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  separator: { height: SPACING.md },
  footer: { marginTop: SPACING.md },
});
