import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { SelectField } from '@/components/ui';
import { formatTimeOfDay } from '@/utils/dates';

interface TimeFieldProps {
  label: string;
  /** 24-hour "HH:mm" */
  value: string;
  onChange: (value: string) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <SelectField
        label={label}
        value={formatTimeOfDay(value)}
        icon="time-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          initialValue={value}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
