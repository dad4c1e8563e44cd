import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CheckIngredientsLink } from '@/components/products/CheckIngredientsLink';
import { StateView, Text } from '@/components/ui';

interface ProductNotFoundViewProps {
  barcode: string;
  compact?: boolean;
  onScanAnother: () => void;
}

export function ProductNotFoundView({
  barcode,
  compact,
  onScanAnother,
}: ProductNotFoundViewProps): ReactElement {
  return (
    <>
      <StateView
        compact={compact}
        illustration="magnifier"
        tint="blue"
        title="Not in database yet"
        message="Take a few photos of the pack and our team will check it."
        action={{
          label: 'Contribute photos',
          icon: 'camera-outline',
          onPress: () => router.push(`/contribute?barcode=${barcode}`),
        }}
        secondaryAction={{ label: 'Scan another', onPress: onScanAnother }}
      >
        <Text variant="captionStrong" tone="secondary" align="center">
          {barcode}
        </Text>
      </StateView>
      <CheckIngredientsLink />
    </>
  );
}
