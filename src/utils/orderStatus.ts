import type { IllustrationName, TimelineStep } from '@/components/ui';
import type { Order } from '@/services/orders';
import { isRefundOwed } from '@/services/payments';
import type { Tint } from '@/theme';
import { formatTime } from '@/utils/dates';

type OrderState = Order['state'];

interface OrderSummary {
  title: string;
  /** What happens next, or why the order ended. */
  explanation: string | null;
  illustration: IllustrationName;
  tint: Tint;
}

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  pending_payment: 'Awaiting payment',
  paid: 'Paid',
  accepted: 'Accepted',
  ready: 'Ready',
  collected: 'Collected',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  expired: 'Expired',
};

const ACTIVE_STATES: readonly OrderState[] = ['pending_payment', 'paid', 'accepted', 'ready'];
const FULFILMENT_STATES: readonly OrderState[] = ['paid', 'accepted', 'ready', 'collected'];

export function isOrderActive({ state }: Order): boolean {
  return ACTIVE_STATES.includes(state);
}

/** An order that has ended can still get its refund, or a late payment and the refund of that. */
export function canOrderChange(order: Order): boolean {
  return isOrderActive(order) || isRefundOwed(order) || order.payment.state === 'pending';
}

function explainCancellation({ cancellationCause, rejectReason, payment }: Order): string {
  if (cancellationCause === 'restaurant') return `The restaurant had to cancel: ${rejectReason}`;
  if (cancellationCause === 'customer') return 'You cancelled this order.';
  const explanation = "This order wasn't paid in time.";
  if (payment.refunds.length > 0) return explanation;
  return payment.state === 'pending'
    ? `${explanation} If any money was taken, we refund it in full.`
    : `${explanation} You have not been charged.`;
}

export function summarizeOrder(order: Order): OrderSummary {
  const { payment, acceptBy, utcOffsetMinutes } = order;
  const waiting = { illustration: 'hourglass', tint: 'yellow' } as const;
  const ended = { illustration: 'receipt', tint: 'blue' } as const;

  switch (order.state) {
    case 'pending_payment':
      return payment.state === 'pending'
        ? {
            ...waiting,
            title: 'Confirming payment',
            explanation: "We're waiting to hear from your bank. Please don't pay again.",
          }
        : {
            ...waiting,
            title: 'Not paid yet',
            explanation: `Pay by ${formatTime(payment.dueAt, utcOffsetMinutes)}, or this order is cancelled.`,
          };
    case 'paid':
      return {
        ...waiting,
        title: 'Order placed',
        explanation:
          acceptBy &&
          `Waiting for the restaurant. If they don't accept by ${formatTime(acceptBy, utcOffsetMinutes)}, we refund you in full.`,
      };
    case 'accepted':
      return { title: 'Being prepared', explanation: null, illustration: 'stew', tint: 'yellow' };
    case 'ready':
      return {
        title: 'Ready to collect',
        explanation: order.isOverdue
          ? 'Your pickup time has passed. Check with the restaurant before you go.'
          : null,
        illustration: 'takeaway',
        tint: 'peach',
      };
    case 'collected':
      return { title: 'Enjoy your meal', explanation: null, illustration: 'plate', tint: 'green' };
    case 'rejected':
      return {
        ...ended,
        title: 'Order rejected',
        explanation: `The restaurant couldn't take your order: ${order.rejectReason}`,
      };
    case 'expired':
      return {
        ...ended,
        title: 'Order expired',
        explanation: "The restaurant didn't accept your order within 15 minutes.",
      };
    case 'cancelled':
      return { ...ended, title: 'Order cancelled', explanation: explainCancellation(order) };
  }
}

/** The changes so far, followed by the remaining steps of an active order. */
export function buildOrderTimeline(order: Order): TimelineStep[] {
  const transitions = order.timeline.filter(({ state }) => state !== 'pending_payment');
  const pastSteps = transitions.map(({ state, createdAt }): TimelineStep => ({
    title: ORDER_STATE_LABELS[state],
    status: FULFILMENT_STATES.includes(state) ? 'complete' : 'failed',
    time: formatTime(createdAt, order.utcOffsetMinutes),
  }));
  if (!isOrderActive(order)) return pastSteps;

  const nextSteps = FULFILMENT_STATES.slice(FULFILMENT_STATES.indexOf(order.state) + 1).map(
    (state): TimelineStep => ({ title: ORDER_STATE_LABELS[state], status: 'pending' })
  );
  return [...pastSteps, ...nextSteps];
}
