import { useState, type ReactElement } from 'react';

import { CountrySheet } from '@/components/restaurants/CountrySheet';
import { Chip, ChipRow, SearchField } from '@/components/ui';
import type { StaffRestaurantFilters } from '@/services/staffRestaurants';
import { COUNTRIES } from '@/utils/countries';

interface StaffRestaurantFilterBarProps {
  filters: StaffRestaurantFilters;
  onChange: (filters: StaffRestaurantFilters) => void;
}

const TOGGLES = [
  { name: 'certificates', value: 'due', label: 'Certificates due' },
  { name: 'isPartner', value: true, label: 'Partners' },
  { name: 'isArchived', value: true, label: 'Archived' },
] as const;

export function StaffRestaurantFilterBar({
  filters,
  onChange,
}: StaffRestaurantFilterBarProps): ReactElement {
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);

  return (
    <>
      <SearchField
        placeholder="Name, cuisine or address"
        maxLength={200}
        value={filters.q}
        onChangeText={(q) => onChange({ ...filters, q })}
      />
      <ChipRow>
        {filters.country ? (
          <Chip
            selected
            removable
            label={COUNTRIES[filters.country].name}
            onPress={() => onChange({ ...filters, country: undefined })}
          />
        ) : (
          <Chip dropdown label="Country" onPress={() => setIsCountrySheetOpen(true)} />
        )}
        {TOGGLES.map(({ name, value, label }) => (
          <Chip
            key={name}
            removable
            label={label}
            selected={filters[name] === value}
            onPress={() => onChange({ ...filters, [name]: filters[name] ? undefined : value })}
          />
        ))}
      </ChipRow>
      <CountrySheet
        visible={isCountrySheetOpen}
        value={filters.country}
        onChange={(country) => onChange({ ...filters, country })}
        onClose={() => setIsCountrySheetOpen(false)}
      />
    </>
  );
}
