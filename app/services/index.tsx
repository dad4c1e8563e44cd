import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { ServiceCard } from '@/components/offerings/ServiceCard';
import { ServiceSteps } from '@/components/offerings/ServiceSteps';
import { ActiveRegistrations } from '@/components/registrations/ActiveRegistrations';
import { IconButton, ListSkeleton, Screen, StateView, Text } from '@/components/ui';
import { useServiceOfferings } from '@/hooks/useServiceOfferings';
import type { Offering } from '@/services/offerings';
import { useIsSignedIn } from '@/stores/sessionStore';
import { getOfferingsOfType, SERVICE_TYPES } from '@/utils/offerings';

function renderServices(offerings: Offering[]): ReactElement {
  if (offerings.length === 0) {
    return (
      <StateView
        illustration="sheep"
        title="No services on offer yet"
        message="Qurban, Aqiqah and Nazar will appear here when they are offered. Please check back."
      />
    );
  }

  return (
    <>
      <Text tone="secondary">
        Performed at an ethical, free-range farm in Indonesia. The meat is given out in Bandung, and
        you receive proof.
      </Text>
      {SERVICE_TYPES.filter((type) => offerings.some((offering) => offering.type === type)).map(
        (type) => (
          <ServiceCard key={type} type={type} offerings={getOfferingsOfType(offerings, type)} />
        )
      )}
      <ServiceSteps />
    </>
  );
}

export default function ServicesRoute(): ReactElement {
  const query = useServiceOfferings();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen
      title="Services"
      onRefresh={query.refetch}
      headerRight={
        <IconButton
          variant="plain"
          icon="receipt-outline"
          label="My registrations"
          onPress={() => router.push('/registrations')}
        />
      }
    >
      {isSignedIn && <ActiveRegistrations />}
      <QueryBoundary query={query} skeleton={<ListSkeleton count={3} thumbnailSize={96} />}>
        {renderServices}
      </QueryBoundary>
    </Screen>
  );
}
