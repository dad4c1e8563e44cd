import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { CrashView } from '@/components/app/CrashView';
import { SessionObserver } from '@/components/app/SessionObserver';
import { STACK_SCREEN_OPTIONS } from '@/components/app/stackScreenOptions';
import { UploadQueueRunner } from '@/components/app/UploadQueueRunner';
import { CartObserver } from '@/components/checkout/CartObserver';
import { useSavedSession } from '@/hooks/useSavedSession';
import { FONT_SOURCES } from '@/theme';

export const unstable_settings = {
  // A screen opened by a deep link can go back to the tabs.
  anchor: '(tabs)',
  // A screen that crashes keeps its header, so the user can leave it.
  screenErrorBoundary: CrashView,
};

export const ErrorBoundary = CrashView;

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useSavedSession();
  // If a font fails to load, the system font replaces it.
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <SessionObserver />
      <CartObserver />
      <UploadQueueRunner />
      <Stack screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Home' }} />
      </Stack>
    </AppProviders>
  );
}
