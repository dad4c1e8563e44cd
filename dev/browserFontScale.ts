import { Dimensions } from 'react-native';

/**
 * Imitates a phone's text size setting, which a browser lacks. Chromium applies text-size-adjust
 * only while it emulates a phone.
 */
export function simulateFontScale(fontScale: number): void {
  const style = document.createElement('style');
  // Icons are glyphs, but they keep their size on a phone.
  style.textContent = `
    body { text-size-adjust: ${fontScale * 100}% }
    [style*="font-family: ionicons"] { text-size-adjust: 100% }`;
  document.head.append(style);

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
}
