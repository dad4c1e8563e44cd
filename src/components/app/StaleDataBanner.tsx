import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDateTimePhrase } from '@/utils/dates';

import { OfflineBanner } from './OfflineBanner';

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isRefetchError' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  style?: StyleProp<ViewStyle>;
}

/** Says when the data on screen was fetched, while offline or after a failed refetch. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  // Placeholder data has no fetch time.
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) return null;

  const message = `Last updated ${formatDateTimePhrase(query.dataUpdatedAt)}.`;
  return (
    <View style={style}>
      {isOnline ? (
        <Banner
          tone="warning"
          title="We couldn't refresh this."
          message={message}
          action={{
            label: 'Try again',
            loading: query.isFetching,
            onPress: () => void query.refetch(),
          }}
        />
      ) : (
        <OfflineBanner message={message} />
      )}
    </View>
  );
}
