import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabOption<Value extends string> {
  value: Value;
  label: string;
  /** Appended to the label when above zero. */
  count?: number;
}

interface UnderlineTabsProps<Value extends string> {
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Text tabs with an underline. They scroll when they do not fit. */
export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <Text variant="bodyStrong" tone={isSelected ? 'default' : 'secondary'}>
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const TAB_PADDING = 10;

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: -TAB_PADDING },
  tab: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  label: { paddingVertical: SPACING.xs, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  selectedLabel: { borderBottomColor: COLORS.outline },
});
