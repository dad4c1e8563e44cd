import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { ProductNotFoundView } from '@/components/products/ProductNotFoundView';
import { ProductResult } from '@/components/products/ProductResult';
import { ProductSkeleton } from '@/components/products/ProductSkeleton';
import { Screen, StateView } from '@/components/ui';
import { useProduct } from '@/hooks/useProducts';
import { INVALID_BARCODE_MESSAGE, normalizeBarcode } from '@/utils/barcode';

const TITLE = 'Product';

/** Returns to the scanner, or replaces this screen with it if it is not in the stack. */
function openScanner(): void {
  router.dismissTo('/scan');
}

export default function ProductRoute(): ReactElement {
  const barcode = normalizeBarcode(useLocalSearchParams<{ barcode: string }>().barcode);
  if (barcode !== null) return <ProductLoader barcode={barcode} />;

  return (
    <Screen title={TITLE}>
      <StateView
        illustration="barcode"
        tint="peach"
        title={INVALID_BARCODE_MESSAGE}
        message="This link doesn't lead to a product."
        action={{ label: 'Scan a barcode', onPress: openScanner }}
      />
    </Screen>
  );
}

function ProductLoader({ barcode }: { barcode: string }): ReactElement {
  const query = useProduct(barcode);

  return (
    <QueryBoundary
      query={query}
      screenTitle={TITLE}
      skeleton={<ProductSkeleton />}
      notFound={<ProductNotFoundView barcode={barcode} onScanAnother={openScanner} />}
    >
      {(product) => <ProductResult product={product} query={query} onScanAnother={openScanner} />}
    </QueryBoundary>
  );
}
