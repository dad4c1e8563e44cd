import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { STACK_SCREEN_OPTIONS } from '@/components/app/stackScreenOptions';
import { FONT_SOURCES } from '@/theme';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          <Stack screenOptions={STACK_SCREEN_OPTIONS}>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack>
        </BottomSheetModalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
