import type { ConsoleGroup, ConsoleSummary, PartnerOrder } from '@/services/partnerOrders';

import { createPage, type RecordedRequest, type Replies } from './fakeNetwork';
import { buildOrder } from './orders';
import { buildRestaurant } from './restaurants';
import { buildUser } from './users';

export const PARTNER = buildUser({ role: 'partner', partnerRestaurantId: 'restaurant-1' });

/** A paid order whose deadline is 15 minutes after the summary's `serverTime`. */
export function buildPartnerOrder(overrides: Partial<PartnerOrder> = {}): PartnerOrder {
  const { restaurant, pickupCode, payment, paymentRef, ...order } = buildOrder();
  return { ...order, customerName: 'Aisyah', ...overrides };
}

export function buildConsoleReplies(
  groups: Partial<Record<ConsoleGroup, PartnerOrder[]>>,
  summary: Partial<ConsoleSummary> = {}
): Replies {
  return {
    'GET /partner/restaurant': buildRestaurant({ isPartner: true, acceptingOrders: true }),
    'GET /partner/orders': ({ query }: RecordedRequest) =>
      createPage(groups[query.group as ConsoleGroup] ?? []),
    'GET /partner/orders/summary': {
      newCount: groups.new?.length ?? 0,
      preparingCount: groups.preparing?.length ?? 0,
      readyCount: groups.ready?.length ?? 0,
      overdueCount: 0,
      todayOrderCount: 0,
      todayTakingsCents: 0,
      serverTime: '2027-01-04T04:04:00Z',
      ...summary,
    },
  };
}
