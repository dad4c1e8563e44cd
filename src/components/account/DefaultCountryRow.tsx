import { useState, type ReactElement } from 'react';

import { CountrySheet } from '@/components/restaurants/CountrySheet';
import { FieldError, ListRow } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useCountry } from '@/hooks/useCountry';
import { getErrorMessage } from '@/services/api/errors';
import type { User } from '@/stores/sessionStore';
import { COUNTRIES } from '@/utils/countries';

interface DefaultCountryRowProps {
  user: User;
}

export function DefaultCountryRow({ user }: DefaultCountryRowProps): ReactElement {
  const updateProfile = useUpdateProfile();
  const { pickCountry } = useCountry();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { defaultCountry } = updateProfile.isPending ? updateProfile.variables : user;

  return (
    <>
      <ListRow
        icon="globe-outline"
        title="Default country"
        value={defaultCountry ? COUNTRIES[defaultCountry].name : 'Not set'}
        onPress={() => setIsSheetVisible(true)}
      >
        {updateProfile.isError && <FieldError message={getErrorMessage(updateProfile.error)} />}
      </ListRow>
      <CountrySheet
        visible={isSheetVisible}
        title="Default country"
        value={defaultCountry}
        onChange={(country) =>
          updateProfile.mutate(
            { defaultCountry: country },
            { onSuccess: () => pickCountry(country) }
          )
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
