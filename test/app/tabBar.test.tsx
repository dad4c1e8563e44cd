import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { renderApp } from '../support/render';

test('the tab bar grows with the text size on Android, where its labels do', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  await renderApp('/account');

  let tabBar = screen.UNSAFE_getByProps({ role: 'tablist' }).parent!;
  while (typeof tabBar.type !== 'string') tabBar = tabBar.parent!;

  expect(tabBar).toHaveStyle({ height: Platform.OS === 'android' ? 76 : 60 });
});
