import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { PhotoField } from '@/components/photos/PhotoField';
import {
  Button,
  Chip,
  ChipRow,
  FormTextField,
  Screen,
  showConfirmationToast,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveMenuItem } from '@/hooks/usePartnerMenu';
import { menuItemSchema } from '@/schemas/menuItem';
import { formatPriceInput } from '@/schemas/price';
import type { MenuItem } from '@/services/menus';

import { DeleteMenuItemButton } from './DeleteMenuItemButton';

interface MenuItemFormProps {
  title: string;
  /** Omit it to create an item. */
  item?: MenuItem;
  categoryNames: readonly string[];
}

export function MenuItemForm({ title, item, categoryNames }: MenuItemFormProps): ReactElement {
  const mutation = useSaveMenuItem(item);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(menuItemSchema),
    defaultValues: {
      name: item?.name ?? '',
      priceCents: item ? formatPriceInput(item.priceCents) : '',
      category: item?.category ?? '',
      description: item?.description ?? '',
      photoUrl: item?.photoUrl ?? null,
    },
  });
  const currentCategory = useWatch({ control, name: 'category' });
  const { discardDialog, allowRemoval } = useDiscardGuard(formState.isDirty);

  function returnToMenu(confirmation: string): void {
    showConfirmationToast(confirmation);
    allowRemoval();
    router.dismissTo('/partner/menu');
  }

  const submitItem = handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: () => returnToMenu('Item saved') })
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            label="Save item"
            loading={mutation.isPending}
            onPress={() => void submitItem()}
          />
        </>
      }
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="priceCents"
        label="Price"
        prefix="S$"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="category"
        label="Category"
        placeholder={categoryNames.length > 0 ? 'Choose below, or type one' : 'Such as Rice'}
      />
      {categoryNames.length > 0 && (
        <ChipRow>
          {categoryNames.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              selected={name === currentCategory}
              onPress={() =>
                setValue('category', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
      />
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField label="Photo (optional)" value={field.value} onChange={field.onChange} />
        )}
      />
      {item && <DeleteMenuItemButton item={item} onDeleted={() => returnToMenu('Item deleted')} />}
      {discardDialog}
    </Screen>
  );
}
