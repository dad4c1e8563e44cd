import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';

export function ServiceSteps(): ReactElement {
  return (
    <ListGroup title="How it works" footnote="Prices are for one share, in Singapore dollars.">
      <ListRow
        strong
        icon="create-outline"
        title="You register and pay"
        subtitle="You can cancel for a full refund until a date is set."
      />
      <ListRow
        strong
        icon="leaf-outline"
        title="The farm performs it"
        subtitle="An ethical, free-range farm and abattoir in Indonesia acts as your agent. You receive photos or a note as proof."
      />
      <ListRow
        strong
        icon="people-outline"
        title="The meat is distributed"
        subtitle="It is given out in Bandung, Indonesia. We email you at each step."
      />
    </ListGroup>
  );
}
