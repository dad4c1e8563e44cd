import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { getForegroundColor, type ForegroundTone } from './foregroundColor';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
}

/** A decorative Ionicons glyph, hidden from screen readers. */
export function Icon({ name, size = 20, tone }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(tone)} />;
}
