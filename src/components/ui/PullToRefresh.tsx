import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { COLORS } from '@/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. It spins only for a pull, never for a background refetch. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    // The caller's query shows a failure; this control only needs to stop.
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  // On Android, ScrollView passes its content and style to this element through `controlProps`.
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      tintColor={COLORS.text}
      colors={[COLORS.text]}
      progressBackgroundColor={COLORS.surface}
    />
  );
}
