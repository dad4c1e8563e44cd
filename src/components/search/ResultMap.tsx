import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryErrorView } from '@/components/app/QueryErrorView';
import { InteractiveResultMap } from '@/components/search/InteractiveResultMap';
import { Divider, Skeleton } from '@/components/ui';
import { useMatchRegion } from '@/hooks/useMatchRegion';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';

interface ResultMapProps {
  search: RestaurantSearch;
}

/** Opens the map once its first region is known. Give it a new `key` to choose that region again. */
export function ResultMap({ search }: ResultMapProps): ReactElement {
  const { query, deviceResults } = search;
  const matchRegion = useMatchRegion(search);
  const [initialRegion, setInitialRegion] = useState(matchRegion);

  if (query.isError && !query.data && !deviceResults) {
    return <QueryErrorView error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!initialRegion && matchRegion) setInitialRegion(matchRegion);

  return (
    <>
      <Divider strong />
      {initialRegion ? (
        <InteractiveResultMap
          search={search}
          initialRegion={initialRegion}
          matchRegion={matchRegion}
        />
      ) : (
        <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
          <Skeleton height={SKELETON_HEIGHT} radius={0} />
        </View>
      )}
    </>
  );
}

/** Taller than any phone; the container clips it. */
const SKELETON_HEIGHT = 1000;

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
});
