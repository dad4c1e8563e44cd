import { fireEvent, screen } from '@testing-library/react-native';

import { TimeField } from '@/components/dates/TimeField';

import { renderComponent } from '../../support/render';

test('shows a 12-hour time and reports a 24-hour one', async () => {
  const onChange = jest.fn();
  const { events } = await renderComponent(
    <TimeField label="Closes" value="21:30" onChange={onChange} />
  );

  await events.press(screen.getByRole('button', { name: 'Closes, 9:30 pm' }));
  fireEvent.changeText(screen.getByLabelText('Selected time'), '22:00');

  expect(onChange).toHaveBeenCalledWith('22:00');
});
