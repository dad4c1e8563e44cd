import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScanRow } from '@/components/products/ScanRow';
import {
  Card,
  ConfirmationDialog,
  IconButton,
  ListSkeleton,
  Screen,
  StateView,
} from '@/components/ui';
import { useIsHydrated } from '@/stores/persistence';
import { useScanHistoryStore } from '@/stores/scanHistoryStore';
import { SCREEN_GUTTER, SPACING } from '@/theme';

const TITLE = 'Scan history';

export default function ScanHistoryRoute(): ReactElement {
  const isHydrated = useIsHydrated(useScanHistoryStore);
  const { scans, clearScans } = useScanHistoryStore();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  if (scans.length === 0) {
    return (
      <Screen title={TITLE}>
        {isHydrated ? (
          <StateView
            illustration="barcode"
            title="No scans yet"
            message="Products that you scan stay on this phone, so you can see them offline."
            action={{ label: 'Scan a barcode', onPress: () => router.dismissTo('/scan') }}
          />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      scrollable={false}
      padded={false}
      headerRight={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label="Clear"
          onPress={() => setIsConfirmationOpen(true)}
        />
      }
    >
      <FlashList
        data={scans}
        keyExtractor={(scan) => scan.barcode}
        renderItem={({ item }) => (
          <Card padded={false} style={styles.card}>
            <ScanRow scan={item} />
          </Card>
        )}
        contentContainerStyle={styles.list}
      />
      <ConfirmationDialog
        visible={isConfirmationOpen}
        title="Clear scan history?"
        message="These products will no longer open while you're offline."
        confirmLabel="Clear history"
        destructive
        onConfirm={() => {
          setIsConfirmationOpen(false);
          clearScans();
        }}
        onCancel={() => setIsConfirmationOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
  card: { marginBottom: SPACING.md },
});
