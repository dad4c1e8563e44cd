import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CountrySheet } from '@/components/restaurants/CountrySheet';
import { FormTextField, SelectField } from '@/components/ui';
import type { RestaurantFormControl } from '@/schemas/restaurant';
import { COUNTRIES, type CountryCode } from '@/utils/countries';

import { FormSection } from './FormSection';
import { PositionField } from './PositionField';

interface LocationSectionProps {
  control: RestaurantFormControl;
}

export function LocationSection({ control }: LocationSectionProps): ReactElement {
  const { field: country } = useController({ control, name: 'country' });
  const { field: timezone } = useController({ control, name: 'timezone' });
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);

  function changeCountry(code: CountryCode): void {
    if (code !== country.value) timezone.onChange(null);
    country.onChange(code);
  }

  return (
    <FormSection title="Location">
      <SelectField
        label="Country"
        value={COUNTRIES[country.value].name}
        onPress={() => setIsCountrySheetOpen(true)}
      />
      <FormTextField control={control} name="city" label="City (optional)" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="address"
        label="Address (optional)"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {/* A new country restarts the map, which reads its region only when it mounts. */}
      <PositionField key={country.value} control={control} country={country.value} />
      <CountrySheet
        visible={isCountrySheetOpen}
        value={country.value}
        onChange={changeCountry}
        onClose={() => setIsCountrySheetOpen(false)}
      />
    </FormSection>
  );
}
