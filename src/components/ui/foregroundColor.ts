import { COLORS, TONES, type Tone } from '@/theme';

export type ForegroundTone = Tone | 'default' | 'secondary' | 'inverse';

export function getForegroundColor(tone: ForegroundTone = 'default'): string {
  switch (tone) {
    case 'default':
      return COLORS.text;
    case 'secondary':
      return COLORS.textSecondary;
    case 'inverse':
      return COLORS.textInverse;
    default:
      return TONES[tone].foreground;
  }
}
