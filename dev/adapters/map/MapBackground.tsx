import { useId, type ReactElement } from 'react';

import type { Offset } from './viewport';

interface MapBackgroundProps {
  offset: Offset;
}

const TILE_SIZE = 640;
// Each line ends where it starts on the opposite edge, so the tile repeats without seams.
const STREET_PATH =
  'M-20 86L0 90L330 160L640 90L660 86M-20 334L0 330L290 285L640 330L660 334' +
  'M-20 500L0 500L250 530L640 500L660 500M86 -20L90 0L170 380L90 640L86 660' +
  'M333 -20L330 0L290 300L330 640L333 660M518 -20L520 0L555 250L520 640L518 660';

/** A decorative pattern of streets and parks. It depicts no real place. */
export function MapBackground({ offset }: MapBackgroundProps): ReactElement {
  const patternId = useId();
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      <pattern
        id={patternId}
        x={offset.x % TILE_SIZE}
        y={offset.y % TILE_SIZE}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill="#EFEBDC" />
        <rect x={170} y={25} width={110} height={80} rx={10} fill="#D5E8C8" />
        <rect x={375} y={350} width={120} height={110} rx={10} fill="#D5E8C8" />
        <rect x={10} y={370} width={100} height={85} rx={36} fill="#CFE3F1" />
        <path d={STREET_PATH} fill="none" stroke="#FFFFFF" strokeWidth={9} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
