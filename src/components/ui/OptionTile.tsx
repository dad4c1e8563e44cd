import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, OUTLINE, RADII, SPACING, TINTS, type Tint } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationSources';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionTileProps {
  title: string;
  caption?: string;
  illustration?: IllustrationName;
  icon?: IconName;
  /** When given, the tile is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  /** Background while selected. */
  tint?: Tint;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One of a few illustrated choices. It shares the width of a row with its siblings. */
export function OptionTile({
  title,
  caption,
  illustration,
  icon,
  selected,
  tint = 'purple',
  disabled,
  onPress,
  style,
}: OptionTileProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={caption ? `${title}, ${caption}` : title}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, selected && [styles.selected, { backgroundColor: TINTS[tint] }], style]}
    >
      {illustration && <Illustration name={illustration} size={52} />}
      {icon && <Icon name={icon} size={28} />}
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" tone="secondary" align="center">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...OUTLINE,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 88,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  selected: { boxShadow: `inset 0 0 0 1px ${COLORS.outline}` },
});
