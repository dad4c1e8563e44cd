import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerTitleProps {
  title: string;
  onPress: () => void;
  'aria-label'?: string;
}

/** A heading with a chevron that opens a picker. */
export function PickerTitle({
  title,
  onPress,
  'aria-label': accessibleName = title,
}: PickerTitleProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={styles.row}>
      <Text variant="heading" role="none" style={styles.title}>
        {title}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.xs },
  title: { flexShrink: 1 },
});
