import { onlineManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { AdaptersProvider, type Adapters } from '@/adapters/adapters';
import { AppRouter } from '@/components/app/AppRouter';
import { setApiUrl } from '@/services/api/apiUrl';
import type { ConnectivityListener } from '@/services/api/connectivity';

/** Everything that differs between the production entry and the dev entry. */
export interface AppDependencies {
  adapters: Adapters;
  apiUrl: string;
  subscribeToConnectivity: (listener: ConnectivityListener) => () => void;
}

export function registerApp({ adapters, apiUrl, subscribeToConnectivity }: AppDependencies): void {
  void SplashScreen.preventAutoHideAsync();
  setApiUrl(apiUrl);
  onlineManager.setEventListener(subscribeToConnectivity);
  registerRootComponent(() => (
    <AdaptersProvider adapters={adapters}>
      <AppRouter />
    </AdaptersProvider>
  ));
}
