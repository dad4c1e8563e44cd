import type { CSSProperties, ReactElement } from 'react';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker/dateTimePicker';
import { DateTimeSheet } from '@/adapters/dateTimePicker/DateTimeSheet';
import { COLORS, FONT_FAMILIES, RADII, SPACING } from '@/theme';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <DateTimeSheet
      {...props}
      renderInput={(draft, onDraftChange) => (
        // The sheet's portal renders one update late, which would reset a controlled input's caret.
        <input
          type={props.mode}
          aria-label={`Selected ${props.mode}`}
          defaultValue={draft}
          onChange={({ target }) => onDraftChange(target.value)}
          style={INPUT_STYLE}
        />
      )}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  padding: `${SPACING.md}px ${SPACING.lg}px`,
  border: `1px solid ${COLORS.outline}`,
  borderRadius: RADII.input,
  background: COLORS.surface,
  color: COLORS.text,
  font: `16px ${FONT_FAMILIES.regular}`,
};
