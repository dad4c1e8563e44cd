import { resolveApiUrl } from '@/services/api/apiUrl';
import type { ConnectivityListener } from '@/services/api/connectivity';

const POLL_INTERVAL_MS = 1000;

/**
 * Polls /health. NetInfo trusts `navigator.onLine`, which is always false on a computer whose only
 * network interface is loopback.
 */
export function subscribeToBrowserConnectivity(listener: ConnectivityListener): () => void {
  const timer = setInterval(() => {
    fetch(resolveApiUrl('/health'), { method: 'HEAD' }).then(
      (response) => listener(response.ok),
      () => listener(false)
    );
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
