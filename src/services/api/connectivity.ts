import NetInfo from '@react-native-community/netinfo';

import { resolveApiUrl } from '@/services/api/apiUrl';

export type ConnectivityListener = (isOnline: boolean) => void;

/** Reports whether the API is reachable, until the returned function is called. */
export function subscribeToConnectivity(listener: ConnectivityListener): () => void {
  // The default check and Android's own both ask a Google host, which China blocks.
  NetInfo.configure({
    reachabilityUrl: resolveApiUrl('/health'),
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  // null means that the check is still running.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false)
  );
}
