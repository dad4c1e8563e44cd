import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SEVERITY_APPEARANCES } from '@/components/products/IngredientFlagList';
import { Badge, BadgeRow, Button, Card, Text } from '@/components/ui';
import type { ProductForm } from '@/hooks/useAutomaticReasons';
import type { MachineHints } from '@/services/reviews';
import { PRODUCT_STATUS_APPEARANCES } from '@/utils/productStatus';

interface HintedListCardProps {
  form: ProductForm;
  hints: MachineHints;
}

/**
 * Fills an empty ingredient field with the list that was read from the photos. If the field holds
 * another list, it offers the new one instead, because the recipe may have changed.
 */
export function HintedListCard({ form, hints }: HintedListCardProps): ReactElement | null {
  const { control, getValues, setValue } = form;
  const { ingredientText, ingredientCheck, suggestedStatus } = hints;
  const currentText = useWatch({ control, name: 'ingredientText' });
  // Only the text at mount counts, so that the card does not appear while the reviewer types.
  const [hasOtherList] = useState(currentText !== '' && currentText !== ingredientText);

  useEffect(() => {
    if (getValues('ingredientText') === '') setValue('ingredientText', ingredientText);
  }, [ingredientText, getValues, setValue]);

  if (!hasOtherList || currentText === ingredientText) return null;
  return (
    <Card aria-label="Read automatically">
      <Text variant="subheading">The photos show a different list</Text>
      <Text variant="caption">{ingredientText}</Text>
      {ingredientCheck.flags.length > 0 && (
        <BadgeRow>
          {ingredientCheck.flags.map(({ ingredient, severity }) => (
            <Badge key={ingredient} {...SEVERITY_APPEARANCES[severity]} label={ingredient} />
          ))}
        </BadgeRow>
      )}
      <Text variant="caption" tone="secondary">
        Read automatically. It suggests: {PRODUCT_STATUS_APPEARANCES[suggestedStatus].label}.
      </Text>
      <Button
        compact
        variant="secondary"
        label="Use this list"
        onPress={() => setValue('ingredientText', ingredientText, { shouldDirty: true })}
      />
    </Card>
  );
}
