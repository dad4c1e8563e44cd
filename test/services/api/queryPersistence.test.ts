import { dehydrate, QueryClient } from '@tanstack/react-query';

import { serializeQueryCache } from '@/services/api/queryPersistence';

/** Serializes one query per value, each newer than the one before. */
function serializeValues(values: unknown[]) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  values.forEach((value, index) => client.setQueryData([index], value, { updatedAt: index + 1 }));
  return serializeQueryCache({ buster: '', timestamp: 0, clientState: dehydrate(client) });
}

function parseValues(json: string) {
  return JSON.parse(json).clientState.queries.map((query: any) => query.state.data);
}

test('only the 150 most recent queries are saved', () => {
  const values = parseValues(serializeValues([...Array(200).keys()]));

  expect(values).toHaveLength(150);
  expect(Math.min(...values)).toBe(50);
});

test("Chinese text stays under Android's 2 MB row limit", () => {
  const json = serializeValues(Array(100).fill('拉面'.repeat(10_000)));

  expect(parseValues(json).length).toBeGreaterThan(0);
  expect(Buffer.byteLength(json)).toBeLessThan(2_000_000);
});

test('an oversized query does not displace older ones', () => {
  expect(parseValues(serializeValues(['small', 'x'.repeat(700_000)]))).toEqual(['small']);
});

test('only the first five pages of a list are saved', () => {
  const pages = [...Array(8).keys()];
  const expectedPages = pages.slice(0, 5);

  expect(parseValues(serializeValues([{ pages, pageParams: pages }]))).toEqual([
    { pages: expectedPages, pageParams: expectedPages },
  ]);
});
