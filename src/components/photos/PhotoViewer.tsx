import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { COLORS, SCREEN_GUTTER, SPACING } from '@/theme';

import { formatPhotoLabel, type Photo } from './photo';
import { ServerPhoto } from './ServerPhoto';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos. Each gesture has a button too. It opens when mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Photo>>(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const isZoomed = zoomedIndex === index;

  function showPhoto(nextIndex: number): void {
    setZoomedIndex(null);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: !isMotionReduced });
  }

  return (
    <Modal
      aria-label="Photo viewer"
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* An Android Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <IconButton variant="filled" icon="close" label="Close photo" onPress={onClose} />
          <Text variant="bodyStrong" tone="inverse" align="center" style={styles.toolbarText}>
            {photos[index]?.caption}
          </Text>
          <IconButton
            variant="filled"
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomedIndex(isZoomed ? null : index)}
          />
        </View>
        <FlatList
          ref={listRef}
          data={photos}
          keyExtractor={({ url }) => url}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          windowSize={3}
          getItemLayout={(_photos, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: width * itemIndex,
          })}
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
            // iOS can overscroll past either end.
            if (photos[nearestIndex]) setIndex(nearestIndex);
          }}
          renderItem={({ item, index: itemIndex }) => (
            <ZoomableView
              width={width}
              height={pageHeight}
              isZoomed={zoomedIndex === itemIndex}
              onZoomChange={(isItemZoomed) => setZoomedIndex(isItemZoomed ? itemIndex : null)}
            >
              <ServerPhoto
                url={item.url}
                isPrivate={item.isPrivate}
                label={formatPhotoLabel(item, itemIndex)}
                isFullSize
                style={StyleSheet.absoluteFill}
              />
            </ZoomableView>
          )}
        />
        {photos.length > 1 && (
          <View style={styles.toolbar}>
            <IconButton
              variant="filled"
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <Text tone="inverse" align="center" aria-live="polite" style={styles.toolbarText}>
              {index + 1} of {photos.length}
            </Text>
            <IconButton
              variant="filled"
              icon="chevron-forward"
              label="Next photo"
              disabled={index >= photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.primary },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  toolbarText: { flex: 1 },
});
