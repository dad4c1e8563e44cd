import { useState, type ReactElement } from 'react';

import { MutationDialog } from '@/components/app/MutationDialog';
import { ListGroup, ListRow, showConfirmationToast } from '@/components/ui';
import { useAssignRole } from '@/hooks/usePeople';
import type { Person } from '@/services/people';
import { useCurrentUser } from '@/stores/sessionStore';

import { PartnerRestaurantSheet } from './PartnerRestaurantSheet';

interface RoleActionsProps {
  person: Person;
}

type RoleChange =
  { role: 'customer' | 'staff' } | { role: 'partner'; restaurant: { id: string; name: string } };

function describeChange(
  change: RoleChange,
  { email, role, partnerRestaurant }: Person,
  isOwnAccount: boolean
): { title: string; message: string; confirmLabel: string } {
  const lostAccess = partnerRestaurant?.name ?? 'the staff tools';
  const subject = isOwnAccount ? 'You' : 'They';
  const loss = role === 'customer' ? '' : ` ${subject} lose access to ${lostAccess} at once.`;

  if (change.role === 'partner') {
    return {
      title: 'Make this person a partner?',
      message: `${email} will run the orders, menu and hours of ${change.restaurant.name}.${loss}`,
      confirmLabel: 'Make partner',
    };
  }
  if (change.role === 'staff') {
    return {
      title: 'Make this person staff?',
      message: `${email} will be able to change any Halal status, registration and role.${loss}`,
      confirmLabel: 'Make staff',
    };
  }
  return {
    title: 'Take the role away?',
    message: `${email} becomes a customer.${loss}`,
    confirmLabel: 'Take role away',
  };
}

export function RoleActions({ person }: RoleActionsProps): ReactElement {
  const assignment = useAssignRole(person.id);
  const isOwnAccount = useCurrentUser()?.id === person.id;
  const [change, setChange] = useState<RoleChange | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function proposeChange(nextChange: RoleChange): void {
    assignment.reset();
    setChange(nextChange);
  }

  function confirmChange(confirmed: RoleChange): void {
    const partnerRestaurantId = confirmed.role === 'partner' ? confirmed.restaurant.id : null;
    assignment.mutate(
      { role: confirmed.role, partnerRestaurantId },
      {
        onSuccess: () => {
          setChange(null);
          showConfirmationToast('Role changed');
        },
      }
    );
  }

  return (
    <>
      <ListGroup title="Role">
        <ListRow
          icon="storefront-outline"
          title={person.role === 'partner' ? 'Change restaurant' : 'Make a partner'}
          subtitle="Runs one restaurant's orders, menu and hours"
          onPress={() => setIsPickerOpen(true)}
        />
        {person.role !== 'staff' && (
          <ListRow
            icon="key-outline"
            title="Make staff"
            subtitle="Uses every staff tool, including this one"
            onPress={() => proposeChange({ role: 'staff' })}
          />
        )}
        {person.role !== 'customer' && (
          <ListRow
            destructive
            icon="person-remove-outline"
            title="Take role away"
            onPress={() => proposeChange({ role: 'customer' })}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <PartnerRestaurantSheet
          selectedId={person.partnerRestaurantId}
          onSelect={(restaurant) => {
            setIsPickerOpen(false);
            if (restaurant.id === person.partnerRestaurantId) return;
            proposeChange({ role: 'partner', restaurant });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {change && (
        <MutationDialog
          visible
          {...describeChange(change, person, isOwnAccount)}
          destructive={change.role === 'customer'}
          mutation={assignment}
          onConfirm={() => confirmChange(change)}
          onCancel={() => setChange(null)}
        />
      )}
    </>
  );
}
