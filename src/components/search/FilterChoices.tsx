import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Chip, ChipRow, Skeleton } from '@/components/ui';
import { useCuisines } from '@/hooks/useRestaurants';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import type { RestaurantFilters } from '@/services/restaurants';
import { useSearchStore } from '@/stores/searchStore';
import { MIN_TOUCH_SIZE, RADII } from '@/theme';
import { listRadiusOptions } from '@/utils/distance';

interface ChoiceChipsProps<Name extends keyof RestaurantFilters> {
  name: Name;
  /** The label of the choice that removes the filter. */
  anyLabel: string;
  options: { label: string; value: RestaurantFilters[Name] }[];
  onChoose?: () => void;
}

interface FilterChoicesProps {
  search: RestaurantSearch;
  onChoose?: () => void;
}

function ChoiceChips<Name extends keyof RestaurantFilters>({
  name,
  anyLabel,
  options,
  onChoose,
}: ChoiceChipsProps<Name>): ReactElement {
  const { filters, updateFilters } = useSearchStore();

  return (
    <ChipRow wrap>
      {[{ label: anyLabel, value: undefined }, ...options].map(({ label, value }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={filters[name] === value}
          onPress={() => {
            updateFilters({ [name]: value });
            onChoose?.();
          }}
        />
      ))}
    </ChipRow>
  );
}

export function HalalTypeChoices(): ReactElement {
  return (
    <ChoiceChips
      name="halalType"
      anyLabel="All"
      options={[
        { label: 'Certified', value: 'certified' },
        { label: 'Muslim-friendly', value: 'muslim_friendly' },
      ]}
    />
  );
}

export function DistanceChoices({ search, onChoose }: FilterChoicesProps): ReactElement {
  const options = listRadiusOptions(search.parameters.country);
  return (
    <ChoiceChips name="radius" anyLabel="Any distance" options={options} onChoose={onChoose} />
  );
}

export function CuisineChoices({ search, onChoose }: FilterChoicesProps): ReactElement {
  const { data, error, refetch } = useCuisines(search.parameters.country);
  const cachedCuisines = search.deviceResults?.snapshots.flatMap(
    ({ restaurant }) => restaurant.cuisines
  );
  const cuisines = cachedCuisines
    ? [...new Set(cachedCuisines)].sort()
    : data?.items.map(({ cuisine }) => cuisine);

  if (cuisines) {
    const options = cuisines.map((cuisine) => ({ label: cuisine, value: cuisine }));
    return (
      <ChoiceChips name="cuisine" anyLabel="Any cuisine" options={options} onChoose={onChoose} />
    );
  }
  if (error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  return <Skeleton height={MIN_TOUCH_SIZE} radius={RADII.pill} />;
}
