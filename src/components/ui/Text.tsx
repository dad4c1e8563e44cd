import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '@/theme';

import { getForegroundColor, type ForegroundTone } from './foregroundColor';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  align?: 'left' | 'center' | 'right';
  'aria-live'?: 'polite';
}

const HEADING_VARIANTS: readonly TextVariant[] = ['title', 'heading', 'nameLarge'];
const MAX_FONT_SCALE = 2;

const IsNestedContext = createContext(false);

/** Text in a theme style. A nested Text inherits the `variant` and `tone` that it omits. */
export function Text({ variant, tone, align, style, ...textProps }: TextProps): ReactElement {
  const isNested = useContext(IsNestedContext);
  const isHeading = !isNested && variant !== undefined && HEADING_VARIANTS.includes(variant);

  return (
    <IsNestedContext value>
      <NativeText
        role={isHeading ? 'heading' : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // Unlike View, the native Text ignores `aria-live`.
        accessibilityLiveRegion={textProps['aria-live']}
        {...textProps}
        style={[
          (variant || !isNested) && TEXT_STYLES[variant ?? 'body'],
          (tone || !isNested) && { color: getForegroundColor(tone) },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
