import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message?: string;
}

/** An inline validation error. Renders nothing without a `message`. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text role="alert" variant="captionStrong" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  message: { flex: 1 },
});
