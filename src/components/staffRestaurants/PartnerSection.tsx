import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ListGroup, ListRow, Switch } from '@/components/ui';
import type { RestaurantFormControl } from '@/schemas/restaurant';

interface PartnerSectionProps {
  control: RestaurantFormControl;
}

const LABEL = 'Pre-order partner';

export function PartnerSection({ control }: PartnerSectionProps): ReactElement {
  const { field } = useController({ control, name: 'isPartner' });
  const isInSingapore = useWatch({ control, name: 'country' }) === 'SG';

  return (
    <ListGroup
      title="Pre-order"
      footnote={
        isInSingapore
          ? 'A partner needs opening hours, and an account from People to add its menu and take orders.'
          : 'Pre-order is available only in Singapore.'
      }
    >
      <ListRow
        icon="bag-handle-outline"
        title={LABEL}
        trailing={
          <Switch
            label={LABEL}
            value={field.value}
            disabled={!isInSingapore && !field.value}
            onChange={field.onChange}
          />
        }
      />
    </ListGroup>
  );
}
