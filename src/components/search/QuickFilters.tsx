import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import type { RestaurantFilters, SearchParameters } from '@/services/restaurants';
import { useSearchStore } from '@/stores/searchStore';
import { formatDistance } from '@/utils/distance';

interface QuickFiltersProps {
  parameters: SearchParameters;
  onOpenPicker: (picker: 'cuisine' | 'distance') => void;
}

/** The common filters as chips, and a chip for any other filter while it is active. */
export function QuickFilters({ parameters, onOpenPicker }: QuickFiltersProps): ReactElement {
  const updateFilters = useSearchStore((state) => state.updateFilters);
  const { halalType, cuisine, radius, acceptsPreOrders, country } = parameters;

  function renderToggle<Name extends keyof RestaurantFilters>(
    label: string,
    name: Name,
    value: RestaurantFilters[Name]
  ): ReactElement {
    const isSelected = parameters[name] === value;
    return (
      <Chip
        removable
        label={label}
        selected={isSelected}
        onPress={() => updateFilters({ [name]: isSelected ? undefined : value })}
      />
    );
  }

  return (
    <ChipRow>
      {acceptsPreOrders && renderToggle('Pre-order', 'acceptsPreOrders', true)}
      {renderToggle('Open now', 'openNow', true)}
      {halalType === 'muslim_friendly'
        ? renderToggle('Muslim-friendly', 'halalType', halalType)
        : renderToggle('Certified', 'halalType', 'certified')}
      <Chip
        dropdown
        label={cuisine ?? 'Cuisine'}
        selected={cuisine !== undefined}
        onPress={() => onOpenPicker('cuisine')}
      />
      <Chip
        dropdown
        label={radius ? `Within ${formatDistance(radius, country)}` : 'Distance'}
        selected={radius !== undefined}
        onPress={() => onOpenPicker('distance')}
      />
    </ChipRow>
  );
}
