import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tint } from '@/theme';

import { IsInButtonRowContext } from './ButtonRow';
import { Card } from './Card';
import { Divider } from './Divider';
import { Illustration } from './Illustration';
import { IllustrationPanel } from './IllustrationPanel';
import type { IllustrationName } from './illustrationSources';
import { Text } from './Text';

interface TileProps {
  title: string;
  caption: string;
  /** More than one illustration makes the taller, featured tile. */
  illustrations: readonly IllustrationName[];
  tint: Tint;
  onPress: () => void;
}

/** A raised, captioned picture that opens a feature. */
export function Tile({ title, caption, illustrations, tint, onPress }: TileProps): ReactElement {
  const isInButtonRow = useContext(IsInButtonRowContext);
  const isFeatured = illustrations.length > 1;

  return (
    <Card
      raised
      padded={false}
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={isInButtonRow && styles.column}
    >
      <IllustrationPanel tint={tint} patterned style={{ height: isFeatured ? 104 : 78 }}>
        {illustrations.map((name) => (
          <Illustration key={name} name={name} size={isFeatured ? 84 : 62} />
        ))}
      </IllustrationPanel>
      <Divider strong />
      <View style={styles.caption}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
