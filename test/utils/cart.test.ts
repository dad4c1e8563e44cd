import { getMaxQuantity, putLine, reviseLines } from '@/utils/cart';

import { buildMenu, buildMenuItem } from '../support/menus';

function buildLine(menuItemId: string, qty: number) {
  return { menuItemId, name: 'Nasi lemak ayam', qty, unitPriceCents: 650, note: '' };
}

test.each([
  [0, 20],
  [10, 20],
  [11, 19],
  [30, 0],
])('beside %i other items, an item is limited to %i', (otherCount, expectedMax) => {
  const lines = [buildLine('item-1', 1), buildLine('item-2', otherCount)];
  expect(getMaxQuantity(lines, 'item-1')).toBe(expectedMax);
});

test('a changed line keeps its position', () => {
  const lines = [buildLine('item-1', 1), buildLine('item-2', 1)];
  expect(putLine(lines, buildLine('item-1', 3))).toEqual([buildLine('item-1', 3), lines[1]]);
});

test('a quantity of 0 removes the line', () => {
  expect(putLine([buildLine('item-1', 1)], buildLine('item-1', 0))).toEqual([]);
});

test('a revision names what is sold out, gone or repriced', () => {
  const menu = buildMenu([
    buildMenuItem({ priceCents: 700 }),
    buildMenuItem({ id: 'item-2', available: false }),
  ]);
  const lines = [
    buildLine('item-1', 2),
    { ...buildLine('item-2', 1), name: 'Rendang set' },
    { ...buildLine('item-3', 1), name: 'Bandung' },
  ];

  expect(reviseLines(lines, menu)).toEqual({
    lines: [{ ...lines[0], unitPriceCents: 700 }],
    changes: [
      'Nasi lemak ayam is now S$7.00 (was S$6.50).',
      'Rendang set has sold out.',
      'Bandung is no longer on the menu.',
    ],
  });
});

test('a revision merges the lines of one item', () => {
  const { lines } = reviseLines([buildLine('item-1', 2), buildLine('item-1', 3)], buildMenu());
  expect(lines).toEqual([buildLine('item-1', 5)]);
});
