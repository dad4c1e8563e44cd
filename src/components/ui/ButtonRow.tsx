import { Children, createContext, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

interface ButtonRowProps {
  children: ReactNode;
}

const MIN_COLUMN_WIDTH = 112;

/** True inside a ButtonRow, where a control grows to the height of its tallest sibling. */
export const IsInButtonRowContext = createContext(false);

/** Lays out buttons, tiles or fields in equal columns, which wrap when the text is enlarged. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View
            key={child.key}
            style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
          >
            <IsInButtonRowContext value>{child}</IsInButtonRowContext>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
