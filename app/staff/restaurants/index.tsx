import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RoleGate } from '@/components/app/RoleGate';
import {
  STAFF_THUMBNAIL_SIZE,
  StaffRestaurantCard,
} from '@/components/staff/restaurants/StaffRestaurantCard';
import { StaffRestaurantFilterBar } from '@/components/staff/restaurants/StaffRestaurantFilterBar';
import { IconButton, Screen, StateView } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStaffRestaurants } from '@/hooks/useStaffRestaurants';
import type { StaffRestaurantFilters } from '@/services/staffRestaurants';

const TITLE = 'Restaurants';
const ADD_ACTION = {
  label: 'Add a restaurant',
  onPress: () => router.push('/staff/restaurants/new'),
};

export default function StaffRestaurantsRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <StaffRestaurantList />
    </RoleGate>
  );
}

function StaffRestaurantList(): ReactElement {
  const { certificates } = useLocalSearchParams<{ certificates?: string }>();
  const [filters, setFilters] = useState<StaffRestaurantFilters>({
    q: '',
    certificates: certificates === 'due' ? certificates : undefined,
  });
  const q = useDebouncedValue(filters.q.trim());
  const query = useStaffRestaurants({ ...filters, q });

  function renderEmptyState(): ReactElement {
    if (q || filters.country || filters.isPartner || filters.isArchived) {
      return (
        <StateView
          illustration="magnifier"
          tint="blue"
          title="No restaurants match"
          message="Check the spelling, or search without the filters."
          action={{ label: 'Clear filters', onPress: () => setFilters({ q: '' }) }}
        />
      );
    }
    if (filters.certificates) {
      return (
        <StateView
          illustration="check"
          tint="green"
          title="No certificates are due"
          message="None has expired, and none expires in the next 30 days."
        />
      );
    }
    return (
      <StateView
        illustration="store"
        title="No restaurants yet"
        message="Diners can find a restaurant as soon as you add it."
        action={ADD_ACTION}
      />
    );
  }

  return (
    <Screen
      title={TITLE}
      scrollable={false}
      padded={false}
      headerRight={<IconButton variant="plain" icon="add" {...ADD_ACTION} />}
    >
      <PaginatedList
        query={query}
        keyExtractor={(restaurant) => restaurant.id}
        renderItem={({ item }) => (
          <StaffRestaurantCard restaurant={item} showsExpiry={filters.certificates === 'due'} />
        )}
        skeletonThumbnailSize={STAFF_THUMBNAIL_SIZE}
        header={<StaffRestaurantFilterBar filters={filters} onChange={setFilters} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
