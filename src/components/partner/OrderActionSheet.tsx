import type { ReactElement, ReactNode } from 'react';

import { Button, Sheet } from '@/components/ui';
import type { OrderActionMutation } from '@/hooks/usePartnerOrders';
import { hasErrorStatus } from '@/services/api/errors';

import { OrderFailureBanner } from './OrderFailureBanner';

interface OrderActionSheetProps {
  title: string;
  mutation: OrderActionMutation;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet for one action on an order. After a 409 it only explains, since no retry can succeed. */
export function OrderActionSheet({
  mutation,
  footer,
  children,
  ...sheetProps
}: OrderActionSheetProps): ReactElement {
  if (mutation.isError && hasErrorStatus(mutation.error, 409)) {
    return (
      <Sheet visible {...sheetProps} footer={<Button label="OK" onPress={sheetProps.onClose} />}>
        <OrderFailureBanner order={mutation.variables.order} error={mutation.error} />
      </Sheet>
    );
  }
  return (
    <Sheet visible {...sheetProps} dismissible={!mutation.isPending} footer={footer}>
      {children}
    </Sheet>
  );
}
