import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES, type Tone } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone?: Tone;
  /** A semibold first sentence, with its own punctuation. */
  title?: string;
  message?: string;
  /** Overrides the tone's icon. */
  icon?: IconName;
  action?: ButtonAction;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline notice. A `danger` banner is announced to screen readers. */
export function Banner({
  tone = 'neutral',
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(' ') : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: TONES[tone].background }]}>
      <Icon name={icon} size={19} tone={tone} />
      <View style={styles.body}>
        <Text role={isAlert ? 'alert' : undefined} variant="caption" tone={tone}>
          {title ? <Text variant="captionStrong">{title}</Text> : null}
          {title && message ? ' ' : null}
          {message ? <Text>{message}</Text> : null}
        </Text>
        {action && <Button {...action} variant="link" tone={tone} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
