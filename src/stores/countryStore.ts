import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/stores/persistence';
import { useSessionStore } from '@/stores/sessionStore';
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

// An earlier pick would otherwise make a change of the profile's country appear to do nothing.
useSessionStore.subscribe(({ user }, { user: previousUser }) => {
  if (user && user.id === previousUser?.id && user.defaultCountry !== previousUser.defaultCountry) {
    useCountryStore.setState({ pickedCountry: null });
  }
});
