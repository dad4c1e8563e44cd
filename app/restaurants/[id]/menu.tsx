import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { MenuView } from '@/components/menu/MenuView';
import { ListSkeleton } from '@/components/ui';
import { useMenu, usePickupSlots } from '@/hooks/useMenu';
import { useArePaymentsAvailable } from '@/hooks/usePayment';

export default function RestaurantMenuRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const menuQuery = useMenu(id);
  const slotsQuery = usePickupSlots(id);
  const arePaymentsAvailable = useArePaymentsAvailable();

  return (
    <QueryBoundary
      query={menuQuery}
      screenTitle="Menu"
      skeleton={<ListSkeleton count={5} thumbnailSize={60} />}
    >
      {(menu) => (
        <MenuView
          menu={menu}
          menuQuery={menuQuery}
          slotsQuery={slotsQuery}
          arePaymentsAvailable={arePaymentsAvailable}
        />
      )}
    </QueryBoundary>
  );
}
