import type { ReactElement } from 'react';

import {
  CuisineChoices,
  DistanceChoices,
  HalalTypeChoices,
} from '@/components/search/FilterChoices';
import { formatResultCount } from '@/components/search/resultSummary';
import {
  Button,
  ButtonRow,
  ListGroup,
  ListRow,
  SectionHeader,
  Sheet,
  Switch,
  Text,
} from '@/components/ui';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import { countFilters, useSearchStore } from '@/stores/searchStore';
import { PRE_ORDER_COUNTRY_CODE } from '@/utils/countries';

interface FilterSheetProps {
  visible: boolean;
  search: RestaurantSearch;
  onRequestLocation: () => void;
  onClose: () => void;
}

/** Every filter. A change applies at once, so that the count can follow it. */
export function FilterSheet({
  visible,
  search,
  onRequestLocation,
  onClose,
}: FilterSheetProps): ReactElement {
  const { filters, updateFilters, clearFilters } = useSearchStore();

  function renderSwitchRow(name: 'openNow' | 'acceptsPreOrders', label: string): ReactElement {
    const onChange = (isOn: boolean): void => updateFilters({ [name]: isOn || undefined });
    return (
      <ListRow
        title={label}
        trailing={<Switch label={label} value={filters[name] === true} onChange={onChange} />}
      />
    );
  }

  const footer = (
    <>
      <Text variant="caption" tone="secondary" align="center" aria-live="polite">
        {formatResultCount(search) ?? ' '}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Reset"
          disabled={countFilters(filters) === 0}
          onPress={clearFilters}
        />
        <Button label="Show results" onPress={onClose} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet visible={visible} title="Filters" footer={footer} onClose={onClose}>
      <SectionHeader variant="subheading" title="Halal status" />
      <HalalTypeChoices />
      <ListGroup>
        {renderSwitchRow('openNow', 'Open now')}
        {search.parameters.country === PRE_ORDER_COUNTRY_CODE &&
          renderSwitchRow('acceptsPreOrders', 'Taking pre-orders')}
      </ListGroup>
      <SectionHeader variant="subheading" title="Distance" />
      {search.position ? (
        <DistanceChoices search={search} />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="locate-outline"
          label="Filter by distance"
          onPress={onRequestLocation}
        />
      )}
      <SectionHeader variant="subheading" title="Cuisine" />
      <CuisineChoices search={search} />
    </Sheet>
  );
}
