import type { ComponentProps, ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { Banner, StateView, UnderlineTabs } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { usePendingOrderIds, type PartnerOrdersQuery } from '@/hooks/usePartnerOrders';
import type {
  ConsoleGroup,
  ConsoleSummary,
  OrderAction,
  PartnerOrder,
} from '@/services/partnerOrders';
import { pluralize } from '@/utils/pluralize';

import { AcceptingOrdersCard } from './AcceptingOrdersCard';
import { ConsoleOrderCard } from './ConsoleOrderCard';

interface ConsoleOrderListProps {
  group: ConsoleGroup;
  query: PartnerOrdersQuery;
  summary?: ConsoleSummary;
  clockOffsetMs?: number;
  onGroupChange: (group: ConsoleGroup) => void;
  onAction: (type: OrderAction['type'], order: PartnerOrder) => void;
}

const EMPTY_STATES: Record<ConsoleGroup, ComponentProps<typeof StateView>> = {
  new: {
    illustration: 'bell',
    title: 'No new orders',
    message: 'Keep this screen open. Your phone vibrates when one arrives.',
  },
  preparing: {
    illustration: 'stew',
    tint: 'peach',
    title: 'Nothing to prepare',
    message: 'Orders that you accept appear here.',
  },
  ready: {
    illustration: 'takeaway',
    tint: 'green',
    title: 'Nothing to hand over',
    message: 'Orders that you mark ready wait here for their pickup code.',
  },
  done: {
    illustration: 'receipt',
    tint: 'blue',
    title: 'No past orders',
    message: 'Collected and refunded orders appear here.',
  },
};

export function ConsoleOrderList({
  group,
  query,
  summary,
  clockOffsetMs,
  onGroupChange,
  onAction,
}: ConsoleOrderListProps): ReactElement {
  const pendingOrderIds = usePendingOrderIds();
  const overdueCount = summary?.overdueCount ?? 0;

  const header = (
    <>
      <AcceptingOrdersCard />
      <UnderlineTabs
        value={group}
        onChange={onGroupChange}
        options={[
          { value: 'new', label: 'New', count: summary?.newCount },
          { value: 'preparing', label: 'Preparing', count: summary?.preparingCount },
          { value: 'ready', label: 'Ready', count: summary?.readyCount },
          { value: 'done', label: 'Done' },
        ]}
      />
      {overdueCount > 0 && group === 'ready' && (
        <Banner
          tone="warning"
          message={`${pluralize(overdueCount, 'overdue order')}, listed last.`}
        />
      )}
    </>
  );

  return (
    <PaginatedList
      query={query}
      // Passing `items` hides the list's own stale-data banner, which ConnectionWarning replaces.
      items={query.data && flattenPages(query.data)}
      keyExtractor={(order) => order.id}
      header={header}
      empty={<StateView {...EMPTY_STATES[group]} />}
      renderItem={({ item: order }) => (
        <ConsoleOrderCard
          order={order}
          clockOffsetMs={clockOffsetMs}
          isPending={pendingOrderIds.includes(order.id)}
          onAction={onAction}
        />
      )}
    />
  );
}
