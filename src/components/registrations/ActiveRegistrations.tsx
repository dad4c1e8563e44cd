import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RegistrationCard } from '@/components/registrations/RegistrationCard';
import { SectionHeader } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useRegistrations } from '@/hooks/useRegistrations';
import type { RegistrationState } from '@/services/registrations';

const ACTIVE_STATES: RegistrationState[] = ['pending_payment', 'paid', 'scheduled', 'performed'];
const MAX_CARD_COUNT = 2;

/**
 * The signed-in user's newest active registrations. If the app was closed during a payment, they
 * keep the user from registering and paying a second time.
 */
export function ActiveRegistrations(): ReactElement | null {
  const registrations = flattenPages(useRegistrations().data)
    .filter(({ state }) => ACTIVE_STATES.includes(state))
    .slice(0, MAX_CARD_COUNT);
  if (registrations.length === 0) return null;

  return (
    <>
      <SectionHeader
        title="Your registrations"
        action={{ label: 'See all', onPress: () => router.push('/registrations') }}
      />
      {registrations.map((registration) => (
        <RegistrationCard
          key={registration.id}
          registration={registration}
          onPress={() => router.push(`/registrations/${registration.id}`)}
        />
      ))}
      <SectionHeader title="Register another" />
    </>
  );
}
