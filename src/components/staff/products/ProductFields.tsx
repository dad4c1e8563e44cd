import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner, FormTextField } from '@/components/ui';
import { useAutomaticReasons, type ProductForm } from '@/hooks/useAutomaticReasons';
import type { MachineHints } from '@/services/reviews';
import type { ProductStatus } from '@/utils/productStatus';

import { ReasonsField } from './ReasonsField';
import { StatusField } from './StatusField';
import { SuggestedTextField } from './SuggestedTextField';

interface ProductFieldsProps {
  form: ProductForm;
  hints?: MachineHints | null;
  nameSuggestions?: string[];
}

/** The fields of a product, for a review and for a direct edit. */
export function ProductFields({
  form,
  hints,
  nameSuggestions = [],
}: ProductFieldsProps): ReactElement {
  const { control } = form;
  const { check, dismissFlag } = useAutomaticReasons(form);
  const [name, brand, ingredientText] = useWatch({
    control,
    name: ['name', 'brand', 'ingredientText'],
  });
  const unusedSuggestions = nameSuggestions.filter(
    (text) => !name.includes(text) && text !== brand
  );
  // The suggested status describes the text that was read, and no other.
  const isHintedText = ingredientText !== '' && ingredientText === hints?.ingredientText;

  /** A note that vouched for a certificate would overstate any other status. Typing is kept. */
  function clearCertificateNote(status: ProductStatus): void {
    const { certifier, confidenceNote } = form.formState.defaultValues ?? {};
    const isNoteUnedited = form.getValues('confidenceNote') === confidenceNote;
    if (certifier && status !== 'certified' && isNoteUnedited) {
      form.setValue('confidenceNote', '', { shouldDirty: true });
    }
  }

  return (
    <>
      <SuggestedTextField
        control={control}
        name="name"
        label="Product name"
        suggestions={unusedSuggestions}
      />
      <SuggestedTextField
        control={control}
        name="brand"
        label="Brand"
        suggestions={name === '' ? [] : unusedSuggestions}
      />
      <FormTextField
        control={control}
        name="ingredientText"
        label="Ingredients"
        multiline
        autoCorrect={false}
        hint={
          isHintedText
            ? 'Read automatically. Compare it with the photo.'
            : 'As printed on the pack. The reasons update as you type.'
        }
      />
      {check.isError && (
        <Banner
          tone="warning"
          message="The automatic check didn't run, so the reasons may be incomplete."
          action={{ label: 'Check again', onPress: () => void check.refetch() }}
        />
      )}
      {check.data?.isRecognized === false && (
        <Banner
          tone="warning"
          message="The automatic check didn't understand all of this list. Read it yourself."
        />
      )}
      <ReasonsField control={control} onDismiss={dismissFlag} />
      <StatusField
        control={control}
        flags={check.data?.flags ?? []}
        suggestedStatus={isHintedText ? hints.suggestedStatus : undefined}
        onSelect={clearCertificateNote}
      />
      <FormTextField
        control={control}
        name="confidenceNote"
        label="Confidence note (optional)"
        multiline
        hint="Tells shoppers how sure we are, such as whether the maker confirmed the sources."
      />
    </>
  );
}
