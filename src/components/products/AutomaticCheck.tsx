import type { ReactElement } from 'react';

import { IngredientFlagList } from '@/components/products/IngredientFlagList';
import { Banner, SectionHeader, Text } from '@/components/ui';
import type { IngredientCheck } from '@/services/ingredients';

interface AutomaticCheckProps {
  check: IngredientCheck;
}

const COVERED_LANGUAGES = 'English, Malay, Indonesian, Chinese, Japanese, Korean and Vietnamese';

/** The ingredient check's flags with their caveats. It never gives a verdict. */
export function AutomaticCheck({ check }: AutomaticCheckProps): ReactElement {
  const { flags, isRecognized } = check;
  const hasFlags = flags.length > 0;

  return (
    <>
      <SectionHeader title="Automatic check" />
      <Text variant="caption" tone="secondary">
        No one has reviewed this check. It can miss an ingredient or flag a harmless one.
      </Text>
      {!isRecognized && (
        <Banner
          tone="warning"
          title={
            hasFlags ? 'Part of this list could not be checked.' : 'This list could not be checked.'
          }
          message={`The check reads E numbers and ingredients in ${COVERED_LANGUAGES}.`}
        />
      )}
      {isRecognized && !hasFlags && (
        <Banner
          title="Nothing was flagged."
          message="This does not mean that the product is Halal."
        />
      )}
      <IngredientFlagList flags={flags} />
    </>
  );
}
