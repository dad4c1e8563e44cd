import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Restaurant } from '@/services/restaurants';
import { getHalalStatus } from '@/utils/halalStatus';

interface HalalNoticesProps {
  restaurant: Restaurant;
}

/** What a customer must know before ordering, and which the badge alone does not say. */
export function HalalNotices({ restaurant }: HalalNoticesProps): ReactElement {
  const status = getHalalStatus(restaurant, useNow());

  return (
    <>
      {status === 'certificate_expired' && (
        <Banner
          tone="warning"
          title="This restaurant's Halal certificate has expired."
          message="We have no record of a renewal. Ask the restaurant before you order."
        />
      )}
      {status === 'muslim_friendly' && (
        <Banner tone="info" message="This restaurant is Muslim-friendly, not certified Halal." />
      )}
      {restaurant.wholeMenuHalal === false && (
        <Banner
          tone="warning"
          title="Not every dish is Halal."
          message="Ask the restaurant about a dish before you order it."
        />
      )}
    </>
  );
}
