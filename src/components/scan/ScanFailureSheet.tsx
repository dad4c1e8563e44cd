import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProductNotFoundView } from '@/components/products/ProductNotFoundView';
import { Sheet, StateView, Text, type ButtonAction } from '@/components/ui';
import type { ScanFailure } from '@/hooks/useScanner';
import { INVALID_BARCODE_MESSAGE } from '@/utils/barcode';

interface ScanFailureSheetProps {
  failure: ScanFailure;
  onRetry: (barcode: string) => void;
  onEnterBarcode: () => void;
  onClose: () => void;
}

/** Why a scan opened no product, and what to do next. */
export function ScanFailureSheet(props: ScanFailureSheetProps): ReactElement {
  return (
    <Sheet visible hideTitle title="Scan result" onClose={props.onClose}>
      <FailureView {...props} />
    </Sheet>
  );
}

function FailureView({
  failure,
  onRetry,
  onEnterBarcode,
  onClose,
}: ScanFailureSheetProps): ReactElement {
  const scanAction: ButtonAction = { label: 'Scan another', onPress: onClose };

  if (failure.type === 'invalid') {
    return (
      <StateView
        compact
        illustration="barcode"
        tint="peach"
        title={INVALID_BARCODE_MESSAGE}
        message="Flatten the pack and scan it again, or type the digits under the bars."
        action={{ label: 'Scan again', onPress: onClose }}
        secondaryAction={{ label: 'Type the barcode', onPress: onEnterBarcode }}
      />
    );
  }

  const { barcode } = failure;
  if (failure.type === 'notFound') {
    return <ProductNotFoundView compact barcode={barcode} onScanAnother={onClose} />;
  }

  const retryAction: ButtonAction = { label: 'Try again', onPress: () => onRetry(barcode) };
  const barcodeText = (
    <Text variant="captionStrong" tone="secondary" align="center">
      {barcode}
    </Text>
  );
  if (failure.type === 'error') {
    const savedAction: ButtonAction = {
      label: 'See saved result',
      onPress: () => router.push(`/products/${barcode}`),
    };
    return (
      <StateView
        compact
        kind="error"
        title="We couldn't look this up"
        message={failure.message}
        action={retryAction}
        secondaryAction={failure.hasSavedProduct ? savedAction : scanAction}
      >
        {barcodeText}
      </StateView>
    );
  }

  return (
    <StateView
      compact
      kind="offline"
      message="We kept this barcode in your scan history. Open it there when you're back online."
      action={retryAction}
      secondaryAction={scanAction}
    >
      {barcodeText}
    </StateView>
  );
}
