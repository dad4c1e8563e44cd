import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RegistrationForm } from '@/components/registrations/RegistrationForm';
import { Screen, StateView } from '@/components/ui';
import { useServiceOfferings } from '@/hooks/useServiceOfferings';
import { getOfferingsOfType, SERVICE_TYPES, SERVICES } from '@/utils/offerings';

export default function RegistrationFormRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ type: string }>();
  const type = SERVICE_TYPES.find((serviceType) => serviceType === parameters.type);
  const title = type ? SERVICES[type].name : 'Services';
  const query = useServiceOfferings();

  return (
    <QueryBoundary query={query} screenTitle={title}>
      {(allOfferings) => {
        const offerings = type ? getOfferingsOfType(allOfferings, type) : [];
        return type && offerings.length > 0 ? (
          <RegistrationForm type={type} offerings={offerings} />
        ) : (
          <Screen title={title}>
            <StateView
              illustration="sheep"
              title="This service is not on offer"
              action={{ label: 'See all services', onPress: () => router.dismissTo('/services') }}
            />
          </Screen>
        );
      }}
    </QueryBoundary>
  );
}
