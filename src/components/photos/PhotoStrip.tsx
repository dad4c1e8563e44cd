import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AddRow } from '@/components/ui';
import { SPACING } from '@/theme';

import { formatPhotoLabel, type Photo } from './photo';
import { PhotoSourcePicker } from './PhotoSourcePicker';
import { PhotoStripItem } from './PhotoStripItem';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photos: Photo[];
  /** With `onAdd`, shows the add tile while there are fewer photos than this. */
  maxCount?: number;
  /** Receives the URIs of compressed temporary files. */
  onAdd?: (uris: string[]) => void;
  onRemove?: (index: number) => void;
  /** Makes each caption a button, for choosing the photo's label. */
  onCaptionPress?: (index: number) => void;
}

// Above this, a caption no longer fits in a third of a small screen.
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

/** Thumbnails that open full screen. Rows wrap, so that the add tile is never out of view. */
export function PhotoStrip({
  photos,
  maxCount = 0,
  onAdd,
  onRemove,
  onCaptionPress,
}: PhotoStripProps): ReactElement {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const remainingCount = maxCount - photos.length;
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, fontScale > MAX_THREE_COLUMN_FONT_SCALE && styles.wideCell];

  return (
    <View style={styles.strip}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.url} style={cellStyle}>
            <PhotoStripItem
              photo={photo}
              label={formatPhotoLabel(photo, index)}
              onPress={() => setViewerIndex(index)}
              onRemove={onRemove && (() => onRemove(index))}
              onCaptionPress={onCaptionPress && (() => onCaptionPress(index))}
            />
          </View>
        ))}
        {onAdd && remainingCount > 0 && (
          <View style={cellStyle}>
            <AddRow
              label="Add photo"
              icon="camera-outline"
              onPress={() => setIsPickerOpen(true)}
              style={styles.addTile}
            />
          </View>
        )}
      </View>
      {onAdd && isPickerOpen && (
        <PhotoSourcePicker
          limit={remainingCount}
          onSelect={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  cell: { width: '33.33%', paddingHorizontal: SPACING.xs },
  wideCell: { width: '50%' },
  addTile: { flexDirection: 'column', aspectRatio: 1, padding: SPACING.xs },
});
