import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ListGroup, ListRow, Text, type IconName } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme';

type Severity = Schemas['FlagSeverity'];

interface IngredientFlagListProps {
  /** Automatic flags, or a reviewer's reasons, which have no `severity`. */
  flags: readonly (Schemas['ProductReason'] & { severity?: Severity })[];
  title?: string;
  /** The icon of each flag without a `severity`. */
  appearance?: { icon: IconName; tone: Tone };
}

// These labels describe one ingredient, so they avoid the words of a product's status.
export const SEVERITY_APPEARANCES: Record<Severity, { label: string; icon: IconName; tone: Tone }> =
  {
    prohibited: { label: 'Prohibited ingredient', icon: 'close-circle', tone: 'danger' },
    doubtful: { label: 'Needs checking', icon: 'help-circle', tone: 'warning' },
  };

/** Ingredients with their notes. Renders nothing without `flags`. */
export function IngredientFlagList({
  flags,
  title,
  appearance = SEVERITY_APPEARANCES.doubtful,
}: IngredientFlagListProps): ReactElement | null {
  if (flags.length === 0) return null;

  return (
    <ListGroup title={title}>
      {flags.map(({ ingredient, note, severity }, index) => {
        const { icon, tone } = severity ? SEVERITY_APPEARANCES[severity] : appearance;
        return (
          <ListRow
            key={index}
            strong
            title={ingredient}
            leading={
              <View style={styles.icon}>
                <Icon name={icon} tone={tone} />
              </View>
            }
          >
            {severity && (
              <Text variant="captionStrong" tone={tone}>
                {SEVERITY_APPEARANCES[severity].label}
              </Text>
            )}
            <Text variant="caption" tone="secondary">
              {note}
            </Text>
          </ListRow>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
});
