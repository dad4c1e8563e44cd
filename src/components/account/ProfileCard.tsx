import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IllustrationPanel, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { User } from '@/stores/sessionStore';
import { COLORS, SPACING } from '@/theme';

interface ProfileCardProps {
  user: User;
}

const AVATAR_SIZE = 56;

export function ProfileCard({ user }: ProfileCardProps): ReactElement {
  const name = user.displayName ?? 'Add your name';
  // Destructuring reads a whole code point, which indexing does not.
  const [initial = ''] = user.displayName ?? user.email;
  const isLargeText = useIsLargeText();

  return (
    <Card
      raised
      aria-label={`Profile: ${name}, ${user.email}`}
      onPress={() => router.push('/profile')}
    >
      <View style={styles.row}>
        {!isLargeText && (
          <IllustrationPanel tint="yellow" style={styles.avatar}>
            <Text variant="nameLarge" role="none" maxFontSizeMultiplier={1}>
              {initial.toUpperCase()}
            </Text>
          </IllustrationPanel>
        )}
        <View style={styles.text}>
          <Text variant="name">{name}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  text: { flex: 1 },
});
