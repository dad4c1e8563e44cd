import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, FormTextField, Sheet } from '@/components/ui';
import { useRenameMenuCategory } from '@/hooks/usePartnerMenu';
import { menuCategorySchema } from '@/schemas/menuItem';

interface RenameCategorySheetProps {
  name: string;
  onClose: () => void;
}

export function RenameCategorySheet({ name, onClose }: RenameCategorySheetProps): ReactElement {
  const mutation = useRenameMenuCategory();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(menuCategorySchema),
    defaultValues: { category: name },
  });
  const submitName = handleSubmit(({ category }) =>
    mutation.mutate({ name, newName: category }, { onSuccess: onClose })
  );

  return (
    <Sheet
      visible
      title="Rename category"
      dismissible={!mutation.isPending}
      onClose={onClose}
      footer={
        <Button label="Save" loading={mutation.isPending} onPress={() => void submitName()} />
      }
    >
      <FormTextField
        control={control}
        name="category"
        label="Category name"
        hint="Using another category's name joins the two."
        autoFocus
        selectTextOnFocus
      />
      <ErrorBanner error={mutation.error} />
    </Sheet>
  );
}
