import type { HapticsAdapter } from '@/adapters/haptics/haptics';

/** Console messages, which Playwright reads through the page's `console` event. */
export const browserHaptics: HapticsAdapter = {
  playSuccess: () => console.info('haptics: success'),
  playError: () => console.info('haptics: error'),
  playAlert: () => console.info('haptics: alert'),
};
