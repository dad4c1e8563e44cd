import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RoleGate } from '@/components/app/RoleGate';
import { OFFERING_THUMBNAIL_SIZE, OfferingCard } from '@/components/offerings/OfferingCard';
import { AddRow, Screen, StateView } from '@/components/ui';
import { useStaffOfferings } from '@/hooks/useStaffOfferings';

const TITLE = 'Offerings';

function OfferingList(): ReactElement {
  const query = useStaffOfferings();

  return (
    <Screen title={TITLE} scrollable={false} padded={false}>
      <PaginatedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OfferingCard offering={item} />}
        skeletonThumbnailSize={OFFERING_THUMBNAIL_SIZE}
        header={
          <AddRow label="Add an offering" onPress={() => router.push('/staff/offerings/new')} />
        }
        empty={
          <StateView
            illustration="sheep"
            title="No offerings yet"
            message="Add one for each service and animal that the farm provides. Until then, Services is empty."
          />
        }
      />
    </Screen>
  );
}

export default function StaffOfferingsRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <OfferingList />
    </RoleGate>
  );
}
