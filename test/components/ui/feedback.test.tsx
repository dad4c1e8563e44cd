import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, showConfirmationToast, StateView, Timeline, ToastHost } from '@/components/ui';

afterEach(() => {
  jest.useRealTimers();
});

test('a danger Banner is announced', () => {
  render(<Banner tone="danger" title="Payment declined." message="You have not been charged." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Payment declined. You have not been charged.'
  );
});

test('the offline StateView has default text and runs its action', async () => {
  const onPress = jest.fn();
  render(<StateView kind="offline" action={{ label: 'Try again', onPress }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Timeline states the status of each step in words', () => {
  render(
    <Timeline
      steps={[
        { title: 'Paid', status: 'complete', time: '12:04 pm' },
        { title: 'Collected', status: 'pending' },
      ]}
    />
  );

  expect(screen.getByLabelText('Paid, done, 12:04 pm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Collected, not yet')).toBeOnTheScreen();
});

test('a toast hides after its timeout', () => {
  jest.useFakeTimers();
  render(<ToastHost />);

  act(() => showConfirmationToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
