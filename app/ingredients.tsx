import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { OfflineBanner } from '@/components/app/OfflineBanner';
import { AutomaticCheck } from '@/components/products/AutomaticCheck';
import { MarkedIngredients } from '@/components/products/MarkedIngredients';
import { Button, FormTextField, Screen, StateView, Text } from '@/components/ui';
import { useIngredientCheck } from '@/hooks/useIngredientCheck';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ingredientCheckSchema } from '@/schemas/ingredientCheck';
import { PRODUCT_DISCLAIMER } from '@/utils/productText';

export default function IngredientsRoute(): ReactElement {
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(ingredientCheckSchema),
    defaultValues: { text: '' },
  });
  const [submittedText, setSubmittedText] = useState('');
  // An edit hides the result, which describes only the text that was submitted.
  const isEdited = useWatch({ control, name: 'text' }).trim() !== submittedText;
  const {
    data: check,
    error,
    isFetching,
    refetch,
  } = useIngredientCheck(isEdited ? '' : submittedText);

  const submitForm = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    setSubmittedText(text);
    if (error) void refetch();
  });

  function clearForm(): void {
    reset();
    setSubmittedText('');
  }

  return (
    <Screen
      title="Check ingredients"
      footer={
        check ? (
          <Button variant="secondary" label="Check another" onPress={clearForm} />
        ) : (
          <>
            {isOnline ? (
              <ErrorBanner error={error} />
            ) : (
              <OfflineBanner message="The check needs a connection." />
            )}
            <Button label="Check" loading={isFetching} onPress={submitForm} />
          </>
        )
      }
    >
      <FormTextField
        control={control}
        name="text"
        label="Ingredients or E number"
        placeholder="Sugar, gelatine, E471…"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      {check ? (
        <>
          <AutomaticCheck check={check} />
          {check.flags.length > 0 && <MarkedIngredients text={submittedText} flags={check.flags} />}
          <Text variant="caption" tone="secondary">
            {PRODUCT_DISCLAIMER}
          </Text>
        </>
      ) : (
        <StateView
          illustration="label"
          tint="green"
          title="What's in it?"
          message="Type or paste the list as the pack prints it, or one E number."
        />
      )}
    </Screen>
  );
}
