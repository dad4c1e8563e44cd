import type { ReactElement } from 'react';

import type { MapMarker } from '@/adapters/map/map';

import { usePointerDrag } from './usePointerDrag';
import { toCoordinate, toOffset, type Viewport } from './viewport';

interface BrowserMapMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
  onPress: () => void;
}

export function BrowserMapMarker({
  marker,
  viewport,
  onPress,
}: BrowserMapMarkerProps): ReactElement {
  const { x, y } = toOffset(viewport, marker.coordinate);
  const { translation, handlers } = usePointerDrag({
    onDragEnd: (drag) =>
      marker.onDragEnd?.(toCoordinate(viewport, { x: x + drag.x, y: y + drag.y })),
    onClick: onPress,
  });
  const drag = marker.onDragEnd ? translation : { x: 0, y: 0 };

  return (
    <button
      aria-label={marker.label}
      {...handlers}
      style={{
        position: 'absolute',
        left: `calc(50% + ${x + drag.x}px)`,
        top: `calc(50% + ${y + drag.y}px)`,
        transform: 'translate(-50%, -50%)',
        zIndex: marker.isSelected ? 2 : 1,
        display: 'flex',
        width: 'max-content',
        padding: 0,
        border: 0,
        background: 'none',
        cursor: marker.onDragEnd ? 'move' : 'pointer',
      }}
    >
      {marker.content}
    </button>
  );
}
