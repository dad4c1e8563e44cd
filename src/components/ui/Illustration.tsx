import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { ILLUSTRATION_SOURCES, type IllustrationName } from './illustrationSources';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

/** A decorative OpenMoji drawing. */
export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={ILLUSTRATION_SOURCES[name]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
