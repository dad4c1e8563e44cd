import { onlineManager, useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { refetchProduct } from '@/hooks/useProducts';
import { getErrorMessage, hasErrorStatus, NetworkError } from '@/services/api/errors';
import { findProductSnapshot, useScanHistoryStore } from '@/stores/scanHistoryStore';
import { normalizeBarcode } from '@/utils/barcode';

export type ScanFailure =
  | { type: 'invalid' }
  | { type: 'notFound' | 'offline'; barcode: string }
  | { type: 'error'; barcode: string; message: string; hasSavedProduct: boolean };

type ScanResult = ScanFailure | { type: 'found'; barcode: string };

interface Scanner {
  isPending: boolean;
  failure: ScanFailure | undefined;
  /** Takes camera events, and ignores them from a lookup's start until its result is dismissed. */
  handleCameraScan: (text: string) => void;
  /** Starts a lookup of typed text, or repeats one. */
  submitBarcode: (text: string) => void;
  dismissFailure: () => void;
}

// The pack is usually still in front of the camera when its result is dismissed.
export const RESCAN_DELAY_MS = 1500;

async function lookUpBarcode(text: string): Promise<ScanResult> {
  const barcode = normalizeBarcode(text);
  if (barcode === null) return { type: 'invalid' };

  const { recordScan } = useScanHistoryStore.getState();
  const hasSavedProduct = Boolean(findProductSnapshot(barcode)?.product);
  if (hasSavedProduct && !onlineManager.isOnline()) {
    recordScan(barcode);
    return { type: 'found', barcode };
  }

  try {
    recordScan(barcode, { product: await refetchProduct(barcode), fetchedAt: Date.now() });
    return { type: 'found', barcode };
  } catch (error) {
    if (hasErrorStatus(error, 404)) {
      recordScan(barcode, { product: null, fetchedAt: Date.now() });
      return { type: 'notFound', barcode };
    }
    recordScan(barcode);
    if (error instanceof NetworkError) {
      // With a weak signal, or just after a launch, the device still counts as online.
      if (hasSavedProduct) return { type: 'found', barcode };
      if (!onlineManager.isOnline()) return { type: 'offline', barcode };
    }
    return { type: 'error', barcode, message: getErrorMessage(error), hasSavedProduct };
  }
}

/** Looks up scanned or typed barcodes, records them, and opens the product that it finds. */
export function useScanner(): Scanner {
  const { haptics } = useAdapters();
  const { mutate, reset, data, variables, isPending } = useMutation({ mutationFn: lookUpBarcode });
  // Refs, because several camera events can arrive before the next render.
  const isCameraLocked = useRef(false);
  const lastDismissal = useRef<{ text?: string; time: number }>({ time: 0 });

  useFocusEffect(
    useCallback(() => {
      isCameraLocked.current = false;
      return () => {
        isCameraLocked.current = true;
        // This detaches a pending lookup, which would otherwise navigate from another screen.
        reset();
      };
    }, [reset])
  );

  function handleResult(result: ScanResult): void {
    if (result.type !== 'found') return haptics.playError();
    haptics.playSuccess();
    router.push(`/products/${result.barcode}`);
  }

  function submitBarcode(text: string): void {
    isCameraLocked.current = true;
    mutate(text, { onSuccess: handleResult });
  }

  function handleCameraScan(text: string): void {
    const dismissal = lastDismissal.current;
    const isRepeat = text === dismissal.text && Date.now() - dismissal.time < RESCAN_DELAY_MS;
    if (!isCameraLocked.current && !isRepeat) submitBarcode(text);
  }

  function dismissFailure(): void {
    lastDismissal.current = { text: variables, time: Date.now() };
    isCameraLocked.current = false;
    reset();
  }

  return {
    isPending,
    failure: data?.type === 'found' ? undefined : data,
    handleCameraScan,
    submitBarcode,
    dismissFailure,
  };
}
