import type { ReactElement } from 'react';

import { Badge, type IconName } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme';

type OrderState = Schemas['OrderState'];

interface OrderStateBadgeProps {
  state: OrderState;
}

export const ORDER_STATE_APPEARANCES: Record<
  OrderState,
  { label: string; icon: IconName; tone: Tone }
> = {
  pending_payment: { label: 'Awaiting payment', icon: 'card', tone: 'warning' },
  paid: { label: 'Paid', icon: 'time', tone: 'info' },
  accepted: { label: 'Accepted', icon: 'flame', tone: 'info' },
  ready: { label: 'Ready', icon: 'bag-check', tone: 'success' },
  collected: { label: 'Collected', icon: 'checkmark', tone: 'neutral' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'neutral' },
  expired: { label: 'Expired', icon: 'hourglass', tone: 'warning' },
};

export function OrderStateBadge({ state }: OrderStateBadgeProps): ReactElement {
  return <Badge {...ORDER_STATE_APPEARANCES[state]} />;
}
