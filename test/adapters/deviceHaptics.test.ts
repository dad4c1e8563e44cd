import { notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { deviceHaptics } from '@/adapters/haptics/deviceHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['playSuccess', 'success'],
  ['playError', 'error'],
] as const)('%s plays the %s feedback', (method, expectedType) => {
  deviceHaptics[method]();

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});

test("an alert is three pulses in the platform's pattern format", () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

  deviceHaptics.playAlert();

  expect(vibrate.mock.calls[0]?.[0]).toHaveLength(Platform.OS === 'ios' ? 3 : 6);
});
