import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { PERSON_THUMBNAIL_SIZE, PersonCard } from '@/components/staff/people/PersonCard';
import { RoleActions } from '@/components/staff/people/RoleActions';
import { RecordHistory } from '@/components/staff/RecordHistory';
import { ListSkeleton, Screen } from '@/components/ui';
import { usePerson } from '@/hooks/usePeople';

const TITLE = 'Person';

export default function StaffPersonRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <PersonRecord />
    </RoleGate>
  );
}

function PersonRecord(): ReactElement {
  const query = usePerson(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen title={TITLE} onRefresh={query.refetch}>
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton count={2} thumbnailSize={PERSON_THUMBNAIL_SIZE} />}
      >
        {(person) => (
          <>
            <PersonCard person={person} />
            <RoleActions person={person} />
            <RecordHistory recordType="user" recordId={person.id} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
