import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/adapters/adapters';
import type { BarcodeViewProps } from '@/adapters/camera/camera';
import { IconButton, Text } from '@/components/ui';
import { COLORS, RADII, SCREEN_GUTTER, SPACING } from '@/theme';

interface ViewfinderProps extends Pick<BarcodeViewProps, 'onScan' | 'onMountError'> {
  title: string;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** The full-screen camera with its frame, close button and torch. */
export function Viewfinder({ title, children, ...cameraHandlers }: ViewfinderProps): ReactElement {
  const { BarcodeView } = useAdapters().camera;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <BarcodeView isTorchOn={isTorchOn} {...cameraHandlers} style={StyleSheet.absoluteFill} />
      <View style={styles.topBar}>
        <IconButton variant="filled" icon="close" label="Close scanner" onPress={router.back} />
        <Text variant="heading" tone="inverse" align="center" style={styles.title}>
          {title}
        </Text>
        <IconButton
          variant={isTorchOn ? 'outlined' : 'filled'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.target}>
        <View style={styles.frame} />
        <Text tone="inverse" align="center">
          Hold the barcode inside the frame
        </Text>
      </View>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.primary },
  topBar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SCREEN_GUTTER,
  },
  title: { flex: 1 },
  target: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxl,
    pointerEvents: 'none',
  },
  frame: {
    height: 180,
    flexShrink: 1,
    borderWidth: 3,
    borderColor: COLORS.background,
    borderRadius: RADII.sheet,
    // Dims everything outside the frame, which keeps the white text legible on a bright pack.
    boxShadow: `0 0 0 1000px ${COLORS.overlay}`,
  },
  panel: {
    margin: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SCREEN_GUTTER,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.background,
  },
});
