import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { useCountryStore } from '@/stores/countryStore';
import { useIsHydrated } from '@/stores/persistence';
import { COLORS, SPACING, TEXT_STYLES } from '@/theme';

const TAB_BAR_HEIGHT = 60;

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
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + bottom }],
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
  label: { ...TEXT_STYLES.badge, lineHeight: 16, fontWeight: 'normal' },
});
