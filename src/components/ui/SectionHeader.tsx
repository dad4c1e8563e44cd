import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type TextVariant } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Use `name` for a title that comes from data, and `subheading` inside a form. */
  variant?: Extract<TextVariant, 'heading' | 'subheading' | 'name'>;
  action?: ButtonAction;
}

/** A section's heading, with an optional link such as "See all". */
export function SectionHeader({
  title,
  variant = 'heading',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  title: { flex: 1 },
  // The 44 pt target overlaps the surrounding gaps instead of adding height.
  action: { marginVertical: -9 },
});
