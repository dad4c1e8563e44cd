import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckIngredientsLink } from '@/components/products/CheckIngredientsLink';
import { Banner, Button } from '@/components/ui';
import { SPACING } from '@/theme';

interface ScanActionsProps {
  isPending: boolean;
  onEnterBarcode: () => void;
}

/** The alternatives to the camera, and the progress of a lookup. */
export function ScanActions({ isPending, onEnterBarcode }: ScanActionsProps): ReactElement {
  return (
    <View style={styles.container}>
      {isPending && (
        <View style={styles.progress}>
          <Banner tone="info" icon="hourglass-outline" title="Looking it up…" />
        </View>
      )}
      <Button
        variant="secondary"
        icon="keypad-outline"
        label="Type the barcode"
        onPress={onEnterBarcode}
      />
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  progress: { marginBottom: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
  },
});
