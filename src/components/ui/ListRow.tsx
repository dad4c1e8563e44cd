import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, type TextVariant } from '@/theme';

import type { ForegroundTone } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** A string, or nested Text elements for mixed styles. */
  title: ReactNode;
  /** Sets the title and the value in semibold. */
  strong?: boolean;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconTone?: ForegroundTone;
  /** Static content before the text, such as a Thumbnail or a quantity. */
  leading?: ReactNode;
  /** Static content before the chevron, such as a Badge. */
  accessory?: ReactNode;
  /** Content at the end. It is outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  /** Keeps a `trailing` about as wide as an IconButton beside the text on a small phone. */
  compactTrailing?: boolean;
  onPress?: () => void;
  /** Defaults to true for a row that navigates. */
  chevron?: boolean;
  destructive?: boolean;
  /** When given, the row is a radio button with a check mark. */
  selected?: boolean;
  /** When given, the row is a disclosure button with an up or down chevron. */
  expanded?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  /** Static content under the subtitle, such as badges. */
  children?: ReactNode;
}

// Window widths, divided by the font scale, below which a part moves under the title.
const MIN_WIDTH_FOR_VALUE = 260;
const MIN_WIDTH_FOR_LEADING_AND_TRAILING = 340;

/** One row of a ListGroup. */
export function ListRow({
  title,
  strong = false,
  subtitle,
  value,
  icon,
  iconTone,
  leading,
  accessory,
  trailing,
  compactTrailing = false,
  onPress,
  destructive = false,
  selected,
  expanded,
  chevron = Boolean(onPress) && !destructive && !trailing && selected === undefined,
  disabled,
  'aria-label': accessibleName,
  children,
}: ListRowProps): ReactElement {
  const tone = destructive ? 'danger' : 'default';
  const variant: TextVariant = strong || selected ? 'bodyStrong' : 'body';
  const { width, fontScale } = useWindowDimensions();
  const isValueStacked = width / fontScale < MIN_WIDTH_FOR_VALUE;
  const minWidthForTrailing = compactTrailing
    ? MIN_WIDTH_FOR_VALUE
    : MIN_WIDTH_FOR_LEADING_AND_TRAILING;
  const isTrailingStacked = Boolean(leading) && width / fontScale < minWidthForTrailing;
  const contentStyle = [styles.content, !isTrailingStacked && styles.flexible];
  const valueText = value !== undefined && (
    <Text
      variant={variant}
      tone={onPress ? 'secondary' : 'default'}
      style={!isValueStacked && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon name={icon} tone={iconTone ?? tone} />}
      {leading}
      <View style={styles.text}>
        <Text variant={variant} tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isValueStacked && valueText}
        {isValueStacked && accessory ? <View style={styles.row}>{accessory}</View> : null}
        {children}
      </View>
      {!isValueStacked && valueText}
      {!isValueStacked && accessory}
      {selected && <Icon name="checkmark" size={22} />}
      {chevron && <Icon name={getChevronIcon(expanded)} size={18} />}
    </>
  );

  return (
    <View style={!isTrailingStacked && styles.row}>
      {onPress ? (
        <Touchable
          role={selected === undefined ? 'button' : 'radio'}
          aria-label={accessibleName}
          aria-checked={selected}
          aria-expanded={expanded}
          disabled={disabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? (
        <View style={isTrailingStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      ) : null}
    </View>
  );
}

function getChevronIcon(expanded: boolean | undefined): IconName {
  if (expanded === undefined) return 'chevron-forward';
  return expanded ? 'chevron-up' : 'chevron-down';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '62%', textAlign: 'right' },
  stackedTrailing: {
    alignItems: 'flex-end',
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  trailing: { maxWidth: '55%', marginLeft: -SPACING.sm, paddingRight: SPACING.lg },
});
