import type { MapMarker } from '@/adapters/map/map';
import { ClusterPin, StatusPin } from '@/components/restaurants/MapPin';
import type { Schemas } from '@/services/api/types';
import { HALAL_STATUS_APPEARANCES } from '@/utils/halalStatus';
import { pluralize } from '@/utils/pluralize';

export function getClusterId({ lat, lng }: Schemas['MapCluster']): string {
  return `${lat},${lng}`;
}

/** `selectedPin` keeps its marker when zooming out merges it into a cluster. */
export function createMapMarkers(
  { pins, clusters }: Schemas['MapResponse'],
  selectedPin: Schemas['MapPin'] | undefined
): MapMarker[] {
  const selectedId = selectedPin?.id;
  const isSelectionListed = !selectedPin || pins.some(({ id }) => id === selectedId);
  const visiblePins = isSelectionListed ? pins : [...pins, selectedPin];
  return [
    ...clusters.map((cluster) => ({
      id: getClusterId(cluster),
      coordinate: { lat: cluster.lat, lng: cluster.lng },
      label: pluralize(cluster.count, 'restaurant'),
      content: <ClusterPin count={cluster.count} />,
      contentKey: String(cluster.count),
    })),
    ...visiblePins.map(({ id, name, halalStatus, lat, lng }) => ({
      id,
      coordinate: { lat, lng },
      label: `${name}, ${HALAL_STATUS_APPEARANCES[halalStatus].label}`,
      content: <StatusPin status={halalStatus} isSelected={id === selectedId} />,
      contentKey: halalStatus,
      isSelected: id === selectedId,
    })),
  ];
}
