import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CheckIngredientsLink } from '@/components/products/CheckIngredientsLink';
import { Button, Text } from '@/components/ui';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme';

interface ScanActionsProps {
  isPending: boolean;
  onEnterBarcode: () => void;
}

/** The alternatives to the camera, and the progress of a lookup. */
export function ScanActions({ isPending, onEnterBarcode }: ScanActionsProps): ReactElement {
  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="keypad-outline"
        label="Type the barcode"
        onPress={onEnterBarcode}
      />
      {isPending ? (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={COLORS.text} />
          <Text variant="captionStrong" aria-live="polite">
            Looking it up…
          </Text>
        </View>
      ) : (
        <View style={styles.links}>
          <CheckIngredientsLink />
          <Button
            variant="link"
            icon="time-outline"
            label="History"
            aria-label="Scan history"
            onPress={() => router.push('/scans')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  // As tall as the links that it replaces, so that the frame does not move during a scan.
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
  },
});
