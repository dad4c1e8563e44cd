import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components/ui';
import type { RestaurantFormControl } from '@/schemas/restaurant';
import { SPACING } from '@/theme';

interface FactFieldProps {
  control: RestaurantFormControl;
  name: 'muslimOwned' | 'servesAlcohol' | 'wholeMenuHalal';
  label: string;
}

const ANSWERS = [
  { value: true, text: 'Yes' },
  { value: false, text: 'No' },
  { value: null, text: 'Unknown' },
];

/** A ListGroup row that sets a fact to yes, no or unknown. */
export function FactField({ control, name, label }: FactFieldProps): ReactElement {
  const { field } = useController({ control, name });

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <Text>{label}</Text>
      <ChipRow wrap>
        {ANSWERS.map(({ value, text }) => (
          <Chip
            key={text}
            role="radio"
            label={text}
            aria-label={`${label}: ${text}`}
            selected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
