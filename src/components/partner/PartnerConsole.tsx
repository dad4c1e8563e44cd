import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';

import { Button, Screen } from '@/components/ui';
import { useAdvanceOrder } from '@/hooks/useAdvanceOrder';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useNewOrderAlert } from '@/hooks/useNewOrderAlert';
import {
  PARTNER_ORDERS_QUERY_KEY,
  useConsoleSummary,
  usePartnerOrders,
} from '@/hooks/usePartnerOrders';
import type { ConsoleGroup, OrderAction, PartnerOrder } from '@/services/partnerOrders';
import { pluralize } from '@/utils/pluralize';

import { CollectOrderSheet } from './CollectOrderSheet';
import { ConnectionWarning } from './ConnectionWarning';
import { ConsoleOrderList } from './ConsoleOrderList';
import { ConsoleToolbar } from './ConsoleToolbar';
import { OrderFailureBanner } from './OrderFailureBanner';
import { RefuseOrderSheet } from './RefuseOrderSheet';

interface PartnerConsoleProps {
  title: string;
}

interface OpenSheet {
  type: 'reject' | 'cancel' | 'collect';
  order: PartnerOrder;
}

export function PartnerConsole({ title }: PartnerConsoleProps): ReactElement {
  const [group, setGroup] = useState<ConsoleGroup>('new');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const { data: summary, dataUpdatedAt: summaryFetchTime } = useConsoleSummary();
  const groupQuery = usePartnerOrders(group);
  // New orders are polled on every tab.
  const newOrdersQuery = usePartnerOrders('new');
  const { advanceOrder, failure, dismissFailure } = useAdvanceOrder();

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLiveUpdates('order', PARTNER_ORDERS_QUERY_KEY);
  useNewOrderAlert(newOrdersQuery);

  function handleAction(type: OrderAction['type'], order: PartnerOrder): void {
    if (type === 'accept' || type === 'ready') advanceOrder(type, order);
    else setOpenSheet({ type, order });
  }

  const closeSheet = (): void => setOpenSheet(null);
  const newCount = summary?.newCount ?? 0;
  const footer = (
    <>
      {failure && <OrderFailureBanner {...failure} onDismiss={dismissFailure} />}
      {newCount > 0 && group !== 'new' && (
        <Button
          compact
          icon="notifications"
          label={`View ${pluralize(newCount, 'new order')}`}
          onPress={() => setGroup('new')}
        />
      )}
      <ConsoleToolbar summary={summary} />
    </>
  );

  return (
    <Screen title={title} scrollable={false} padded={false} footer={footer}>
      <ConnectionWarning queries={[newOrdersQuery, groupQuery]} />
      <ConsoleOrderList
        group={group}
        query={groupQuery}
        summary={summary}
        clockOffsetMs={summary && Date.parse(summary.serverTime) - summaryFetchTime}
        onGroupChange={setGroup}
        onAction={handleAction}
      />
      {openSheet?.type === 'collect' && (
        <CollectOrderSheet order={openSheet.order} onClose={closeSheet} />
      )}
      {openSheet && openSheet.type !== 'collect' && (
        <RefuseOrderSheet type={openSheet.type} order={openSheet.order} onClose={closeSheet} />
      )}
    </Screen>
  );
}
