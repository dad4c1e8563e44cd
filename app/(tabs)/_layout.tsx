import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { useCountryStore } from '@/stores/countryStore';
import { useIsHydrated } from '@/stores/persistence';
import { COLORS, SPACING, TEXT_STYLES } from '@/theme';

const LABEL_LINE_HEIGHT = 16;
const HEIGHT_WITHOUT_LABEL = 44;

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={25}
        tone={focused ? 'default' : 'secondary'}
      />
    ),
  };
}

export default function TabsLayout(): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS keeps tab labels at one size, and enlarges them on a long press.
  const labelHeight = LABEL_LINE_HEIGHT * (Platform.OS === 'ios' ? 1 : fontScale);
  // Otherwise the default country would show, and be searched, before the saved one is read.
  if (!useIsHydrated(useCountryStore)) return null;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.text,
        tabBarInactiveTintColor: COLORS.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: HEIGHT_WITHOUT_LABEL + labelHeight + bottom }],
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Home', 'home', 'home-outline')} />
      <Tabs.Screen name="search" options={createTabOptions('Search', 'search', 'search-outline')} />
      <Tabs.Screen
        name="account"
        options={createTabOptions('Account', 'person', 'person-outline')}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    paddingTop: SPACING.xs,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.background,
    elevation: 0,
  },
  // Any other weight makes Android replace or embolden the custom font.
  label: { ...TEXT_STYLES.badge, lineHeight: LABEL_LINE_HEIGHT, fontWeight: 'normal' },
});
