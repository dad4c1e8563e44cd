import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/dates/TimeField';
import { Button, ButtonRow, Text } from '@/components/ui';
import { SPACING } from '@/theme';
import { WEEKDAY_NAMES, type Weekday } from '@/utils/hours';
import { getNextWeekday } from '@/utils/hoursEditing';

interface OpeningIntervalFieldsProps {
  day: Weekday;
  /** Index of the interval within its day. */
  index: number;
  /** [opening, closing], as "HH:mm" */
  value: string[];
  onChange: (value: string[]) => void;
  onRemove?: () => void;
}

export function OpeningIntervalFields({
  day,
  index,
  value: [openingTime = '00:00', closingTime = '00:00'],
  onChange,
  onRemove,
}: OpeningIntervalFieldsProps): ReactElement {
  const isPastMidnight = closingTime <= openingTime && closingTime !== '00:00';

  return (
    <View style={styles.fields}>
      <ButtonRow>
        <TimeField
          label={index === 0 ? 'Opens' : 'Opens again'}
          value={openingTime}
          onChange={(time) => onChange([time, closingTime])}
        />
        <TimeField
          label="Closes"
          value={closingTime}
          onChange={(time) => onChange([openingTime, time])}
        />
      </ButtonRow>
      {isPastMidnight && (
        <Text variant="caption" tone="secondary">
          Closes after midnight, on {WEEKDAY_NAMES[getNextWeekday(day)]}.
        </Text>
      )}
      {onRemove && (
        <Button
          variant="link"
          tone="danger"
          label="Remove"
          aria-label={`Remove period ${index + 1}`}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  removeButton: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
