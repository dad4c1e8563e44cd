import { MAX_SCAN_COUNT, useScanHistoryStore } from '@/stores/scanHistoryStore';

import { BARCODE, buildProduct, seedScan } from '../support/products';

const getScans = () => useScanHistoryStore.getState().scans;

test('moves a rescanned barcode to the front instead of duplicating it', () => {
  seedScan(buildProduct());
  seedScan(buildProduct({ barcode: '12345670' }));
  seedScan(buildProduct());
  expect(getScans().map((scan) => scan.barcode)).toEqual([BARCODE, '12345670']);
});

test('keeps the saved product and its fetch time when a rescan has no response', () => {
  seedScan(buildProduct(), 1000);
  useScanHistoryStore.getState().recordScan(BARCODE);
  expect(getScans()[0]?.snapshot).toEqual({ product: buildProduct(), fetchedAt: 1000 });
});

test('does not add a product that was only viewed', () => {
  useScanHistoryStore.getState().updateSnapshot(BARCODE, { product: buildProduct(), fetchedAt: 1 });
  expect(getScans()).toEqual([]);
});

test('drops the oldest scan beyond the maximum count', () => {
  for (let index = 0; index <= MAX_SCAN_COUNT; index += 1) {
    seedScan(buildProduct({ barcode: String(index) }));
  }
  expect(getScans()).toHaveLength(MAX_SCAN_COUNT);
  expect(getScans().at(-1)?.barcode).toBe('1');
});

test("stays under Android's 2 MB row limit with the longest ingredient lists", () => {
  const ingredientText = '糖'.repeat(10_000);
  for (let index = 0; index < MAX_SCAN_COUNT; index += 1) {
    seedScan(buildProduct({ barcode: String(index), ingredientText }));
  }
  expect(new TextEncoder().encode(JSON.stringify(getScans())).length).toBeLessThan(2_000_000);
  expect(getScans()[0]?.barcode).toBe(String(MAX_SCAN_COUNT - 1));
});
