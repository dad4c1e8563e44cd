import { Dimensions } from 'react-native';

/**
 * Imitates a phone's text size setting, which a browser lacks. Chromium applies text-size-adjust
 * only while it emulates a phone.
 */
export function simulateFontScale(fontScale: number): void {
  const style = document.createElement('style');
  // On a phone, icons keep their size, and the system sizes the header's title.
  style.textContent = `
    body { text-size-adjust: ${fontScale * 100}% }
    [style*="font-family: ionicons"], h1[aria-level="1"] { text-size-adjust: 100% }`;
  document.head.append(style);

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
}
