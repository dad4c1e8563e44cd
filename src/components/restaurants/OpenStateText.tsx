import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Restaurant } from '@/services/restaurants';
import { getOpenState } from '@/utils/openState';

interface OpenStateTextProps {
  restaurant: Restaurant;
  large?: boolean;
}

/** "Open · until 10 pm", in the restaurant's zone. */
export function OpenStateText({ restaurant, large = false }: OpenStateTextProps): ReactElement {
  const { label, detail, tone } = getOpenState(restaurant, useNow());
  const strongVariant = large ? 'bodyStrong' : 'captionStrong';

  return (
    <Text variant={large ? 'body' : 'caption'} tone="secondary">
      <Text variant={tone === 'neutral' ? undefined : strongVariant} tone={tone}>
        {label}
      </Text>
      {detail && ` · ${detail}`}
    </Text>
  );
}
