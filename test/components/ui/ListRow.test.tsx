import { render, screen, within } from '@testing-library/react-native';

import { ListRow, Switch } from '@/components/ui';

test('keeps a trailing control outside the pressable area', () => {
  const control = <Switch label="Available" value onChange={jest.fn()} />;
  render(<ListRow title="Teh tarik" onPress={jest.fn()} trailing={control} />);

  expect(screen.getByRole('switch')).toBeOnTheScreen();
  expect(within(screen.getByRole('button')).queryByRole('switch')).toBeNull();
});

test('is not a button without onPress', () => {
  render(<ListRow title="Total" value="S$13.00" />);

  expect(screen.getByText('S$13.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('exposes the expanded state', () => {
  render(<ListRow title="Opening hours" expanded onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Opening hours' })).toBeExpanded();
});
