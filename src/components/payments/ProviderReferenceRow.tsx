import type { ReactElement } from 'react';

import { ListRow, Text } from '@/components/ui';

interface ProviderReferenceRowProps {
  reference: string;
}

/** The id that staff quote to the payment provider. */
export function ProviderReferenceRow({ reference }: ProviderReferenceRowProps): ReactElement {
  return (
    <ListRow title="Provider's reference">
      <Text selectable variant="caption" tone="secondary">
        {reference}
      </Text>
    </ListRow>
  );
}
