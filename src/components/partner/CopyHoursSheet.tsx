import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Checkbox, Sheet, Text } from '@/components/ui';
import { formatDailyHours, WEEKDAY_NAMES, WEEKDAYS, type Weekday } from '@/utils/hours';
import type { DailyHours } from '@/utils/hoursEditing';

interface CopyHoursSheetProps {
  sourceDay: Weekday;
  dailyHours: DailyHours;
  onConfirm: (targetDays: Weekday[]) => void;
  onClose: () => void;
}

export function CopyHoursSheet({
  sourceDay,
  dailyHours,
  onConfirm,
  onClose,
}: CopyHoursSheetProps): ReactElement {
  const [targetDays, setTargetDays] = useState<Weekday[]>([]);
  const otherDays = WEEKDAYS.filter((day) => day !== sourceDay);

  function toggleDay(day: Weekday, isSelected: boolean): void {
    setTargetDays(isSelected ? [...targetDays, day] : targetDays.filter((other) => other !== day));
  }

  function handleConfirm(): void {
    onConfirm(targetDays);
    onClose();
  }

  return (
    <Sheet
      visible
      title={`Copy ${WEEKDAY_NAMES[sourceDay]} to`}
      onClose={onClose}
      footer={<Button label="Copy" disabled={targetDays.length === 0} onPress={handleConfirm} />}
    >
      <Text tone="secondary" align="center">
        {formatDailyHours(dailyHours)}
      </Text>
      <View>
        <Checkbox
          label="Every day"
          value={targetDays.length === otherDays.length}
          onChange={(isSelected) => setTargetDays(isSelected ? otherDays : [])}
        />
        {otherDays.map((day) => (
          <Checkbox
            key={day}
            label={WEEKDAY_NAMES[day]}
            value={targetDays.includes(day)}
            onChange={(isSelected) => toggleDay(day, isSelected)}
          />
        ))}
      </View>
    </Sheet>
  );
}
