import { useState } from 'react';

import type { RegistrationState } from '@/services/registrations';
import type { StaffRegistration } from '@/services/staffRegistrations';
import { NEXT_STEPS } from '@/utils/registrations';

interface RegistrationSelection {
  selected: StaffRegistration[];
  isSelectable: (registration: StaffRegistration) => boolean;
  toggle: (registration: StaffRegistration) => void;
  /** Extends the selection to every listed registration in the same state. */
  selectAll: () => void;
  clear: () => void;
}

const MAX_BATCH_SIZE = 200;

/**
 * Selects registrations in one state, which share their next step. One that leaves `listed` or
 * changes state leaves the selection, so a step never applies to a row that is not shown as ticked.
 */
export function useRegistrationSelection(listed: StaffRegistration[]): RegistrationSelection {
  const [selectedStates, setSelectedStates] = useState(new Map<string, RegistrationState>());
  const selected = listed.filter(({ id, state }) => selectedStates.get(id) === state);

  function select(registrations: StaffRegistration[]): void {
    const batch = registrations.slice(0, MAX_BATCH_SIZE);
    setSelectedStates(new Map(batch.map(({ id, state }) => [id, state])));
  }

  function isSelectable({ state }: StaffRegistration): boolean {
    return selected[0] ? state === selected[0].state : state in NEXT_STEPS;
  }

  return {
    selected,
    isSelectable,
    toggle: (registration) =>
      select(
        selected.includes(registration)
          ? selected.filter((item) => item !== registration)
          : [...selected, registration]
      ),
    selectAll: () => select(listed.filter(isSelectable)),
    clear: () => select([]),
  };
}
