import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import type { ConsoleSummary } from '@/services/partnerOrders';
import { SPACING } from '@/theme';
import { formatMoney } from '@/utils/money';
import { pluralize } from '@/utils/pluralize';

interface ConsoleToolbarProps {
  summary?: ConsoleSummary;
}

/** Today's takings, and the links to the menu and hours editors. */
export function ConsoleToolbar({ summary }: ConsoleToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View accessible style={styles.takings}>
        {summary && (
          <>
            <Text variant="bodyStrong">{formatMoney(summary.todayTakingsCents)}</Text>
            <Text variant="caption" tone="secondary">
              {pluralize(summary.todayOrderCount, 'order')} today
            </Text>
          </>
        )}
      </View>
      <View style={styles.links}>
        <Chip icon="restaurant-outline" label="Menu" onPress={() => router.push('/partner/menu')} />
        <Chip icon="time-outline" label="Hours" onPress={() => router.push('/partner/hours')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  takings: { flexGrow: 1 },
  links: { flexDirection: 'row', gap: SPACING.sm },
});
