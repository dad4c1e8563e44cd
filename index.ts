import { deviceAdapters } from '@/adapters/deviceAdapters';
import { limitImageCache } from '@/adapters/limitImageCache';
import { registerApp } from '@/registerApp';
import { readConfiguredApiUrl } from '@/services/api/apiUrl';
import { subscribeToConnectivity } from '@/services/api/connectivity';

limitImageCache();
registerApp({ adapters: deviceAdapters, apiUrl: readConfiguredApiUrl(), subscribeToConnectivity });
