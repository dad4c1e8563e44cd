import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// Kept apart from registerApp, which Fast Refresh would otherwise run again for each new route.
const routeContext = require.context('../../../app', true, /\.tsx$/);

export function AppRouter(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}
