import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StateView } from '@/components/ui';
import { COLORS } from '@/theme';

/** Replaces a screen, or the whole app, that threw while rendering. It needs no provider. */
export function CrashView({ retry }: ErrorBoundaryProps): ReactElement {
  // The splash screen is still up if the first render failed.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateView
        kind="error"
        message="We couldn't show this screen. Please try again."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.background },
  content: { flexGrow: 1 },
});
