import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ListGroup, ListRow, Switch } from '@/components/ui';
import type { RestaurantFormControl } from '@/schemas/restaurant';
import { PRE_ORDER_COUNTRY_CODE } from '@/utils/countries';

interface PartnerSectionProps {
  control: RestaurantFormControl;
}

const LABEL = 'Pre-order partner';

export function PartnerSection({ control }: PartnerSectionProps): ReactElement {
  const { field } = useController({ control, name: 'isPartner' });
  const isInPreOrderCountry = useWatch({ control, name: 'country' }) === PRE_ORDER_COUNTRY_CODE;

  return (
    <ListGroup
      title="Pre-order"
      footnote={
        isInPreOrderCountry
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
            disabled={!isInPreOrderCountry && !field.value}
            onChange={field.onChange}
          />
        }
      />
    </ListGroup>
  );
}
