import { COLORS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SCREEN_GUTTER = SPACING.lg;

export const MIN_TOUCH_SIZE = 44;

export const RADII = { input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const OUTLINE = { borderWidth: 1, borderColor: COLORS.outline } as const;

export const HARD_SHADOW = { boxShadow: `2px 3px 0px ${COLORS.outline}` } as const;
