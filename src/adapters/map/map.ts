import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinate } from '@/adapters/location/location';

/** A bounding box in WGS-84 degrees. */
export interface MapRegion {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** The accessibility label. */
  label: string;
  /** A fixed-size view, centred on `coordinate`. Android clips anything outside it, shadows too. */
  content: ReactElement;
  /** Must change whenever `content` changes appearance, because Android draws it to a bitmap. */
  contentKey?: string;
  /** Draws the marker above the others. */
  isSelected?: boolean;
  /** Makes the marker draggable; on a phone, a drag starts with a long press. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapViewHandle {
  moveToRegion(region: MapRegion): void;
}

/** Every coordinate that is passed or reported is WGS-84. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  /** ISO 3166-1 alpha-2 code of the displayed country, which selects the datum of the tiles. */
  country: string;
  initialRegion: MapRegion;
  markers: MapMarker[];
  /** Displays `initialRegion`, follows changes to it, and ignores touches. */
  isStatic?: boolean;
  /** Set it only once location permission is granted, or iOS shows its prompt. */
  showsUserPosition?: boolean;
  onMarkerPress?: (markerId: string) => void;
  /** A press outside the markers. */
  onPress?: (coordinate: Coordinate) => void;
  /** The visible region, after a gesture or `moveToRegion` ends. Not guaranteed on first layout. */
  onRegionSettle?: (region: MapRegion) => void;
  style?: StyleProp<ViewStyle>;
}
