import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { ProductEditor } from '@/components/staff/products/ProductEditor';
import { useStaffProduct } from '@/hooks/useStaffProducts';

const TITLE = 'Product';

function StaffProductForm({ barcode }: { barcode: string }): ReactElement {
  const query = useStaffProduct(barcode);

  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(product) => (
        <ProductEditor
          barcode={product?.barcode ?? barcode}
          product={product}
          refetchProduct={async () => (await query.refetch({ throwOnError: true })).data ?? null}
        />
      )}
    </QueryBoundary>
  );
}

export default function StaffProductRoute(): ReactElement {
  const { barcode } = useLocalSearchParams<{ barcode: string }>();
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <StaffProductForm key={barcode} barcode={barcode} />
    </RoleGate>
  );
}
