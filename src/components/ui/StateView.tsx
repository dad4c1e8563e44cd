import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OUTLINE, RADII, SPACING, type Tint } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Illustration } from './Illustration';
import { IllustrationPanel } from './IllustrationPanel';
import type { IllustrationName } from './illustrationSources';
import { Text } from './Text';

type StateKind = 'empty' | 'error' | 'offline' | 'signInRequired';

interface StateContent {
  title: string;
  message?: string;
  illustration: IllustrationName;
  tint: Tint;
}

interface StateViewProps extends Partial<StateContent> {
  /** Selects the default title, message, illustration and tint. */
  kind?: StateKind;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** A smaller form with full-width buttons, for a sheet or a card. */
  compact?: boolean;
  /** Extra content between the message and the actions. */
  children?: ReactNode;
}

// In a shorter window the large illustration pushes the action off the screen.
const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 640;

const DEFAULT_CONTENT: Record<StateKind, StateContent> = {
  empty: { title: 'Nothing here yet', illustration: 'plate', tint: 'yellow' },
  error: {
    title: 'Something went wrong',
    message: "We couldn't load this. Please try again.",
    illustration: 'warning',
    tint: 'peach',
  },
  offline: {
    title: "You're offline",
    message: 'Check your connection, then try again.',
    illustration: 'antenna',
    tint: 'blue',
  },
  signInRequired: {
    title: 'Sign in to continue',
    message: "We'll email you a code. No password needed.",
    illustration: 'key',
    tint: 'purple',
  },
};

/** The empty, error, offline or sign-in-required state, centred in the available space. */
export function StateView({
  kind = 'empty',
  title = DEFAULT_CONTENT[kind].title,
  message = DEFAULT_CONTENT[kind].message,
  illustration = DEFAULT_CONTENT[kind].illustration,
  tint = DEFAULT_CONTENT[kind].tint,
  action,
  secondaryAction,
  compact = false,
  children,
}: StateViewProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const diameter = compact || height / fontScale < MIN_HEIGHT_FOR_LARGE_ILLUSTRATION ? 84 : 140;

  return (
    <View style={[styles.container, !compact && styles.fullSize]}>
      <IllustrationPanel
        tint={tint}
        patterned
        style={[styles.circle, { width: diameter, height: diameter }]}
      >
        <Illustration name={illustration} size={diameter * 0.68} />
      </IllustrationPanel>
      <View style={styles.text}>
        <Text variant="heading" align="center" style={!compact && styles.largeTitle}>
          {title}
        </Text>
        {message ? (
          <Text variant={compact ? 'caption' : 'body'} tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {(action || secondaryAction) && (
        <View style={[styles.actions, compact && styles.fullWidth]}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  fullSize: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  circle: { ...OUTLINE, borderRadius: RADII.pill },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
  largeTitle: { fontSize: 24, lineHeight: 30 },
  actions: { gap: SPACING.md, minWidth: 168, maxWidth: '100%' },
  fullWidth: { alignSelf: 'stretch' },
});
