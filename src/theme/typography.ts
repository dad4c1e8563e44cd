// Per-weight entry points keep the unused weights and icon sets out of the bundle.
import { Asap_400Regular } from '@expo-google-fonts/asap/400Regular';
import { Asap_600SemiBold } from '@expo-google-fonts/asap/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. */
export const FONT_SOURCES = {
  Asap_400Regular,
  Asap_600SemiBold,
  Overlock_900Black: require('@expo-google-fonts/overlock/Overlock_900Black.ttf'),
  ...Ionicons.font,
};

export const FONT_FAMILIES = {
  regular: 'Asap_400Regular',
  semibold: 'Asap_600SemiBold',
  heading: 'Overlock_900Black',
} as const;

/** Overlock has no Vietnamese glyphs, so names from data use `name`, `nameLarge` or `bodyStrong`. */
export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 44, lineHeight: 52, letterSpacing: 3 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONT_FAMILIES.heading, fontSize: 17, lineHeight: 22 },
  nameLarge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 24, lineHeight: 30 },
  name: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
