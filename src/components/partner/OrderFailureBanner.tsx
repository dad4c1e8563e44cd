import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { OrderFailure } from '@/hooks/useAdvanceOrder';
import { getErrorMessage, hasErrorStatus } from '@/services/api/errors';

interface OrderFailureBannerProps extends OrderFailure {
  onDismiss?: () => void;
}

export function OrderFailureBanner({
  order,
  error,
  onDismiss,
}: OrderFailureBannerProps): ReactElement {
  const title = hasErrorStatus(error, 409)
    ? `Order ${order.number} had already changed.`
    : `We couldn't update order ${order.number}.`;

  return (
    <Banner
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={onDismiss && { label: 'Dismiss', onPress: onDismiss }}
    />
  );
}
