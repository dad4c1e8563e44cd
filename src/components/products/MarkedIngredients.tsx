import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SEVERITY_APPEARANCES } from '@/components/products/IngredientFlagList';
import { Card, SectionHeader, Text } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import { SPACING, TONES } from '@/theme';
import { splitMarkedText, type TextMark } from '@/utils/markedText';

interface MarkedIngredientsProps {
  text: string;
  /** Automatic flags, whose words take the colour of their severity. */
  flags?: readonly Schemas['IngredientFlag'][];
  /** Further words to mark. */
  marks?: readonly TextMark[];
}

/** A whole ingredient list, with its flagged words in bold and colour. */
export function MarkedIngredients({
  text,
  flags = [],
  marks = [],
}: MarkedIngredientsProps): ReactElement {
  const flagMarks = flags.flatMap(({ severity, spans }) =>
    spans.map((span) => ({ ...span, tone: SEVERITY_APPEARANCES[severity].tone }))
  );

  return (
    <>
      <SectionHeader title="All ingredients" />
      <Card>
        <Text selectable style={styles.text}>
          {splitMarkedText(text, [...flagMarks, ...marks]).map(({ content, tone }, index) =>
            tone ? (
              <Text
                key={index}
                variant="bodyStrong"
                tone={tone}
                style={[styles.text, styles.mark, { backgroundColor: TONES[tone].background }]}
              >
                {content}
              </Text>
            ) : (
              content
            )
          )}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 25 },
  mark: { borderRadius: SPACING.xs },
});
