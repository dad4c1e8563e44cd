import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { OfferingForm } from '@/components/offerings/OfferingForm';
import { useStaffOffering } from '@/hooks/useStaffOfferings';

function OfferingEditor({ id, title }: { id: string; title: string }): ReactElement {
  const query = useStaffOffering(id);

  return (
    <QueryBoundary query={query} screenTitle={title}>
      {(offering) => <OfferingForm title={title} offering={offering} />}
    </QueryBoundary>
  );
}

export default function StaffOfferingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const title = isNew ? 'New offering' : 'Edit offering';

  return (
    <RoleGate requiredRole="staff" title={title}>
      {isNew ? <OfferingForm title={title} /> : <OfferingEditor id={id} title={title} />}
    </RoleGate>
  );
}
