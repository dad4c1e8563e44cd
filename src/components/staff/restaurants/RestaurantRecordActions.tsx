import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MutationDialog } from '@/components/app/MutationDialog';
import { ListGroup, ListRow, showConfirmationToast } from '@/components/ui';
import { useRestaurantAction } from '@/hooks/useStaffRestaurants';
import type { RestaurantAction, StaffRestaurant } from '@/services/staffRestaurants';

interface RestaurantRecordActionsProps {
  restaurant: StaffRestaurant;
}

const CONFIRMATIONS = {
  verify: {
    title: 'Mark as verified today?',
    message: 'Diners will see that our team checked this listing and its Halal status today.',
    confirmLabel: 'Mark as verified',
    toast: 'Marked as verified',
  },
  archive: {
    title: 'Archive this restaurant?',
    message:
      'It leaves search, shows as permanently closed and takes no new orders. You can restore it later.',
    confirmLabel: 'Archive',
    toast: 'Restaurant archived',
  },
  restore: {
    title: 'Restore this restaurant?',
    message: 'It returns to search with the Halal status shown here, so check that first.',
    confirmLabel: 'Restore',
    toast: 'Restaurant restored',
  },
} satisfies Record<RestaurantAction, object>;

export function RestaurantRecordActions({
  restaurant,
}: RestaurantRecordActionsProps): ReactElement {
  const { id, isPartner, isArchived, acceptingOrders } = restaurant;
  const mutation = useRestaurantAction(id);
  // Two states, so that the dialog keeps its text while it closes.
  const [action, setAction] = useState<RestaurantAction>('verify');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { toast, ...dialogText } = CONFIRMATIONS[action];

  function openDialog(nextAction: RestaurantAction): void {
    mutation.reset();
    setAction(nextAction);
    setIsDialogOpen(true);
  }

  function confirmAction(): void {
    mutation.mutate(action, {
      onSuccess: () => {
        setIsDialogOpen(false);
        showConfirmationToast(toast);
      },
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="checkmark-done-outline"
          title="Mark as verified today"
          chevron={false}
          onPress={() => openDialog('verify')}
        />
        {isPartner && !isArchived && (
          <ListRow
            icon="people-outline"
            title="Partner accounts"
            subtitle={acceptingOrders ? 'Pre-orders are open' : 'Pre-orders are paused'}
            onPress={() => router.push('/staff/people')}
          />
        )}
        <ListRow
          icon="eye-outline"
          title="View as a diner"
          onPress={() => router.push(`/restaurants/${id}`)}
        />
        <ListRow
          icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
          title={isArchived ? 'Restore restaurant' : 'Archive restaurant'}
          destructive={!isArchived}
          chevron={false}
          onPress={() => openDialog(isArchived ? 'restore' : 'archive')}
        />
      </ListGroup>
      <MutationDialog
        {...dialogText}
        visible={isDialogOpen}
        destructive={action === 'archive'}
        mutation={mutation}
        onConfirm={confirmAction}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
