import { render, screen, userEvent } from '@testing-library/react-native';

import { Checkbox, Chip, OptionTile, Stepper, Switch, UnderlineTabs } from '@/components/ui';

const onChange = jest.fn();

test.each([
  ['checkbox', Checkbox],
  ['switch', Switch],
])('a checked %s reports false when pressed', async (role, Control) => {
  render(<Control label="Sold out" value onChange={onChange} />);

  await userEvent.press(screen.getByRole(role, { name: 'Sold out', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a selectable Chip is a checkbox', () => {
  render(<Chip label="Open now" selected removable onPress={onChange} />);

  expect(screen.getByRole('checkbox', { name: 'Open now' })).toBeChecked();
});

test('a dropdown Chip is a button even while selected', () => {
  render(<Chip label="Malay" selected dropdown onPress={onChange} />);

  expect(screen.getByRole('button', { name: 'Malay' })).toBeOnTheScreen();
});

test('a selectable OptionTile is a radio button named by its title and caption', () => {
  render(<OptionTile title="Goat" caption="S$240" selected onPress={onChange} />);

  expect(screen.getByRole('radio', { name: 'Goat, S$240' })).toBeChecked();
});

test('UnderlineTabs reports the value of the pressed tab', async () => {
  const options = [
    { value: 'new', label: 'New' },
    { value: 'ready', label: 'Ready', count: 2 },
  ];
  render(<UnderlineTabs options={options} value="new" onChange={onChange} />);

  await userEvent.press(screen.getByRole('tab', { name: 'Ready 2', selected: false }));

  expect(onChange).toHaveBeenCalledWith('ready');
});

test.each([
  { value: 1, expected: 2 },
  { value: 7, expected: 6 },
])('a Stepper at its limit of $value only changes to $expected', async ({ value, expected }) => {
  render(<Stepper label="shares" value={value} min={1} max={7} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Decrease shares' }));
  await userEvent.press(screen.getByRole('button', { name: 'Increase shares' }));

  expect(onChange.mock.calls).toEqual([[expected]]);
});
