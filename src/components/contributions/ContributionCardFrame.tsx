import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/components/photos/photo';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Badge, BadgeRow, Card, IconButton, Text } from '@/components/ui';
import { SPACING } from '@/theme';
import { formatDateTime } from '@/utils/dates';

export interface StateAppearance extends Required<ComponentProps<typeof Badge>> {
  description?: string;
}

interface ContributionCardFrameProps {
  contribution: { barcode: string; createdAt: string; productName?: string | null };
  appearance: StateAppearance;
  photos: Photo[];
  onDelete?: () => void;
  /** Notes and actions, under the photos. */
  children?: ReactNode;
}

/** The layout that a contribution has on the device and on the server alike. */
export function ContributionCardFrame({
  contribution: { barcode, createdAt, productName },
  appearance: { description, ...badge },
  photos,
  onDelete,
  children,
}: ContributionCardFrameProps): ReactElement {
  const title = productName ?? `Barcode ${barcode}`;
  const time = formatDateTime(createdAt);

  return (
    <Card aria-label={title}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="secondary">
            {productName ? `${barcode} · ${time}` : time}
          </Text>
        </View>
        {onDelete && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label="Delete"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
      </View>
      <BadgeRow>
        <Badge {...badge} />
      </BadgeRow>
      {description !== undefined && <Text variant="caption">{description}</Text>}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  deleteButton: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
});
