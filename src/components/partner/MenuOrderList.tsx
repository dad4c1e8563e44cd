import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListGroup, ListRow, Text } from '@/components/ui';
import type { PartnerMenuCategory } from '@/services/partnerMenu';
import { SPACING } from '@/theme';
import { moveElement, moveMenuItem } from '@/utils/menuEditing';

interface MenuOrderListProps {
  categories: readonly PartnerMenuCategory[];
  onChange: (categories: PartnerMenuCategory[]) => void;
}

interface MoveButtonsProps {
  name: string;
  index: number;
  count: number;
  onMove: (offset: number) => void;
}

/** The menu with arrows that move each category, and each item within its category. */
export function MenuOrderList({ categories, onChange }: MenuOrderListProps): ReactElement {
  return (
    <>
      {categories.map(({ name, items }, categoryIndex) => (
        <View key={name} style={styles.category}>
          <View style={styles.heading}>
            <Text role="heading" variant="name" style={styles.title}>
              {name}
            </Text>
            <MoveButtons
              name={name}
              index={categoryIndex}
              count={categories.length}
              onMove={(offset) => onChange(moveElement(categories, categoryIndex, offset))}
            />
          </View>
          <ListGroup>
            {items.map((item, index) => (
              <ListRow
                key={item.id}
                title={item.name}
                trailing={
                  <MoveButtons
                    name={item.name}
                    index={index}
                    count={items.length}
                    onMove={(offset) => onChange(moveMenuItem(categories, item.id, offset))}
                  />
                }
              />
            ))}
          </ListGroup>
        </View>
      ))}
    </>
  );
}

function MoveButtons({ name, index, count, onMove }: MoveButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  category: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  title: { flex: 1 },
  buttons: { flexDirection: 'row' },
});
