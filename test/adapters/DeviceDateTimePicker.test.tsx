import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker/dateTimePicker';
import { DeviceDateTimePicker } from '@/adapters/dateTimePicker/DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// The root layout loads the icon font; without it, each icon would load the font and re-render.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

const isIos = Platform.OS === 'ios';
const onConfirm = jest.fn();
const onClose = jest.fn();

function createPicker(props: Partial<DateTimePickerProps> = {}) {
  return (
    <DeviceDateTimePicker
      mode="date"
      title="Expiry"
      initialValue="2027-08-31"
      onConfirm={onConfirm}
      onClose={onClose}
      {...props}
    />
  );
}

function getNativeProps() {
  return isIos
    ? screen.UNSAFE_getByType(NativeDateTimePicker).props
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function confirmDate(date: Date) {
  if (!isIos) return getNativeProps().onValueChange({}, date);
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('opens on the initial date, in local time', () => {
  render(createPicker());

  expect(getNativeProps()).toMatchObject({
    value: new Date(2027, 7, 31),
  });
});

test('opens on the initial time', () => {
  render(createPicker({ mode: 'time', initialValue: '21:30' }));

  const { value } = getNativeProps();
  expect([value.getHours(), value.getMinutes()]).toEqual([21, 30]);
});

test.each([
  ['date', '2027-08-31', '2027-09-01'],
  ['time', '21:30', '00:05'],
] as const)('confirms a %s in local time, then closes', (mode, initialValue, expectedValue) => {
  render(createPicker({ mode, initialValue }));

  confirmDate(new Date(2027, 8, 1, 0, 5));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('confirms nothing when dismissed', () => {
  render(createPicker());

  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else getNativeProps().onDismiss();

  expect(onConfirm).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('uses the latest callback without opening another dialog', () => {
  const onLatestConfirm = jest.fn();
  render(createPicker());

  screen.rerender(createPicker({ onConfirm: onLatestConfirm }));
  confirmDate(new Date(2027, 8, 1));

  expect(onLatestConfirm).toHaveBeenCalledWith('2027-09-01');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
