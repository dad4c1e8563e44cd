import type { ReactElement } from 'react';

import { RoleGate } from '@/components/app/RoleGate';
import { PartnerConsole } from '@/components/partner/PartnerConsole';

const TITLE = 'Partner console';

export default function PartnerConsoleRoute(): ReactElement {
  return (
    <RoleGate requiredRole="partner" title={TITLE}>
      <PartnerConsole title={TITLE} />
    </RoleGate>
  );
}
