import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { MapMarker, MapRegion, MapViewProps } from '@/adapters/map/map';
import { getRegionCenter } from '@/adapters/map/mapRegion';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme';

import { BrowserMapMarker } from './BrowserMapMarker';
import { MapBackground } from './MapBackground';
import { usePointerDrag } from './usePointerDrag';
import { UserPositionDot } from './UserPositionDot';
import {
  fitViewport,
  getVisibleRegion,
  panViewport,
  toCoordinate,
  toOffset,
  zoomViewport,
  type Size,
  type Viewport,
} from './viewport';

const SETTLE_DELAY_MS = 150;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

export function BrowserMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  markers,
  isStatic = false,
  showsUserPosition = false,
  onMarkerPress,
  onPress,
  onRegionSettle,
  style,
}: MapViewProps): ReactElement {
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [target, setTarget] = useState<MapRegion | Viewport>(initialRegion);
  const [backgroundOrigin] = useState(() => getRegionCenter(initialRegion));
  useImperativeHandle(ref, () => ({ moveToRegion: setTarget }));

  const size = useMemo(() => measuredSize ?? { width: 1, height: 1 }, [measuredSize]);
  const displayedTarget = isStatic ? initialRegion : target;
  const settledViewport = useMemo(
    () => ('center' in displayedTarget ? displayedTarget : fitViewport(displayedTarget, size)),
    [displayedTarget, size]
  );

  const reportRegion = useEffectEvent((region: MapRegion) => onRegionSettle?.(region));
  useEffect(() => {
    if (!measuredSize) return;
    const region = getVisibleRegion(settledViewport, measuredSize);
    const timer = setTimeout(() => reportRegion(region), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [settledViewport, measuredSize]);

  const { translation, handlers } = usePointerDrag({
    onDragEnd: (drag) => setTarget(panViewport(settledViewport, drag)),
    onClick: handleClick,
  });
  const viewport = panViewport(settledViewport, translation);

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent<HTMLElement>): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const offset = { x: clientX - left - width / 2, y: clientY - top - height / 2 };
    onPress?.(toCoordinate(settledViewport, offset));
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A route that is covered by another has no size in the browser.
    if (layout.width > 0 && layout.height > 0) setMeasuredSize(layout);
  }

  function zoomBy(factor: number): void {
    setTarget(zoomViewport(settledViewport, factor));
  }

  function isVisible(marker: MapMarker): boolean {
    const { x, y } = toOffset(viewport, marker.coordinate);
    return Math.abs(x) <= size.width / 2 && Math.abs(y) <= size.height / 2;
  }

  return (
    <View
      role={isStatic ? 'img' : 'group'}
      aria-label={accessibilityLabel}
      style={style}
      onLayout={handleLayout}
    >
      <div
        inert={isStatic}
        style={styles.surface}
        onWheel={({ deltaY }) => zoomBy(2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))}
        {...handlers}
      >
        <MapBackground offset={toOffset(viewport, backgroundOrigin)} />
        {showsUserPosition && <UserPositionDot viewport={viewport} />}
        {measuredSize &&
          markers
            .filter(isVisible)
            .map((marker) => (
              <BrowserMapMarker
                key={marker.id}
                marker={marker}
                viewport={viewport}
                onPress={() => onMarkerPress?.(marker.id)}
              />
            ))}
      </div>
      {!isStatic && (
        <div style={styles.zoomControls}>
          <button aria-label="Zoom in" style={styles.zoomButton} onClick={() => zoomBy(2)}>
            +
          </button>
          <button aria-label="Zoom out" style={styles.zoomButton} onClick={() => zoomBy(0.5)}>
            −
          </button>
        </div>
      )}
    </View>
  );
}

const styles = {
  surface: {
    position: 'absolute',
    inset: 0,
    overflow: 'clip',
    isolation: 'isolate',
    touchAction: 'none',
    userSelect: 'none',
    cursor: 'grab',
  },
  zoomControls: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.lg,
    display: 'grid',
    gap: SPACING.sm,
  },
  zoomButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    border: `1px solid ${COLORS.outline}`,
    borderRadius: RADII.pill,
    background: COLORS.surface,
    color: COLORS.text,
    fontSize: 22,
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
