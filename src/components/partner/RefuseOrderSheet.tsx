import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, Chip, ChipRow, FormTextField, Text } from '@/components/ui';
import { useOrderAction } from '@/hooks/usePartnerOrders';
import { orderRefusalSchema } from '@/schemas/orderRefusal';
import type { PartnerOrder } from '@/services/partnerOrders';
import { formatMoney } from '@/utils/money';

import { OrderActionSheet } from './OrderActionSheet';

interface RefuseOrderSheetProps {
  /** A new order is rejected; an accepted one is cancelled. */
  type: 'reject' | 'cancel';
  order: PartnerOrder;
  onClose: () => void;
}

const QUICK_REASONS = ['Item sold out', 'Too busy', 'Closing early', 'Kitchen issue'];

export function RefuseOrderSheet({ type, order, onClose }: RefuseOrderSheetProps): ReactElement {
  const mutation = useOrderAction();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(orderRefusalSchema),
    defaultValues: { reason: '' },
  });
  const currentReason = useWatch({ control, name: 'reason' });
  const verb = type === 'reject' ? 'Reject' : 'Cancel';
  const submitRefusal = handleSubmit(({ reason }) =>
    mutation.mutate({ type, order, reason }, { onSuccess: onClose })
  );

  return (
    <OrderActionSheet
      title={`${verb} order ${order.number}`}
      mutation={mutation}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            variant="destructive"
            label={`${verb} and refund`}
            loading={mutation.isPending}
            onPress={() => void submitRefusal()}
          />
        </>
      }
    >
      <Text variant="caption" tone="secondary" align="center">
        The customer sees your reason and gets {formatMoney(order.totalCents)} back.
      </Text>
      <ChipRow wrap>
        {QUICK_REASONS.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            selected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Or type your own"
        enterKeyHint="done"
      />
    </OrderActionSheet>
  );
}
