import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Product } from '@/services/products';
import { createPersistOptions, MAX_STORED_CHARACTER_COUNT } from '@/stores/persistence';
import { getProductStatus, type ProductStatus } from '@/utils/productStatus';

/** The server's latest answer for a barcode. */
export interface ProductSnapshot {
  /** Null if the barcode was not in the database. */
  product: Product | null;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

export interface Scan {
  barcode: string;
  /** Milliseconds since the epoch. */
  scannedAt: number;
  /** Null if the scan showed no product. */
  statusAtScan: ProductStatus | null;
  /** Absent until the server has answered for this barcode. */
  snapshot?: ProductSnapshot;
}

interface ScanHistoryState {
  /** Newest first, one for each barcode. */
  scans: Scan[];
  /** Without `snapshot`, the scan keeps the one from an earlier scan of `barcode`. */
  recordScan: (barcode: string, snapshot?: ProductSnapshot) => void;
  /** Does nothing if `barcode` is not in the history. */
  updateSnapshot: (barcode: string, snapshot: ProductSnapshot) => void;
  clearScans: () => void;
}

export const MAX_SCAN_COUNT = 100;

function truncateScans(scans: Scan[]): Scan[] {
  let characterCount = 0;
  return scans.slice(0, MAX_SCAN_COUNT).filter((scan) => {
    characterCount += JSON.stringify(scan).length;
    return characterCount <= MAX_STORED_CHARACTER_COUNT;
  });
}

/** Each scan holds its own copy of the product, which the query cache's limits cannot evict. */
export const useScanHistoryStore = create<ScanHistoryState>()(
  persist(
    (set) => ({
      scans: [],
      recordScan: (barcode, snapshot = findProductSnapshot(barcode)) => {
        const scannedAt = Date.now();
        const product = snapshot?.product;
        const statusAtScan = product ? getProductStatus(product, scannedAt) : null;
        set(({ scans }) => ({
          scans: truncateScans([
            { barcode, scannedAt, statusAtScan, snapshot },
            ...scans.filter((scan) => scan.barcode !== barcode),
          ]),
        }));
      },
      updateSnapshot: (barcode, snapshot) =>
        set(({ scans }) => ({
          scans: truncateScans(
            scans.map((scan) => (scan.barcode === barcode ? { ...scan, snapshot } : scan))
          ),
        })),
      clearScans: () => set({ scans: [] }),
    }),
    createPersistOptions({
      name: 'scanHistory',
      version: 1,
      partialize: ({ scans }: ScanHistoryState) => ({ scans }),
    })
  )
);

export function findProductSnapshot(barcode: string): ProductSnapshot | undefined {
  return useScanHistoryStore.getState().scans.find((scan) => scan.barcode === barcode)?.snapshot;
}
