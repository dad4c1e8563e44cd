import type { NativeStackNavigationOptions } from 'expo-router';

import { COLORS, TEXT_STYLES } from '@/theme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // Screens set their own title; without this default the header shows the file name first.
  title: '',
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: COLORS.text,
  headerStyle: { backgroundColor: COLORS.background },
  headerTitleStyle: {
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
    // Any other weight makes Android replace or embolden the custom font.
    fontWeight: 'normal',
  },
  contentStyle: { backgroundColor: COLORS.background },
};
