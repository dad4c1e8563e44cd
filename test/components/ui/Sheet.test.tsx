import { act, render, screen, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { ConfirmationDialog, OptionSheet, Sheet } from '@/components/ui';

const onClose = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Returns whether the most recent listener consumed the event. */
function pressHardwareBack() {
  const listener = addBackListener.mock.lastCall?.[1] as () => boolean;
  return listener();
}

test('renders nothing while not visible', () => {
  render(<Sheet visible={false} title="Filters" onClose={onClose} />);

  expect(screen.toJSON()).toBeNull();
});

test('the close button calls onClose', async () => {
  render(<Sheet visible title="Filters" onClose={onClose} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hardware back closes the sheet instead of the screen', () => {
  render(<Sheet visible title="Filters" onClose={onClose} />);

  expect(pressHardwareBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a loading ConfirmationDialog blocks hardware back', () => {
  render(
    <ConfirmationDialog
      visible
      loading
      title="Cancel this order?"
      message="We will refund you in full."
      confirmLabel="Cancel order"
      onConfirm={jest.fn()}
      onCancel={onClose}
    />
  );

  expect(pressHardwareBack()).toBe(true);
  expect(onClose).not.toHaveBeenCalled();
});

test('OptionSheet reports the pressed option and closes', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'SG', label: 'Singapore' },
    { value: 'JP', label: 'Japan' },
  ];
  render(
    <OptionSheet
      visible
      title="Country"
      options={options}
      value="SG"
      onChange={onChange}
      onClose={onClose}
    />
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Japan', checked: false }));

  expect(onChange).toHaveBeenCalledWith('JP');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('is unmounted while another screen covers its own', () => {
  renderRouter({
    _layout: () => <Stack />,
    index: () => <Sheet visible title="Your cart" onClose={onClose} />,
    other: () => null,
  });

  act(() => router.push('/other'));
  expect(screen.queryByText('Your cart', { includeHiddenElements: true })).toBeNull();

  act(() => router.back());
  expect(screen.getByText('Your cart')).toBeOnTheScreen();
});
