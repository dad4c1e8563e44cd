import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OptionTile } from '@/components/ui';
import type { Animal } from '@/services/offerings';
import { SPACING, type Tint } from '@/theme';
import { ANIMALS } from '@/utils/offerings';

interface AnimalTilesProps {
  options: { value: string; animal: Animal; caption?: string }[];
  value: string;
  tint: Tint;
  onChange: (value: string) => void;
}

// Three tiles fit a 320-point screen.
const MIN_TILE_WIDTH = 88;

export function AnimalTiles({ options, value, tint, onChange }: AnimalTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label="Animal" style={styles.tiles}>
      {options.map((option) => (
        <OptionTile
          key={option.value}
          title={ANIMALS[option.animal].name}
          caption={option.caption}
          illustration={ANIMALS[option.animal].illustration}
          tint={tint}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { justifyContent: 'flex-start', paddingHorizontal: SPACING.xs },
});
