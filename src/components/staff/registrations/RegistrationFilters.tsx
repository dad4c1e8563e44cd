import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, OptionSheet, SearchField } from '@/components/ui';
import type { RegistrationState } from '@/services/registrations';
import type { RegistrationFilter } from '@/services/staffRegistrations';
import { SPACING } from '@/theme';
import { SERVICE_TYPES, SERVICES } from '@/utils/offerings';
import { REGISTRATION_STATES } from '@/utils/registrations';

interface RegistrationFiltersProps {
  filter: RegistrationFilter;
  onChange: (filter: RegistrationFilter) => void;
}

interface FilterChipProps<Value> {
  title: string;
  options: { value: Value | null; label: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

const MAX_QUERY_LENGTH = 100;
const SERVICE_OPTIONS = [
  { value: null, label: 'All services' },
  ...SERVICE_TYPES.map((value) => ({ value, label: SERVICES[value].name })),
];
const STATE_OPTIONS = [
  { value: null, label: 'All states' },
  ...Object.entries(REGISTRATION_STATES).map(([value, { label }]) => ({
    value: value as RegistrationState,
    label,
  })),
];

function FilterChip<Value extends string>(props: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label ?? props.title;

  return (
    <>
      <Chip
        dropdown
        label={label}
        aria-label={`${props.title}, ${label}`}
        selected={props.value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function RegistrationFilters({ filter, onChange }: RegistrationFiltersProps): ReactElement {
  return (
    <View style={styles.filters}>
      <SearchField
        placeholder="Search by name or number"
        maxLength={MAX_QUERY_LENGTH}
        value={filter.q}
        onChangeText={(q) => onChange({ ...filter, q })}
      />
      <ChipRow wrap>
        <FilterChip
          title="Service"
          options={SERVICE_OPTIONS}
          value={filter.serviceType}
          onChange={(serviceType) => onChange({ ...filter, serviceType })}
        />
        <FilterChip
          title="State"
          options={STATE_OPTIONS}
          value={filter.state}
          onChange={(state) => onChange({ ...filter, state })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs },
});
