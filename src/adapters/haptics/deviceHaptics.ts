import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticsAdapter } from '@/adapters/haptics/haptics';

// Three pulses. Android alternates pauses and pulses; iOS lists only the pause before each pulse.
const ALERT_PATTERN_MS = Platform.OS === 'ios' ? [0, 700, 700] : [0, 400, 300, 400, 300, 400];

function playFeedback(type: NotificationFeedbackType): void {
  // Feedback only accompanies a visible result, so a missing vibrator is not an error.
  notificationAsync(type).catch(() => undefined);
}

export const deviceHaptics: HapticsAdapter = {
  playSuccess: () => playFeedback(NotificationFeedbackType.Success),
  playError: () => playFeedback(NotificationFeedbackType.Error),
  playAlert: () => Vibration.vibrate(ALERT_PATTERN_MS),
};
