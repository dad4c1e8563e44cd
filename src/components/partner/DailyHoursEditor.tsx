import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddRow, Button, Chip, ChipRow } from '@/components/ui';
import { SPACING } from '@/theme';
import type { Weekday } from '@/utils/hours';
import {
  appendInterval,
  DAY_MODE_HOURS,
  getDayMode,
  MAX_DAILY_INTERVAL_COUNT,
  type DailyHours,
  type DayMode,
} from '@/utils/hoursEditing';

import { OpeningIntervalFields } from './OpeningIntervalFields';

interface DailyHoursEditorProps {
  day: Weekday;
  value: DailyHours;
  onChange: (value: DailyHours) => void;
  onCopy: () => void;
}

const MODE_OPTIONS: readonly { mode: DayMode; label: string }[] = [
  { mode: 'open', label: 'Open' },
  { mode: 'allDay', label: '24 hours' },
  { mode: 'closed', label: 'Closed' },
];

export function DailyHoursEditor({
  day,
  value,
  onChange,
  onCopy,
}: DailyHoursEditorProps): ReactElement {
  const currentMode = getDayMode(value);

  function replaceInterval(index: number, replacements: DailyHours): void {
    onChange([...value.slice(0, index), ...replacements, ...value.slice(index + 1)]);
  }

  return (
    <View style={styles.editor}>
      <ChipRow wrap>
        {MODE_OPTIONS.map(({ mode, label }) => (
          <Chip
            key={mode}
            role="radio"
            label={label}
            selected={mode === currentMode}
            onPress={() => mode !== currentMode && onChange(DAY_MODE_HOURS[mode])}
          />
        ))}
      </ChipRow>
      {currentMode === 'open' &&
        value.map((interval, index) => (
          <OpeningIntervalFields
            key={index}
            day={day}
            index={index}
            value={interval}
            onChange={(changedInterval) => replaceInterval(index, [changedInterval])}
            onRemove={value.length > 1 ? () => replaceInterval(index, []) : undefined}
          />
        ))}
      {currentMode === 'open' && value.length < MAX_DAILY_INTERVAL_COUNT && (
        <AddRow label="Add another period" onPress={() => onChange(appendInterval(value))} />
      )}
      <Button variant="link" icon="copy-outline" label="Copy to other days" onPress={onCopy} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
