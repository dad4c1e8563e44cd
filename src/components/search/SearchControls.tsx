import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CountrySheet } from '@/components/restaurants/CountrySheet';
import { CuisineChoices, DistanceChoices } from '@/components/search/FilterChoices';
import { FilterSheet } from '@/components/search/FilterSheet';
import { LocationSheet } from '@/components/search/LocationSheet';
import { QuickFilters } from '@/components/search/QuickFilters';
import { IconButton, PickerTitle, SearchField, Sheet, UnderlineTabs } from '@/components/ui';
import { useCountry } from '@/hooks/useCountry';
import type { RestaurantSearch } from '@/hooks/useRestaurantSearch';
import { countFilters, useSearchStore } from '@/stores/searchStore';
import { SCREEN_GUTTER, SPACING } from '@/theme';
import { COUNTRIES } from '@/utils/countries';

interface SearchControlsProps {
  search: RestaurantSearch;
}

type SheetName = 'country' | 'filters' | 'cuisine' | 'distance';

/** The server's limit. */
const MAX_QUERY_LENGTH = 100;
const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

/** The search field, country, view and filters, with the sheets that they open. */
export function SearchControls({ search }: SearchControlsProps): ReactElement {
  const { text, setText, view, setView, filters, shouldFocusField, acknowledgeFocus } =
    useSearchStore();
  const { country, pickCountry } = useCountry();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const fieldRef = useRef<TextInput>(null);
  const filterCount = countFilters({ ...filters, radius: search.parameters.radius });
  const countryName = COUNTRIES[country].name;
  const closeSheet = (): void => setSheet(null);

  useFocusEffect(
    useCallback(() => {
      if (!shouldFocusField) return;
      fieldRef.current?.focus();
      acknowledgeFocus();
    }, [shouldFocusField, acknowledgeFocus])
  );

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <SearchField
          ref={fieldRef}
          placeholder="Name, cuisine or area"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
          style={styles.flexible}
        />
        <IconButton
          icon="options-outline"
          variant={filterCount > 0 ? 'filled' : 'outlined'}
          label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
          onPress={() => setSheet('filters')}
        />
      </View>
      <View style={styles.wrappingRow}>
        <PickerTitle
          title={countryName}
          aria-label={`Country: ${countryName}`}
          onPress={() => setSheet('country')}
        />
        <UnderlineTabs options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      <QuickFilters parameters={search.parameters} onOpenPicker={setSheet} />

      <CountrySheet
        visible={sheet === 'country'}
        value={country}
        onChange={pickCountry}
        onClose={closeSheet}
      />
      <FilterSheet
        visible={sheet === 'filters'}
        search={search}
        onRequestLocation={() => setSheet('distance')}
        onClose={closeSheet}
      />
      <Sheet visible={sheet === 'cuisine'} title="Cuisine" onClose={closeSheet}>
        <CuisineChoices search={search} onChoose={closeSheet} />
      </Sheet>
      {search.position ? (
        <Sheet visible={sheet === 'distance'} title="Distance" onClose={closeSheet}>
          <DistanceChoices search={search} onChoose={closeSheet} />
        </Sheet>
      ) : (
        sheet === 'distance' && <LocationSheet onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 2, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  flexible: { flex: 1 },
  // With enlarged text, the tabs move below the country.
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
