import type { ReactElement } from 'react';

import { RoleGate } from '@/components/app/RoleGate';
import { StaffRegistrationList } from '@/components/staff/registrations/StaffRegistrationList';

export default function StaffRegistrationsRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title="Registrations">
      <StaffRegistrationList />
    </RoleGate>
  );
}
