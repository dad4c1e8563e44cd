import type { Offering } from '@/services/offerings';
import type { RegistrationState } from '@/services/registrations';
import type { StaffRegistration } from '@/services/staffRegistrations';

import { buildPaymentSummary } from './orders';

const STATE_SEQUENCE = ['pending_payment', 'paid', 'scheduled', 'performed', 'distributed'];

/** An Aqiqah goat for S$240 that is open all year. */
export function buildOffering(overrides: Partial<Offering> = {}): Offering {
  return {
    id: 'offering-1',
    type: 'aqiqah',
    animal: 'goat',
    description: 'One goat, raised free-range.',
    priceCents: 24_000,
    seasonStart: null,
    seasonEnd: null,
    seasonState: 'open',
    active: true,
    version: 1,
    ...overrides,
  };
}

export function buildUpcomingQurban(overrides: Partial<Offering> = {}): Offering {
  const season = { seasonStart: '2027-03-01', seasonEnd: '2027-04-30' };
  return buildOffering({ type: 'qurban', seasonState: 'upcoming', ...season, ...overrides });
}

/** An Aqiqah of two goats that reached `state` at one step a day, from 4 January 2027. */
export function buildRegistration(
  state: RegistrationState,
  overrides: Partial<StaffRegistration> = {}
): StaffRegistration {
  const sequence = STATE_SEQUENCE.includes(state)
    ? STATE_SEQUENCE
    : ['pending_payment', 'paid', 'cancelled', 'refunded'];
  const states = sequence.slice(0, sequence.indexOf(state) + 1) as RegistrationState[];
  return {
    id: 'registration-1',
    number: 1042,
    userId: 'user-1',
    offeringId: 'offering-1',
    serviceType: 'aqiqah',
    animal: 'goat',
    shares: 2,
    onBehalfOf: ['Yusuf bin Ahmad'],
    intentionNote: null,
    consentBandung: true,
    wakalahAgreedAt: '2027-01-04T12:00:00Z',
    unitPriceCents: 24_000,
    totalCents: 48_000,
    state,
    canCancel: state === 'pending_payment' || state === 'paid',
    scheduledDate: states.includes('scheduled') ? '2027-01-07' : null,
    cancelReason: null,
    proofNote: null,
    proofUrls: [],
    proofPhotoIds: [],
    timeline: states.map((step, index) => ({
      state: step,
      occurredAt: `2027-01-0${4 + index}T12:00:00Z`,
    })),
    payment: buildPaymentSummary(states.includes('paid') ? 'succeeded' : null),
    paymentRef: null,
    createdAt: '2027-01-04T12:00:00Z',
    registrant: { email: 'aisyah@dulang.test', displayName: 'Aisyah' },
    ...overrides,
  };
}
