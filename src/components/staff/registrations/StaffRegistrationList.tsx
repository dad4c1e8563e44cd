import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RegistrationCard } from '@/components/registrations/RegistrationCard';
import { AdvanceSheet } from '@/components/staff/registrations/AdvanceSheet';
import { FarmListExport } from '@/components/staff/registrations/FarmListExport';
import { RegistrationFilters } from '@/components/staff/registrations/RegistrationFilters';
import { Button, Checkbox, IconButton, Screen, StateView, Text } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRegistrationSelection } from '@/hooks/useRegistrationSelection';
import { useRegistrationSearch } from '@/hooks/useStaffRegistrations';
import type { RegistrationFilter, StaffRegistration } from '@/services/staffRegistrations';
import { SPACING } from '@/theme';
import { NEXT_STEPS } from '@/utils/registrations';

const EMPTY_FILTER: RegistrationFilter = { q: '', serviceType: null, state: null };

export function StaffRegistrationList(): ReactElement {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = { ...filter, q: useDebouncedValue(filter.q.trim()) };
  const query = useRegistrationSearch(appliedFilter);
  const selection = useRegistrationSelection(flattenPages(query.data));
  const [batch, setBatch] = useState<StaffRegistration[]>([]);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { selected } = selection;
  const nextStep = selected[0] && NEXT_STEPS[selected[0].state];

  function renderRegistration({ item }: { item: StaffRegistration }): ReactElement {
    return (
      <RegistrationCard
        registration={item}
        trailing={
          item.state in NEXT_STEPS && (
            <Checkbox
              hideLabel
              label={`Select registration ${item.number}`}
              value={selected.includes(item)}
              disabled={!selection.isSelectable(item)}
              onChange={() => selection.toggle(item)}
            />
          )
        }
        onPress={() => router.push(`/staff/registrations/${item.id}`)}
      />
    );
  }

  return (
    <Screen
      title="Registrations"
      scrollable={false}
      padded={false}
      headerRight={
        <IconButton
          variant="plain"
          icon="share-outline"
          label="Export the farm's list"
          onPress={() => setIsExportOpen(true)}
        />
      }
      footer={
        nextStep && (
          <>
            <View style={styles.selection}>
              <Text variant="bodyStrong" aria-live="polite" style={styles.count}>
                {selected.length} selected
              </Text>
              <Button variant="link" label="Select all" onPress={selection.selectAll} />
              <Button variant="link" label="Clear" onPress={selection.clear} />
            </View>
            <Button label={nextStep.label} onPress={() => setBatch(selected)} />
          </>
        )
      }
    >
      <PaginatedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={renderRegistration}
        header={<RegistrationFilters filter={filter} onChange={setFilter} />}
        empty={
          Object.values(appliedFilter).some(Boolean) ? (
            <StateView
              illustration="magnifier"
              title="No registrations match"
              action={{ label: 'Clear filters', onPress: () => setFilter(EMPTY_FILTER) }}
            />
          ) : (
            <StateView
              illustration="inbox"
              title="No registrations yet"
              message="They appear here as soon as someone registers."
            />
          )
        }
      />
      <AdvanceSheet registrations={batch} onClose={() => setBatch([])} />
      <FarmListExport
        visible={isExportOpen}
        filter={appliedFilter}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  count: { flexGrow: 1 },
});
