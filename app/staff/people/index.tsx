import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RoleGate } from '@/components/app/RoleGate';
import { PERSON_THUMBNAIL_SIZE, PersonCard } from '@/components/staff/people/PersonCard';
import { Screen, SearchField, StateView, Text } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePeople } from '@/hooks/usePeople';

const TITLE = 'People';

export default function StaffPeopleRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <PeopleList />
    </RoleGate>
  );
}

function PeopleList(): ReactElement {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = usePeople(q);

  return (
    <Screen title={TITLE} scrollable={false} padded={false}>
      <PaginatedList
        query={query}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <PersonCard person={item} onPress={() => router.push(`/staff/people/${item.id}`)} />
        )}
        skeletonThumbnailSize={PERSON_THUMBNAIL_SIZE}
        header={
          <>
            <SearchField
              placeholder="Find by email"
              keyboardType="email-address"
              autoCapitalize="none"
              maxLength={254}
              value={text}
              onChangeText={setText}
            />
            {q === '' && (
              <Text variant="caption" tone="secondary">
                Partners and staff. Search to find anyone else.
              </Text>
            )}
          </>
        }
        empty={
          <StateView
            illustration="envelope"
            tint="blue"
            title="No account matches"
            message="Check the address, or ask them to sign in to Dulang once. That creates their account."
          />
        }
      />
    </Screen>
  );
}
