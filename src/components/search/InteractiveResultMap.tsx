import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import type { Coordinate } from '@/adapters/location/location';
import type { MapRegion, MapViewHandle } from '@/adapters/map/map';
import { createRegion, getRegionCenter } from '@/adapters/map/mapRegion';
import { ErrorBanner } from '@/components/app/ErrorBanner';
import { ClusterSheet } from '@/components/search/ClusterSheet';
import { DeviceResultsBanner } from '@/components/search/DeviceResultsBanner';
import { LocationSheet } from '@/components/search/LocationSheet';
import { createMapMarkers, getClusterId } from '@/components/search/mapMarkers';
import { NoMatchesView } from '@/components/search/NoMatchesView';
import { SelectedRestaurantCard } from '@/components/search/SelectedRestaurantCard';
import { Banner, Card, IconButton } from '@/components/ui';
import { useCountry } from '@/hooks/useCountry';
import { NEIGHBOURHOOD_SPAN_DEGREES } from '@/hooks/useMatchRegion';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import { useVisibleMatches } from '@/hooks/useVisibleMatches';
import type { Schemas } from '@/services/api/types';
import type { SearchParameters } from '@/services/restaurants';
import { SCREEN_GUTTER, SPACING } from '@/theme';
import { estimateVisibleRegion, isSeparableByZoom, padBounds } from '@/utils/mapBounds';

type MapPin = Schemas['MapPin'];

interface InteractiveResultMapProps {
  search: RestaurantSearch;
  initialRegion: MapRegion;
  /** Where the current matches are, which can differ from the visible region. */
  matchRegion: MapRegion | undefined;
}

export function InteractiveResultMap({
  search,
  initialRegion,
  matchRegion,
}: InteractiveResultMapProps): ReactElement {
  const { parameters, position, restaurants, isLoading } = search;
  const { MapView } = useAdapters();
  const { country, nearestCountry, pickCountry } = useCountry();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState(() => estimateVisibleRegion(initialRegion));
  const [selection, setSelection] = useState<{ pin: MapPin; parameters: SearchParameters }>();
  const [listedCluster, setListedCluster] = useState<Schemas['MapCluster']>();
  const [isLocating, setIsLocating] = useState(false);
  const { matches, error, refetch } = useVisibleMatches(search, region);

  // A selection ends with the search that it was made in.
  const selectedPin = selection?.parameters === parameters ? selection.pin : undefined;
  const markers = matches ? createMapMarkers(matches, selectedPin) : [];
  const hasNoMatches = !isLoading && restaurants.length === 0;
  const areMatchesOutOfView = matches && markers.length === 0 && restaurants.length > 0;

  function selectPin(pin: MapPin | undefined): void {
    Keyboard.dismiss();
    setSelection(pin && { pin, parameters });
    // The card would cover a pin in the lower half.
    if (pin && pin.lat < getRegionCenter(region).lat) {
      const { south, west, north, east } = region;
      mapRef.current?.moveToRegion(createRegion(pin, north - south, east - west));
    }
  }

  function handleMarkerPress(markerId: string): void {
    if (markerId === selectedPin?.id) return;
    selectPin(matches?.pins.find(({ id }) => id === markerId));
    const cluster = matches?.clusters.find((candidate) => getClusterId(candidate) === markerId);
    if (!cluster) return;
    if (isSeparableByZoom(cluster.bounds)) mapRef.current?.moveToRegion(padBounds(cluster.bounds));
    else setListedCluster(cluster);
  }

  function showPosition(coordinate: Coordinate): void {
    setIsLocating(false);
    // The picked country would have no pins around a user who is in another one.
    if (nearestCountry && nearestCountry !== country) pickCountry(nearestCountry);
    else mapRef.current?.moveToRegion(createRegion(coordinate, NEIGHBOURHOOD_SPAN_DEGREES));
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of restaurants"
        country={country}
        initialRegion={initialRegion}
        markers={markers}
        showsUserPosition={position !== undefined}
        onMarkerPress={handleMarkerPress}
        onPress={() => selectPin(undefined)}
        onRegionSettle={setRegion}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        <DeviceResultsBanner search={search} />
        <ErrorBanner error={error} onRetry={() => void refetch()} />
      </View>
      <View style={styles.overlay}>
        {hasNoMatches ? (
          <Card>
            <NoMatchesView compact />
          </Card>
        ) : (
          <IconButton
            icon="locate-outline"
            label="Show my location"
            onPress={() => (position ? showPosition(position) : setIsLocating(true))}
            style={styles.locateButton}
          />
        )}
        {selectedPin && <SelectedRestaurantCard id={selectedPin.id} position={position} />}
        {areMatchesOutOfView && matchRegion && (
          <Banner
            message="Nothing matches in this part of the map."
            action={{
              label: 'Show the matches',
              onPress: () => mapRef.current?.moveToRegion(matchRegion),
            }}
          />
        )}
      </View>
      {listedCluster && (
        <ClusterSheet
          cluster={listedCluster}
          search={search}
          onClose={() => setListedCluster(undefined)}
        />
      )}
      {isLocating && (
        <LocationSheet onLocated={showPosition} onClose={() => setIsLocating(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  overlay: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
    pointerEvents: 'box-none',
  },
  locateButton: { alignSelf: 'flex-end' },
});
