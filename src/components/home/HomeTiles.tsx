import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ButtonRow, Tile } from '@/components/ui';
import { useSearchStore } from '@/stores/searchStore';
import { PRE_ORDER_COUNTRY_CODE, type CountryCode } from '@/utils/countries';

interface HomeTilesProps {
  country: CountryCode;
}

export function HomeTiles({ country }: HomeTilesProps): ReactElement {
  const startSearch = useSearchStore((state) => state.startSearch);

  function openSearch(acceptsPreOrders?: true): void {
    startSearch({ filters: { acceptsPreOrders } });
    router.navigate('/search');
  }

  return (
    <>
      <Tile
        title="Restaurants"
        caption="Certified and Muslim-friendly, in nine countries"
        illustrations={['noodles', 'curry', 'skewer']}
        tint="yellow"
        onPress={() => openSearch()}
      />
      <ButtonRow>
        {country === PRE_ORDER_COUNTRY_CODE && (
          <Tile
            title="Pre-order"
            caption="Skip the queue"
            illustrations={['takeaway']}
            tint="peach"
            onPress={() => openSearch(true)}
          />
        )}
        <Tile
          title="Scan"
          caption="Is it Halal?"
          illustrations={['barcode']}
          tint="green"
          onPress={() => router.push('/scan')}
        />
      </ButtonRow>
      <ButtonRow>
        <Tile
          title="Contribute"
          caption="Add a product"
          illustrations={['camera']}
          tint="blue"
          onPress={() => router.push('/contribute')}
        />
        <Tile
          title="Services"
          caption="Qurban, Aqiqah, Nazar"
          illustrations={['goat']}
          tint="purple"
          onPress={() => router.push('/services')}
        />
      </ButtonRow>
    </>
  );
}
