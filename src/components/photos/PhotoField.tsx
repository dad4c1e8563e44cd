import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/theme';

import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps {
  label: string;
  /** The API's relative URL of a public photo, or the local URI of a new one. */
  value: string | null;
  /** Receives the URI of a compressed temporary file, or null when the photo is removed. */
  onChange: (uri: string | null) => void;
}

/** A form field for one optional photo. */
export function PhotoField({ label, value, onChange }: PhotoFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <PhotoStrip
        photos={value ? [{ url: value }] : []}
        maxCount={1}
        onAdd={([uri = null]) => onChange(uri)}
        onRemove={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
