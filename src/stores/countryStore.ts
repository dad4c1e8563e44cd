import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/stores/persistence';
import { selectSessionOwner, useSessionStore } from '@/stores/sessionStore';
import type { CountryCode } from '@/utils/countries';

interface CountryState {
  pickedCountry: CountryCode | null;
  /** The last answer for the device's position. It is saved so that it applies offline too. */
  nearestCountry: CountryCode | null;
}

export const useCountryStore = create<CountryState>()(
  persist(
    (): CountryState => ({ pickedCountry: null, nearestCountry: null }),
    createPersistOptions({
      name: 'country',
      version: 1,
      partialize: (state: CountryState) => state,
    })
  )
);

// An earlier pick would otherwise hide a new default country, or that of the next user.
useSessionStore.subscribe((state, previousState) => {
  const owner = selectSessionOwner(state);
  const previousOwner = selectSessionOwner(previousState);
  if (!previousOwner) return;
  if (owner?.id !== previousOwner.id || owner.defaultCountry !== previousOwner.defaultCountry) {
    useCountryStore.setState({ pickedCountry: null });
  }
});
