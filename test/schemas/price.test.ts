import { createPriceSchema, formatPriceInput } from '@/schemas/price';

const priceSchema = createPriceSchema(100_000);

test.each([
  ['6.5', 650],
  ['19,99', 1999],
  ['1000', 100_000],
  [formatPriceInput(100_000), 100_000],
])('"%s" is %i cents', (text, expectedCents) => {
  expect(priceSchema.parse(text)).toBe(expectedCents);
});

test.each([
  ['', 'Enter a price, such as 6.50'],
  ['6.505', 'Enter a price, such as 6.50'],
  ['0', 'The price must be more than zero'],
  ['1000.01', 'The price can be at most S$1,000.00'],
])('"%s" is refused with "%s"', (text, expectedMessage) => {
  expect(priceSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});
