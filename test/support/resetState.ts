import AsyncStorage from '@react-native-async-storage/async-storage';

import { setApiUrl } from '@/services/api/apiUrl';
import { queryClient } from '@/services/api/queryClient';

import { installFakeNetwork, TEST_API_URL } from './fakeNetwork';
import { installFakeWebSocket } from './fakeWebSocket';
import { resetMemoryState } from './memoryState';

setApiUrl(TEST_API_URL);

// Retries would hide a failing reply, and garbage collection timers would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  resetMemoryState();
  installFakeNetwork();
  installFakeWebSocket();
  await AsyncStorage.clear();
});
