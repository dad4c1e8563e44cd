import { getDishArtwork } from '@/utils/dishArtwork';

test.each([
  ['Beef noodle soup', 'Mains', 'noodles'],
  ['Steak', 'Grill', 'plate'],
  ['House special', 'Drinks', 'softDrink'],
])('"%s" in %s is drawn as %s', (name, category, expectedIllustration) => {
  expect(getDishArtwork(name, category).illustration).toBe(expectedIllustration);
});
