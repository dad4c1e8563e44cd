export const COLORS = {
  background: '#FFF8E7',
  surface: '#FFFEFA',
  text: '#1A1A1D',
  textSecondary: '#57534E',
  textInverse: '#FFFEFA',
  outline: '#1A1A1D',
  primary: '#1A1A1D',
  divider: '#E7DFC8',
  muted: '#EFE9D8',
  overlay: 'rgba(26, 26, 29, 0.5)',
} as const;

/** Status colours. Each pair has a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: { foreground: COLORS.textSecondary, background: COLORS.muted },
  success: { foreground: '#166534', background: '#E0F3DA' },
  info: { foreground: '#1D4ED8', background: '#DBEAFE' },
  warning: { foreground: '#92400E', background: '#FEF3C7' },
  danger: { foreground: '#B91C1C', background: '#FEE2E2' },
} as const;

export type Tone = keyof typeof TONES;

/** Backgrounds for illustrations. They never express a status. */
export const TINTS = {
  yellow: '#FCE7B2',
  green: '#DDF0D5',
  peach: '#FBDDD2',
  blue: '#DCEAF6',
  purple: '#EAE1F5',
} as const;

export type Tint = keyof typeof TINTS;
