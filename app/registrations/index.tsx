import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { SignInGate } from '@/components/app/SignInGate';
import {
  REGISTRATION_THUMBNAIL_SIZE,
  RegistrationCard,
} from '@/components/registrations/RegistrationCard';
import { Screen, StateView } from '@/components/ui';
import { useRegistrations } from '@/hooks/useRegistrations';

const TITLE = 'My registrations';

function RegistrationList(): ReactElement {
  const query = useRegistrations();

  return (
    <Screen title={TITLE} scrollable={false} padded={false}>
      <PaginatedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RegistrationCard
            registration={item}
            onPress={() => router.push(`/registrations/${item.id}`)}
          />
        )}
        skeletonThumbnailSize={REGISTRATION_THUMBNAIL_SIZE}
        empty={
          <StateView
            illustration="sheep"
            tint="purple"
            title="No registrations yet"
            message="When you register a Qurban, Aqiqah or Nazar, you can follow each step here."
            action={{ label: 'See services', onPress: () => router.dismissTo('/services') }}
          />
        }
      />
    </Screen>
  );
}

export default function RegistrationsRoute(): ReactElement {
  return (
    <SignInGate title={TITLE} message="Sign in to follow your Qurban, Aqiqah and Nazar.">
      <RegistrationList />
    </SignInGate>
  );
}
