import { pluralize } from '@/utils/pluralize';

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1200, '1,200 items'],
])('%i is shown as %s', (count, expected) => {
  expect(pluralize(count, 'item')).toBe(expected);
});

test('an irregular plural can be given', () => {
  expect(pluralize(2, 'person', 'people')).toBe('2 people');
});
