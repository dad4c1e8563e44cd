import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeRow, Card, Icon, Text, Thumbnail } from '@/components/ui';
import type { Person } from '@/services/people';
import { useCurrentUser } from '@/stores/sessionStore';
import { SPACING } from '@/theme';
import { ROLE_LABELS } from '@/utils/roles';

interface PersonCardProps {
  person: Person;
  /** Without it the card is the heading of the person's own screen. */
  onPress?: () => void;
}

export const PERSON_THUMBNAIL_SIZE = 56;

const ROLE_ARTWORK = {
  customer: { illustration: 'person', tint: 'blue' },
  partner: { illustration: 'takeaway', tint: 'peach' },
  staff: { illustration: 'key', tint: 'purple' },
} as const;

export function PersonCard({ person, onPress }: PersonCardProps): ReactElement {
  const { id, email, displayName, role, partnerRestaurant } = person;
  const caption = [displayName, partnerRestaurant?.name].filter(Boolean).join(' · ');
  const isOwnAccount = useCurrentUser()?.id === id;

  return (
    <Card raised={!onPress} onPress={onPress} style={styles.card}>
      <Thumbnail {...ROLE_ARTWORK[role]} size={PERSON_THUMBNAIL_SIZE} />
      <View style={styles.details}>
        {/* Anyone can choose any name, so the verified address comes first. */}
        <Text variant="bodyStrong">{email}</Text>
        {caption !== '' && (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        )}
        <BadgeRow>
          <Badge label={ROLE_LABELS[role]} />
          {isOwnAccount && <Badge label="You" />}
        </BadgeRow>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1, gap: 2 },
});
