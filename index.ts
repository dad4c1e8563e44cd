import { deviceAdapters } from '@/adapters/deviceAdapters';
import { registerApp } from '@/registerApp';
import { readConfiguredApiUrl } from '@/services/api/apiUrl';
import { subscribeToConnectivity } from '@/services/api/connectivity';

registerApp({ adapters: deviceAdapters, apiUrl: readConfiguredApiUrl(), subscribeToConnectivity });
