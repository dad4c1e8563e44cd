import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, TextField } from '@/components/ui';
import { useCuisines } from '@/hooks/useRestaurants';
import type { RestaurantFormControl } from '@/schemas/restaurant';
import { SPACING } from '@/theme';

interface CuisinesFieldProps {
  control: RestaurantFormControl;
}

const MAX_SUGGESTION_COUNT = 10;

/** A comma-separated list. It suggests the country's commonest cuisines, to keep one spelling. */
export function CuisinesField({ control }: CuisinesFieldProps): ReactElement {
  const { field } = useController({ control, name: 'cuisines' });
  const { data } = useCuisines(useWatch({ control, name: 'country' }));
  const cuisines = field.value
    .split(',')
    .map((text) => text.trim())
    .filter(Boolean);
  const suggestions = (data?.items ?? [])
    .map(({ cuisine }) => cuisine)
    .filter((suggestion) => !cuisines.includes(suggestion))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <TextField
        label="Cuisines (optional)"
        placeholder="Separate them with commas"
        autoCapitalize="words"
        value={field.value}
        onChangeText={field.onChange}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((cuisine) => (
            <Chip
              key={cuisine}
              icon="add"
              label={cuisine}
              aria-label={`Add ${cuisine}`}
              onPress={() => field.onChange([...cuisines, cuisine].join(', '))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
