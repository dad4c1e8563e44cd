import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { OptionSheet, SelectField } from '@/components/ui';
import { useTimezones } from '@/hooks/useStaffRestaurants';
import type { RestaurantFormControl } from '@/schemas/restaurant';

interface TimezoneFieldProps {
  control: RestaurantFormControl;
}

/** "America/New_York" gives "New York time". */
function formatTimezone(timezone: string): string {
  return `${timezone.split('/').at(-1)!.replaceAll('_', ' ')} time`;
}

export function TimezoneField({ control }: TimezoneFieldProps): ReactElement {
  const { field } = useController({ control, name: 'timezone' });
  const query = useTimezones(useWatch({ control, name: 'country' }));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = (query.data?.items ?? []).map(({ timezone, region, utcOffsetMinutes }) => ({
    value: timezone,
    label: formatTimezone(timezone),
    subtitle: `${region} · UTC${moment().utcOffset(utcOffsetMinutes).format('Z')}`,
  }));
  // The server fills in a country's only zone.
  const timezone = field.value ?? (options.length === 1 ? options[0]!.value : null);

  return (
    <>
      <SelectField
        label="Time zone"
        value={timezone ? formatTimezone(timezone) : undefined}
        disabled={!query.data}
        onPress={() => setIsSheetOpen(true)}
      />
      {!query.data && <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />}
      <OptionSheet
        visible={isSheetOpen}
        title="Time zone"
        options={options}
        value={timezone}
        onChange={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
