import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['loading', 'disabled'])('ignores presses while %s', async (propName) => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('includes trailingText in the accessible name', () => {
  render(<Button label="View cart" trailingText="S$13.00" onPress={jest.fn()} />);

  expect(screen.getByLabelText('View cart, S$13.00')).toBeOnTheScreen();
});
