import { render, screen, userEvent } from '@testing-library/react-native';

import { SearchField } from '@/components/ui';

test('the clear button empties the query', async () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Search" value="nasi" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('has no clear button while the query is empty', () => {
  render(<SearchField placeholder="Search" value="" onChangeText={jest.fn()} />);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
