import { skipToken, useQuery } from '@tanstack/react-query';

import { usePosition } from '@/hooks/usePosition';
import { fetchNearestCountry } from '@/services/restaurants';
import { useCountryStore } from '@/stores/countryStore';
import { useSearchStore } from '@/stores/searchStore';
import { useCurrentUser } from '@/stores/sessionStore';
import { DEFAULT_COUNTRY_CODE, type CountryCode } from '@/utils/countries';

interface CountrySelection {
  country: CountryCode;
  /** Null unless the device is within 100 km of a restaurant. */
  nearestCountry: CountryCode | null;
  pickCountry: (country: CountryCode) => void;
}

function useNearestCountry(): CountryCode | null {
  const { position, permission } = usePosition();
  const nearestCountry = useCountryStore((state) => state.nearestCountry);
  useQuery({
    queryKey: ['nearestCountry', position],
    queryFn: position
      ? async ({ signal }) => {
          const { country } = await fetchNearestCountry(position, signal);
          useCountryStore.setState({ nearestCountry: country });
          return country;
        }
      : skipToken,
    staleTime: Infinity,
  });
  // While the permission is being checked at a cold start, the saved answer applies.
  return permission.state === undefined || permission.state === 'granted' ? nearestCountry : null;
}

/** The country that was picked, else the profile's, else the nearest, else Singapore. */
export function useCountry(): CountrySelection {
  const pickedCountry = useCountryStore((state) => state.pickedCountry);
  const profileCountry = useCurrentUser()?.defaultCountry;
  const nearestCountry = useNearestCountry();
  const updateFilters = useSearchStore((state) => state.updateFilters);
  const country = pickedCountry ?? profileCountry ?? nearestCountry ?? DEFAULT_COUNTRY_CODE;

  function pickCountry(nextCountry: CountryCode): void {
    useCountryStore.setState({ pickedCountry: nextCountry });
    if (nextCountry === country) return;
    // In another country these filters would usually match nothing.
    updateFilters({ cuisine: undefined, radius: undefined, acceptsPreOrders: undefined });
  }

  return { country, nearestCountry, pickCountry };
}
