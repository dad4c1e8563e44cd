import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { COLORS, OUTLINE, RADII, SPACING } from '@/theme';

import type { Photo } from './photo';
import { ServerPhoto } from './ServerPhoto';

interface PhotoStripItemProps {
  photo: Photo;
  label: string;
  onPress: () => void;
  onRemove?: () => void;
  onCaptionPress?: () => void;
}

export function PhotoStripItem({
  photo,
  label,
  onPress,
  onRemove,
  onCaptionPress,
}: PhotoStripItemProps): ReactElement {
  const caption = photo.caption ? (
    <Text variant="captionStrong" align="center" style={styles.caption}>
      {photo.caption}
    </Text>
  ) : null;

  return (
    <View>
      <Touchable aria-label={`View ${label}`} onPress={onPress}>
        <ServerPhoto url={photo.url} isPrivate={photo.isPrivate} label="" style={styles.photo} />
      </Touchable>
      {onCaptionPress ? (
        <Touchable
          aria-label={`Change label of ${label}`}
          onPress={onCaptionPress}
          style={styles.captionButton}
        >
          {caption}
          <Icon name="chevron-down" size={12} />
        </Touchable>
      ) : (
        caption
      )}
      {onRemove && (
        <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.removeBadge}>
            <Icon name="close" size={16} tone="inverse" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { ...OUTLINE, aspectRatio: 1, borderRadius: RADII.input },
  caption: { flexShrink: 1, paddingVertical: SPACING.xs },
  captionButton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeBadge: {
    padding: 3,
    borderWidth: 1,
    borderColor: COLORS.textInverse,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
