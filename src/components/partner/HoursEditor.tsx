import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox, FieldError, ListGroup, ListRow } from '@/components/ui';
import { SPACING } from '@/theme';
import {
  formatDailyHours,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type Weekday,
  type WeeklyHours,
} from '@/utils/hours';
import { CLOSED_WEEK, copyDailyHours, hasOverlap } from '@/utils/hoursEditing';

import { CopyHoursSheet } from './CopyHoursSheet';
import { DailyHoursEditor } from './DailyHoursEditor';

interface HoursEditorProps {
  /** Null means that the hours are not listed. */
  value: WeeklyHours | null;
  onChange: (value: WeeklyHours | null) => void;
  /** Removes the "Hours not listed" choice. */
  isRequired?: boolean;
}

/** A controlled field for a week's opening hours, with one day expanded at a time. */
export function HoursEditor({
  value,
  onChange,
  isRequired = false,
}: HoursEditorProps): ReactElement {
  const [expandedDay, setExpandedDay] = useState<Weekday | null>(null);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  // Clearing "Hours not listed" restores these, so a mistaken tap loses nothing.
  const [unlistedHours, setUnlistedHours] = useState(CLOSED_WEEK);

  function toggleListing(): void {
    if (value) setUnlistedHours(value);
    onChange(value ? null : unlistedHours);
  }

  return (
    <View style={styles.editor}>
      {value && (
        <ListGroup>
          {WEEKDAYS.map((day) => (
            <View key={day}>
              <ListRow
                title={WEEKDAY_NAMES[day]}
                strong={day === expandedDay}
                value={formatDailyHours(value[day], '\n')}
                aria-label={`${WEEKDAY_NAMES[day]}, ${formatDailyHours(value[day])}`}
                expanded={day === expandedDay}
                onPress={() => setExpandedDay(day === expandedDay ? null : day)}
              />
              {hasOverlap(value[day]) && (
                <View style={styles.dayError}>
                  <FieldError message={`${WEEKDAY_NAMES[day]}'s periods overlap`} />
                </View>
              )}
              {day === expandedDay && (
                <DailyHoursEditor
                  day={day}
                  value={value[day]}
                  onChange={(dailyHours) => onChange({ ...value, [day]: dailyHours })}
                  onCopy={() => setIsCopySheetOpen(true)}
                />
              )}
            </View>
          ))}
        </ListGroup>
      )}
      {!isRequired && (
        <Checkbox label="Hours not listed" value={value === null} onChange={toggleListing} />
      )}
      {value && expandedDay && isCopySheetOpen && (
        <CopyHoursSheet
          sourceDay={expandedDay}
          dailyHours={value[expandedDay]}
          onConfirm={(targetDays) => onChange(copyDailyHours(value, expandedDay, targetDays))}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.xs },
  dayError: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
