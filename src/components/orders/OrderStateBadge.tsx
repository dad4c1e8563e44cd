import type { ReactElement } from 'react';

import { Badge, type IconName } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme';
import { ORDER_STATE_LABELS } from '@/utils/orderStatus';

type OrderState = Schemas['OrderState'];

interface OrderStateBadgeProps {
  state: OrderState;
}

const ORDER_STATE_APPEARANCES: Record<OrderState, { icon: IconName; tone: Tone }> = {
  pending_payment: { icon: 'card', tone: 'warning' },
  paid: { icon: 'time', tone: 'info' },
  accepted: { icon: 'flame', tone: 'info' },
  ready: { icon: 'bag-check', tone: 'success' },
  collected: { icon: 'checkmark', tone: 'neutral' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  expired: { icon: 'hourglass', tone: 'warning' },
};

export function OrderStateBadge({ state }: OrderStateBadgeProps): ReactElement {
  return <Badge label={ORDER_STATE_LABELS[state]} {...ORDER_STATE_APPEARANCES[state]} />;
}
