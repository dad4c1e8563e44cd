import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { HoursEditor } from '@/components/partner/HoursEditor';
import type { WeeklyHours } from '@/utils/hours';

import { renderComponent } from '../../support/render';
import { buildDailyHours } from '../../support/restaurants';

const LUNCH = ['11:00', '14:30'];
const DINNER = ['17:00', '22:00'];

async function editMonday(...intervals: string[][]) {
  const onChange = jest.fn();
  function ControlledEditor() {
    const [hours, setHours] = useState<WeeklyHours | null>(buildDailyHours(...intervals));
    return <HoursEditor value={hours} onChange={onChange.mockImplementation(setHours)} />;
  }
  const { events } = await renderComponent(<ControlledEditor />);
  const press = (role: string, name: string | RegExp) =>
    events.press(screen.getByRole(role, { name }));
  await press('button', /^Monday/);
  return { press, getHours: () => onChange.mock.lastCall[0] };
}

test.each([
  ['Closed', []],
  ['24 hours', [['00:00', '00:00']]],
])('"%s" changes only the expanded day', async (label, expectedIntervals) => {
  const { press, getHours } = await editMonday(LUNCH);

  await press('radio', label);

  expect(getHours()).toEqual({ ...buildDailyHours(LUNCH), mon: expectedIntervals });
});

test('an added period starts after the last one', async () => {
  const { press, getHours } = await editMonday(LUNCH);

  await press('button', 'Add another period');

  expect(getHours().mon).toEqual([LUNCH, ['15:30', '18:30']]);
});

test('a period can be removed', async () => {
  const { press, getHours } = await editMonday(LUNCH, DINNER);

  await press('button', 'Remove period 1');

  expect(getHours().mon).toEqual([DINNER]);
});

test('a closing time past midnight names the next day', async () => {
  const { press } = await editMonday(DINNER);

  await press('button', 'Closes, 10:00 pm');
  fireEvent.changeText(screen.getByLabelText('Selected time'), '02:00');

  expect(screen.getByText('Closes after midnight, on Tuesday.')).toBeVisible();
});

test.each(['18:00', '02:00'])('lunch until %s overlaps dinner', async (closingTime) => {
  const { press } = await editMonday(LUNCH, DINNER);

  await press('button', 'Closes, 2:30 pm');
  fireEvent.changeText(screen.getByLabelText('Selected time'), closingTime);

  expect(screen.getByRole('alert')).toHaveTextContent("Monday's periods overlap");
});

test('a day is copied to the chosen days only', async () => {
  const { press, getHours } = await editMonday(LUNCH);
  await press('radio', 'Closed');

  await press('button', 'Copy to other days');
  await press('checkbox', 'Sunday');
  await press('button', 'Copy');

  expect(getHours()).toEqual({ ...buildDailyHours(LUNCH), mon: [], sun: [] });
});

test('"Hours not listed" gives null, and clearing it restores the hours', async () => {
  const { press, getHours } = await editMonday(LUNCH);

  await press('checkbox', 'Hours not listed');
  expect(getHours()).toBeNull();

  await press('checkbox', 'Hours not listed');
  expect(getHours()).toEqual(buildDailyHours(LUNCH));
});
