import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

export default function TabsLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} />;
}
