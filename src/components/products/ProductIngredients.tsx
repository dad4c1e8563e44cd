import type { ReactElement } from 'react';

import { AutomaticCheck } from '@/components/products/AutomaticCheck';
import { CheckIngredientsLink } from '@/components/products/CheckIngredientsLink';
import { IngredientFlagList } from '@/components/products/IngredientFlagList';
import { MarkedIngredients } from '@/components/products/MarkedIngredients';
import { Banner } from '@/components/ui';
import type { Product } from '@/services/products';
import { PRODUCT_STATUS_APPEARANCES } from '@/utils/productStatus';

interface ProductIngredientsProps {
  product: Product;
}

const NOTE_APPEARANCE = { icon: 'information-circle', tone: 'neutral' } as const;

/** The reviewer's reasons, the automatic check and the marked list, where the product has them. */
export function ProductIngredients({ product }: ProductIngredientsProps): ReactElement {
  const { status, reasons, automaticCheck, ingredientText, markedSpans } = product;
  // With any other status, a reason explains an ingredient rather than warning of it.
  const isFlagged = status === 'doubtful' || status === 'likely_not_halal';
  const appearance = isFlagged ? PRODUCT_STATUS_APPEARANCES[status] : NOTE_APPEARANCE;

  return (
    <>
      <IngredientFlagList
        title={isFlagged ? 'Flagged ingredients' : 'Ingredient notes'}
        flags={reasons}
        appearance={appearance}
      />
      {automaticCheck && <AutomaticCheck check={automaticCheck} />}
      {ingredientText ? (
        <MarkedIngredients
          text={ingredientText}
          flags={automaticCheck?.flags}
          marks={markedSpans.map((span) => ({ ...span, tone: appearance.tone }))}
        />
      ) : (
        <>
          <Banner
            title="We don't have the ingredient list."
            message="Add photos of the pack, or type its list for an automatic check."
          />
          <CheckIngredientsLink />
        </>
      )}
    </>
  );
}
