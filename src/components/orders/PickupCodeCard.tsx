import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { SPACING } from '@/theme';

interface PickupCodeCardProps {
  code: string;
}

export function PickupCodeCard({ code }: PickupCodeCardProps): ReactElement {
  return (
    <Card tone="inverse" aria-label="Pickup code" style={styles.card}>
      <Text variant="caption" tone="inverse" align="center">
        Show this code at the counter
      </Text>
      <Text
        variant="display"
        tone="inverse"
        align="center"
        // Read digit by digit, not as two numbers.
        accessibilityLabel={[...code].join(' ')}
      >
        {code.slice(0, 3)} {code.slice(3)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
