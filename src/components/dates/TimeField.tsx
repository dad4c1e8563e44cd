import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { SelectField } from '@/components/ui';
import { formatTimeOfDay } from '@/utils/dates';

interface TimeFieldProps {
  label: string;
  /** Keeps `label` for screen readers and the picker's title only. */
  hideLabel?: boolean;
  /** 24-hour "HH:mm" */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <SelectField
        {...fieldProps}
        value={formatTimeOfDay(value)}
        icon="time-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          initialValue={value}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
