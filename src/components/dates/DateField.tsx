import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { VALUE_FORMATS } from '@/adapters/dateTimePicker/dateTimePicker';
import { Button, SelectField } from '@/components/ui';
import { formatDate } from '@/utils/dates';

interface DateFieldProps {
  label: string;
  /** "YYYY-MM-DD" */
  value: string | null;
  onChange: (value: string) => void;
  /** Offers a button that clears the date. */
  onClear?: () => void;
  placeholder?: string;
  error?: string;
}

export function DateField({
  label,
  value,
  onChange,
  onClear,
  placeholder = 'Choose a date',
  error,
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [initialValue, setInitialValue] = useState<string | null>(null);

  function openPicker(): void {
    setInitialValue(value || moment().format(VALUE_FORMATS.date));
  }

  return (
    <View>
      <SelectField
        label={label}
        value={value ? formatDate(value) : undefined}
        placeholder={placeholder}
        icon="calendar-outline"
        error={error}
        onPress={openPicker}
      />
      {onClear && value ? (
        <Button
          variant="link"
          label="Clear date"
          aria-label={`Clear date: ${label}`}
          onPress={onClear}
          style={styles.clearButton}
        />
      ) : null}
      {initialValue !== null && (
        <DateTimePicker
          mode="date"
          title={label}
          initialValue={initialValue}
          onConfirm={onChange}
          onClose={() => setInitialValue(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-end' },
});
