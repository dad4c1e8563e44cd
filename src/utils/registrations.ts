import type { IconName, TimelineStep } from '@/components/ui';
import type { Registration, RegistrationState } from '@/services/registrations';
import type { AdvanceRequest } from '@/services/staffRegistrations';
import type { Tone } from '@/theme';
import { formatDate, formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { ANIMALS, SERVICES } from '@/utils/offerings';

export const REGISTRATION_STATES: Record<
  RegistrationState,
  { label: string; tone: Tone; icon: IconName }
> = {
  pending_payment: { label: 'Awaiting payment', tone: 'warning', icon: 'card-outline' },
  paid: { label: 'Paid', tone: 'info', icon: 'receipt-outline' },
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'calendar-outline' },
  performed: { label: 'Performed', tone: 'success', icon: 'checkmark-circle' },
  distributed: { label: 'Distributed', tone: 'success', icon: 'checkmark-done-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle-outline' },
  refunded: { label: 'Refunded', tone: 'neutral', icon: 'return-down-back' },
};

/** The step that staff can record next, by current state. */
export const NEXT_STEPS: Partial<
  Record<RegistrationState, { state: AdvanceRequest['state']; label: string }>
> = {
  paid: { state: 'scheduled', label: 'Schedule' },
  scheduled: { state: 'performed', label: 'Mark performed' },
  performed: { state: 'distributed', label: 'Mark distributed' },
};

const FULFILMENT_STATES = ['paid', 'scheduled', 'performed', 'distributed'] as const;

/** "2 × Goat" */
export function formatShares({ shares, animal }: Pick<Registration, 'shares' | 'animal'>): string {
  return `${shares} × ${ANIMALS[animal].name}`;
}

export function formatWakalahStatement(type: Registration['serviceType']): string {
  return `I appoint the farm as my agent (wakil) to perform this ${SERVICES[type].name} on behalf of those named above.`;
}

export function getEventTime(
  { timeline }: Registration,
  state: RegistrationState
): string | undefined {
  return timeline.find((event) => event.state === state)?.occurredAt;
}

export function hasProof({ proofUrls, proofNote }: Registration): boolean {
  return proofUrls.length > 0 || Boolean(proofNote);
}

function describeEvent(registration: Registration, state: RegistrationState): string | undefined {
  const { scheduledDate, cancelReason, totalCents } = registration;
  switch (state) {
    case 'pending_payment':
      return 'Akad wakalah agreed';
    case 'paid':
    case 'refunded':
      return formatMoney(totalCents);
    case 'scheduled':
      return scheduledDate ? `For ${formatDate(scheduledDate)}` : undefined;
    // An event's time is when staff recorded the step, which can be later than the step itself.
    case 'performed':
    case 'distributed':
      return 'Confirmed by the Dulang team';
    case 'cancelled':
      return cancelReason ?? undefined;
  }
}

/** The recorded events, then the steps that remain unless the registration was cancelled. */
export function buildRegistrationTimeline(registration: Registration): TimelineStep[] {
  const recordedSteps = registration.timeline.map(({ state, occurredAt }): TimelineStep => ({
    title: state === 'pending_payment' ? 'Registered' : REGISTRATION_STATES[state].label,
    status: state === 'cancelled' ? 'failed' : 'complete',
    time: formatDateTime(occurredAt),
    description: describeEvent(registration, state),
  }));
  if (getEventTime(registration, 'cancelled')) return recordedSteps;

  const remainingSteps = FULFILMENT_STATES.filter(
    (state) => !getEventTime(registration, state)
  ).map((state): TimelineStep => ({ title: REGISTRATION_STATES[state].label, status: 'pending' }));
  return [...recordedSteps, ...remainingSteps];
}

/** The text that the registrant shares. It omits the price and the private intention note. */
export function buildCompletionSummary(registration: Registration): string {
  const confirmations = (['performed', 'distributed'] as const).flatMap((state) => {
    const time = getEventTime(registration, state);
    return time ? [`Confirmed as ${state}: ${formatDate(time)}`] : [];
  });
  return [
    `Alhamdulillah, this ${SERVICES[registration.serviceType].name} is complete.`,
    `On behalf of: ${registration.onBehalfOf.join(', ')}`,
    formatShares(registration),
    ...confirmations,
    `Dulang registration ${registration.number}`,
  ].join('\n');
}
