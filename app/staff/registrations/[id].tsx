import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { StaffRegistrationDetail } from '@/components/staff/registrations/StaffRegistrationDetail';
import { useStaffRegistration } from '@/hooks/useStaffRegistrations';

const TITLE = 'Registration';

function StaffRegistrationLoader(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStaffRegistration(id);

  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(registration) => <StaffRegistrationDetail registration={registration} query={query} />}
    </QueryBoundary>
  );
}

export default function StaffRegistrationRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <StaffRegistrationLoader />
    </RoleGate>
  );
}
