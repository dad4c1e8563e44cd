import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { PhotoField } from '@/components/photos/PhotoField';
import { FormTextField } from '@/components/ui';
import type { RestaurantFormControl } from '@/schemas/restaurant';

import { CuisinesField } from './CuisinesField';
import { FormSection } from './FormSection';

interface AboutSectionProps {
  control: RestaurantFormControl;
  /** The stored photo. */
  photoUrl: string | null;
}

export function AboutSection({ control, photoUrl }: AboutSectionProps): ReactElement {
  const { field: photoChange } = useController({ control, name: 'photoChange' });

  return (
    <FormSection title="About">
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="localName"
        label="Local name (optional)"
        placeholder="As written on the sign"
        autoCorrect={false}
      />
      <CuisinesField control={control} />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        placeholder="With the country code"
        keyboardType="phone-pad"
      />
      <PhotoField
        label="Photo (optional)"
        value={photoChange.value ? photoChange.value.uri : photoUrl}
        onChange={(uri) => photoChange.onChange(uri === photoUrl ? null : { uri })}
      />
    </FormSection>
  );
}
