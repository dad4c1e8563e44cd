import { useState, type ReactElement } from 'react';

import { MutationDialog } from '@/components/app/MutationDialog';
import { Button } from '@/components/ui';
import { useDeleteMenuItem } from '@/hooks/usePartnerMenu';
import type { MenuItem } from '@/services/menus';

interface DeleteMenuItemButtonProps {
  item: MenuItem;
  onDeleted: () => void;
}

export function DeleteMenuItemButton({ item, onDeleted }: DeleteMenuItemButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useDeleteMenuItem();

  function closeDialog(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <Button
        variant="link"
        tone="danger"
        icon="trash-outline"
        label="Delete item"
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        visible={isConfirming}
        title="Delete this item?"
        message={`${item.name} will leave your menu. Orders already placed keep it. If you have only run out, mark it sold out instead.`}
        confirmLabel="Delete"
        destructive
        mutation={mutation}
        onConfirm={() => mutation.mutate(item.id, { onSuccess: onDeleted })}
        onCancel={closeDialog}
      />
    </>
  );
}
