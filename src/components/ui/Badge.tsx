import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

interface BadgeRowProps {
  children: ReactNode;
}

/** A static status pill. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  // The outer row keeps the pill at its content width in a column and centred in a row.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: TONES[tone].background }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A wrapping row of badges. */
export function BadgeRow({ children }: BadgeRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: SPACING.xs },
});
