import { fireEvent, screen } from '@testing-library/react-native';

import { DateField } from '@/components/dates/DateField';

import { renderComponent } from '../../support/render';

const onChange = jest.fn();

test('reports the picked date', async () => {
  const { events } = await renderComponent(
    <DateField label="Expiry" value="2027-08-31" onChange={onChange} />
  );

  await events.press(screen.getByRole('button', { name: 'Expiry, 31 Aug 2027' }));
  fireEvent.changeText(screen.getByLabelText('Selected date'), '2028-01-02');

  expect(onChange).toHaveBeenCalledWith('2028-01-02');
  expect(screen.queryByLabelText('Selected date')).toBeNull();
});

test('clears a date', async () => {
  const onClear = jest.fn();
  const { events } = await renderComponent(
    <DateField label="Expiry" value="2027-08-31" onChange={onChange} onClear={onClear} />
  );

  await events.press(screen.getByRole('button', { name: 'Clear date: Expiry' }));

  expect(onClear).toHaveBeenCalledTimes(1);
});
