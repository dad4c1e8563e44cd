import { useEffect, useState, type ReactElement } from 'react';

import type { PositionResult } from '@/adapters/location/location';

import { browserLocation } from '../browserLocation';
import { toOffset, type Viewport } from './viewport';

interface UserPositionDotProps {
  viewport: Viewport;
}

export function UserPositionDot({ viewport }: UserPositionDotProps): ReactElement | null {
  const [position, setPosition] = useState<PositionResult>();
  useEffect(() => void browserLocation.getPosition().then(setPosition), []);
  if (position?.status !== 'found') return null;

  const { x, y } = toOffset(viewport, position.coordinate);
  return (
    <div
      role="img"
      aria-label="Your position"
      style={{
        position: 'absolute',
        left: `calc(50% + ${x}px)`,
        top: `calc(50% + ${y}px)`,
        transform: 'translate(-50%, -50%)',
        padding: 6,
        borderRadius: '50%',
        background: '#0A84FF',
        boxShadow: '0 0 0 3px #FFFFFF, 0 0 0 12px rgba(10, 132, 255, 0.2)',
      }}
    />
  );
}
