import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { HoursEditor } from '@/components/partner/HoursEditor';
import type { RestaurantFormControl } from '@/schemas/restaurant';

import { FormSection } from './FormSection';
import { TimezoneField } from './TimezoneField';

interface HoursSectionProps {
  control: RestaurantFormControl;
}

export function HoursSection({ control }: HoursSectionProps): ReactElement {
  const { field: hours } = useController({ control, name: 'hours' });

  return (
    <FormSection title="Opening hours">
      <TimezoneField control={control} />
      <HoursEditor value={hours.value} onChange={hours.onChange} />
    </FormSection>
  );
}
