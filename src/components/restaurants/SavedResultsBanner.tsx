import moment from 'moment';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RestaurantSnapshot } from '@/stores/restaurantCacheStore';
import { formatDate, formatTime } from '@/utils/dates';

interface SavedResultsBannerProps {
  /** The start of the message, such as "Searching results". */
  subject: string;
  /** At least one. */
  snapshots: RestaurantSnapshot[];
  /** Shows the banner while online too, after a failed request. */
  onRetry?: () => void;
}

function describeInstant(instant: number): { preposition: string; text: string } {
  return moment().isSame(instant, 'day')
    ? { preposition: 'at', text: formatTime(instant) }
    : { preposition: 'on', text: formatDate(instant) };
}

/** "at 11:52 am", "on 3 Jan 2027" or "between 3 Jan 2027 and 11:52 am". */
function formatFetchPeriod(snapshots: RestaurantSnapshot[]): string {
  const instants = snapshots.map(({ fetchedAt }) => fetchedAt);
  const oldest = describeInstant(Math.min(...instants));
  const newest = describeInstant(Math.max(...instants));
  return oldest.text === newest.text
    ? `${oldest.preposition} ${oldest.text}`
    : `between ${oldest.text} and ${newest.text}`;
}

/** Says when the restaurants on screen were stored on the device. */
export function SavedResultsBanner({
  subject,
  snapshots,
  onRetry,
}: SavedResultsBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const message = `${subject} saved ${formatFetchPeriod(snapshots)}.`;

  if (!isOnline) {
    return <OfflineBanner message={message} />;
  }
  if (!onRetry) return null;
  return (
    <Banner
      tone="warning"
      title="We can't reach Dulang."
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
