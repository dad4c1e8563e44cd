import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { Offering } from '@/services/offerings';
import { formatDate } from '@/utils/dates';
import { getNextClosingDate, getNextOpeningDate, isOfferingOpen } from '@/utils/offerings';

interface SeasonBadgesProps {
  offerings: Offering[];
}

/** Whether any of `offerings` is open, and until or from when. Put it in a BadgeRow. */
export function SeasonBadges({ offerings }: SeasonBadgesProps): ReactElement {
  if (offerings.some(isOfferingOpen)) {
    const closingDate = getNextClosingDate(offerings);
    const label = closingDate ? `Open until ${formatDate(closingDate)}` : 'Open all year';
    return <Badge tone="success" icon="checkmark-circle" label={label} />;
  }

  const openingDate = getNextOpeningDate(offerings);
  return (
    <>
      <Badge tone="warning" icon="lock-closed" label="Registration closed" />
      {openingDate && <Badge icon="calendar-outline" label={`Opens ${formatDate(openingDate)}`} />}
    </>
  );
}
