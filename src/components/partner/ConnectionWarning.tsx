import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PartnerOrdersQuery } from '@/hooks/usePartnerOrders';
import { SCREEN_GUTTER, SPACING } from '@/theme';
import { formatTime } from '@/utils/dates';

interface ConnectionWarningProps {
  /** The polled lists that the console relies on. */
  queries: readonly PartnerOrdersQuery[];
}

/** Warns that the orders on screen are out of date. It clears itself after the next poll. */
export function ConnectionWarning({ queries }: ConnectionWarningProps): ReactElement | null {
  const isOnline = useIsOnline();
  const staleQuery = queries.find((query) => query.data && (!isOnline || query.isRefetchError));
  if (!staleQuery) return null;

  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        icon="cloud-offline"
        title={isOnline ? "We can't check for orders." : "You're offline."}
        message={`You may be missing new orders. Last checked at ${formatTime(staleQuery.dataUpdatedAt)}.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
});
