import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeRow, Card, ListRow, Text, Thumbnail } from '@/components/ui';
import type { Registration } from '@/services/registrations';
import { SPACING } from '@/theme';
import { formatDate } from '@/utils/dates';
import { ANIMALS, SERVICES } from '@/utils/offerings';
import { formatShares, REGISTRATION_STATES } from '@/utils/registrations';

interface RegistrationCardProps {
  registration: Registration;
  /** A control at the end of the card. It replaces the thumbnail, to leave room for the names. */
  trailing?: ReactNode;
  onPress: () => void;
}

export const REGISTRATION_THUMBNAIL_SIZE = 56;

export function RegistrationCard({
  registration,
  trailing,
  onPress,
}: RegistrationCardProps): ReactElement {
  const { serviceType, animal, state, number, onBehalfOf, scheduledDate, createdAt } = registration;
  const service = SERVICES[serviceType];
  const badge = REGISTRATION_STATES[state];
  const isScheduled = state === 'scheduled' && scheduledDate;

  return (
    <Card padded={false}>
      <ListRow
        strong
        title={`${service.name} · ${formatShares(registration)}`}
        leading={
          trailing === undefined && (
            <Thumbnail
              illustration={ANIMALS[animal].illustration}
              tint={service.tint}
              size={REGISTRATION_THUMBNAIL_SIZE}
            />
          )
        }
        trailing={trailing}
        onPress={onPress}
      >
        <View style={styles.details}>
          {onBehalfOf.length > 0 && (
            <Text variant="caption" numberOfLines={2}>
              {onBehalfOf.join(', ')}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            No. {number} · {formatDate(createdAt)}
          </Text>
          <BadgeRow>
            <Badge
              {...badge}
              label={isScheduled ? `Scheduled for ${formatDate(scheduledDate)}` : badge.label}
            />
          </BadgeRow>
        </View>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs },
});
