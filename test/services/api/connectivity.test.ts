import NetInfo from '@react-native-community/netinfo';

import { subscribeToConnectivity } from '@/services/api/connectivity';

test("reachability is checked against the API's own host", () => {
  subscribeToConnectivity(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.dulang.test/health' })
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s is online: %s', (isConnected, isInternetReachable, expected) => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });

  expect(listener).toHaveBeenLastCalledWith(expected);
});
