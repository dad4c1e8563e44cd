import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  /** A note under the card. */
  footnote?: string;
  children: ReactNode;
}

/** A card of rows, with a divider between its direct children. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeader title={title} />}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
