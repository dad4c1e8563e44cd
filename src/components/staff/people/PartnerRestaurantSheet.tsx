import { useState, type ReactElement, type ReactNode } from 'react';

import { PaginationFooter } from '@/components/app/PaginationFooter';
import { formatLocation } from '@/components/staff/restaurants/formatLocation';
import { ListGroup, ListRow, ListSkeleton, SearchField, Sheet, StateView } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStaffRestaurants } from '@/hooks/useStaffRestaurants';
import type { StaffRestaurant } from '@/services/staffRestaurants';

interface PartnerRestaurantSheetProps {
  selectedId: string | null;
  onSelect: (restaurant: StaffRestaurant) => void;
  onClose: () => void;
}

/** Picks one of the partner restaurants. Mount it to show it. */
export function PartnerRestaurantSheet({
  onClose,
  ...searchProps
}: PartnerRestaurantSheetProps): ReactElement {
  return (
    <Sheet visible title="Choose a restaurant" onClose={onClose}>
      <PartnerSearch {...searchProps} />
    </Sheet>
  );
}

/** Holds the text inside the sheet's portal, which renders its parent's state one update late. */
function PartnerSearch({
  selectedId,
  onSelect,
}: Omit<PartnerRestaurantSheetProps, 'onClose'>): ReactElement {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = useStaffRestaurants({ q, isPartner: true, isArchived: false });
  const restaurants = flattenPages(query.data);

  function renderResults(): ReactNode {
    if (!query.data) return query.isPending && <ListSkeleton count={2} />;
    if (restaurants.length === 0) {
      return (
        <StateView
          compact
          illustration="store"
          title={q ? 'No partners match' : 'No partner restaurants yet'}
          message="Switch on “Pre-order partner” in a Singapore restaurant's details first."
        />
      );
    }
    return (
      <ListGroup>
        {restaurants.map((restaurant) => (
          <ListRow
            key={restaurant.id}
            title={restaurant.name}
            subtitle={formatLocation(restaurant)}
            selected={restaurant.id === selectedId}
            onPress={() => onSelect(restaurant)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <SearchField
        placeholder="Search partners"
        maxLength={200}
        value={text}
        onChangeText={setText}
      />
      {renderResults()}
      <PaginationFooter query={query} />
    </>
  );
}
