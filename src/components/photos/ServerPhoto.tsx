import { Image, type ImageSource } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { resolveApiUrl } from '@/services/api/apiUrl';
import { useSessionStore } from '@/stores/sessionStore';
import { COLORS, SPACING } from '@/theme';

import type { Photo } from './photo';

interface ServerPhotoProps extends Pick<Photo, 'url' | 'isPrivate'> {
  /** The accessibility label; empty for a decorative photo. */
  label: string;
  /** Shows the whole photo at full resolution, for zooming, instead of filling the frame. */
  isFullSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

// Only a relative URL is given the token, so it cannot reach another host.
function createSource(url: string, token: string | null): ImageSource {
  if (!url.startsWith('/')) return { uri: url };
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
  return { uri: resolveApiUrl(url), headers };
}

export function ServerPhoto({
  url,
  isPrivate = false,
  label,
  isFullSize = false,
  style,
}: ServerPhotoProps): ReactElement {
  const token = useSessionStore((state) => (isPrivate ? state.token : null));
  // expo-image can download a source with headers again whenever its identity changes.
  const source = useMemo(() => createSource(url, token), [url, token]);
  const isOnline = useIsOnline();
  // Recording the conditions of a failure makes a new source or a reconnection retry the load.
  const [failure, setFailure] = useState<{ source: ImageSource; isOnline: boolean }>();
  const hasFailed = failure?.source === source && (failure.isOnline || !isOnline);

  return (
    <View style={[styles.frame, !isFullSize && styles.placeholder, style]}>
      {hasFailed ? (
        <View style={[styles.failure, styles.placeholder]}>
          <Icon name="image-outline" size={24} tone="secondary" />
          <Text variant="caption" tone="secondary" align="center">
            Photo didn&apos;t load
          </Text>
        </View>
      ) : (
        <Image
          source={source}
          recyclingKey={url}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={isFullSize ? 'contain' : 'cover'}
          allowDownscaling={!isFullSize}
          // A private photo must not remain on disk after its owner signs out.
          cachePolicy={isPrivate ? 'memory' : 'disk'}
          draggable={false}
          onError={() => setFailure({ source, isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: COLORS.muted },
  failure: { alignItems: 'center', padding: SPACING.xs },
});
