import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OUTLINE, RADII, type Tint } from '@/theme';

import { Illustration } from './Illustration';
import { IllustrationPanel } from './IllustrationPanel';
import type { IllustrationName } from './illustrationSources';

interface ThumbnailProps {
  /** A photo's URI, or a source with request headers. */
  photo?: string | ImageSource | null;
  /** Shown without a photo, and when the photo fails to load. */
  illustration: IllustrationName;
  tint: Tint;
  size?: number;
}

/** A decorative, outlined square with a photo or an illustration. */
export function Thumbnail({ photo, illustration, tint, size = 64 }: ThumbnailProps): ReactElement {
  const uri = typeof photo === 'string' ? photo : photo?.uri;
  // Stores the URI rather than a flag, because a list recycles this component for other rows.
  const [failedUri, setFailedUri] = useState<string>();

  return (
    <IllustrationPanel tint={tint} style={[styles.frame, { width: size, height: size }]}>
      {uri && uri !== failedUri ? (
        <Image
          aria-hidden
          accessibilityLabel=""
          source={photo}
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration name={illustration} size={size * 0.76} />
      )}
    </IllustrationPanel>
  );
}

const styles = StyleSheet.create({
  frame: { ...OUTLINE, borderRadius: RADII.input },
});
