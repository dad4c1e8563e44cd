import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { SignInGate } from '@/components/app/SignInGate';
import { RegistrationDetail } from '@/components/registrations/RegistrationDetail';
import { useRegistration } from '@/hooks/useRegistrations';

const TITLE = 'Registration';

function RegistrationLoader(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRegistration(id);

  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(registration) => <RegistrationDetail registration={registration} query={query} />}
    </QueryBoundary>
  );
}

export default function RegistrationRoute(): ReactElement {
  return (
    <SignInGate title={TITLE} message="Sign in to see this registration.">
      <RegistrationLoader />
    </SignInGate>
  );
}
