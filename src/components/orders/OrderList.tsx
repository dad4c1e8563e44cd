import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { OrderCard } from '@/components/orders/OrderCard';
import { Screen, StateView, UnderlineTabs } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useOrderPages } from '@/hooks/useOrders';
import type { OrderGroup } from '@/services/orders';
import { useCountryStore } from '@/stores/countryStore';
import { useSearchStore } from '@/stores/searchStore';
import { PRE_ORDER_COUNTRY_CODE } from '@/utils/countries';

function showPartners(): void {
  useCountryStore.setState({ pickedCountry: PRE_ORDER_COUNTRY_CODE });
  useSearchStore.getState().startSearch({ filters: { acceptsPreOrders: true } });
  router.dismissTo('/search');
}

export function OrderList(): ReactElement {
  const queries = { active: useOrderPages('active'), past: useOrderPages('past') };
  const activeCount = flattenPages(queries.active.data).length;
  const hasPastOrders = flattenPages(queries.past.data).length > 0;
  const [selectedGroup, setSelectedGroup] = useState<OrderGroup>();
  const hasOnlyPastOrders = queries.active.data !== undefined && activeCount === 0 && hasPastOrders;
  const group = selectedGroup ?? (hasOnlyPastOrders ? 'past' : 'active');
  const hasOrders = activeCount > 0 || hasPastOrders;

  return (
    <Screen title="My orders" scrollable={false} padded={false}>
      <PaginatedList
        query={queries[group]}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderCard order={item} />}
        skeletonThumbnailSize={56}
        header={
          <UnderlineTabs
            options={[
              { value: 'active', label: 'Active', count: activeCount },
              { value: 'past', label: 'Past' },
            ]}
            value={group}
            onChange={setSelectedGroup}
          />
        }
        empty={
          <StateView
            illustration="takeaway"
            tint="peach"
            title={hasOrders ? `No ${group} orders` : 'No orders yet'}
            message="Pre-order from a restaurant in Singapore, and collect it when it's ready."
            action={{ label: 'Find a restaurant', onPress: showPartners }}
          />
        }
      />
    </Screen>
  );
}
