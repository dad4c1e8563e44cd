import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

interface AcceptCountdownProps {
  acceptBy: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

const URGENT_SECONDS = 5 * 60;

function formatCountdown(remainingSeconds: number): string {
  if (remainingSeconds <= 0) return 'Expired';
  if (remainingSeconds < 60) return `${remainingSeconds} sec to accept`;
  return `${Math.floor(remainingSeconds / 60)} min to accept`;
}

export function AcceptCountdown({ acceptBy, clockOffsetMs }: AcceptCountdownProps): ReactElement {
  const serverNow = useNow(1000) + clockOffsetMs;
  const remainingSeconds = Math.floor((Date.parse(acceptBy) - serverNow) / 1000);

  return (
    <Badge
      icon="timer-outline"
      tone={remainingSeconds < URGENT_SECONDS ? 'danger' : 'neutral'}
      label={formatCountdown(remainingSeconds)}
    />
  );
}
