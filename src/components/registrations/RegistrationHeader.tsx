import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Illustration, IllustrationPanel, Text } from '@/components/ui';
import type { Registration } from '@/services/registrations';
import { COLORS, SPACING } from '@/theme';
import { ANIMALS, SERVICES } from '@/utils/offerings';
import { formatShares, REGISTRATION_STATES } from '@/utils/registrations';

interface RegistrationHeaderProps {
  registration: Registration;
  /** What the state means for the reader. */
  message?: string;
}

export function RegistrationHeader({
  registration,
  message,
}: RegistrationHeaderProps): ReactElement {
  const service = SERVICES[registration.serviceType];

  return (
    <Card raised padded={false}>
      <IllustrationPanel tint={service.tint} patterned style={styles.panel}>
        <Illustration name={ANIMALS[registration.animal].illustration} size={80} />
        <View style={styles.title}>
          <Text variant="title">{service.name}</Text>
          <Text>{formatShares(registration)}</Text>
        </View>
      </IllustrationPanel>
      <View style={styles.body}>
        <Badge {...REGISTRATION_STATES[registration.state]} />
        {registration.onBehalfOf.length > 0 && (
          <View style={styles.names}>
            <Text variant="caption" tone="secondary">
              On behalf of
            </Text>
            {registration.onBehalfOf.map((name, index) => (
              <Text key={index} variant="bodyStrong">
                {name}
              </Text>
            ))}
          </View>
        )}
        {message !== undefined && (
          <Text variant="caption" tone="secondary" aria-live="polite">
            {message}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.outline,
  },
  title: { flex: 1 },
  names: { gap: SPACING.sm },
  body: { gap: SPACING.sm, padding: SPACING.lg },
});
