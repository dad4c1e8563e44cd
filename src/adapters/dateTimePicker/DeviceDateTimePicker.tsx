import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { VALUE_FORMATS, type DateTimePickerProps } from '@/adapters/dateTimePicker/dateTimePicker';
import { DateTimeSheet } from '@/adapters/dateTimePicker/DateTimeSheet';

type Mode = DateTimePickerProps['mode'];

// Times are placed on a day without a daylight saving change, so that each one exists.
const TIME_REFERENCE_DATE = '2025-01-15';

// Both conversions use the device's zone, as the native pickers do, so no value shifts by a day.
function toLocalDate(value: string, mode: Mode): Date {
  return moment(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`).toDate();
}

function toValue(date: Date, mode: Mode): string {
  return moment(date).format(VALUE_FORMATS[mode]);
}

// The library's declarative component reopens Android's dialog whenever a callback prop changes.
function AndroidDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onClose,
}: DateTimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => {
    onConfirm(toValue(date, mode));
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toLocalDate(initialValue, mode),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: onClose,
      onError: onClose,
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode } = props;
  return (
    <DateTimeSheet
      {...props}
      renderInput={(draft, onDraftChange) => (
        // The inline calendar needs 320 points, which the sheet lacks on a small phone.
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          themeVariant="light"
          value={toLocalDate(draft, mode)}
          onValueChange={(_event, date) => onDraftChange(toValue(date, mode))}
          style={styles.spinner}
        />
      )}
    />
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
