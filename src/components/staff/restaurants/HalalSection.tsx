import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/components/dates/DateField';
import { ButtonRow, FieldError, FormTextField, ListGroup, OptionTile } from '@/components/ui';
import type { RestaurantFormControl } from '@/schemas/restaurant';
import { HALAL_STATUS_APPEARANCES } from '@/utils/halalStatus';

import { FactField } from './FactField';
import { FormSection } from './FormSection';

interface HalalSectionProps {
  control: RestaurantFormControl;
}

const HALAL_TYPES = [
  { value: 'certified', caption: 'Has a certificate', tint: 'green' },
  { value: 'muslim_friendly', caption: 'Not certified', tint: 'blue' },
] as const;

export function HalalSection({ control }: HalalSectionProps): ReactElement {
  const { field: halalType, fieldState } = useController({
    control,
    name: 'halalType',
    rules: { deps: 'certifier' },
  });
  const { field: certExpiry } = useController({ control, name: 'certExpiry' });

  return (
    <FormSection title="Halal status">
      <View role="radiogroup" aria-label="Halal status">
        <ButtonRow>
          {HALAL_TYPES.map(({ value, caption, tint }) => (
            <OptionTile
              key={value}
              title={HALAL_STATUS_APPEARANCES[value].label}
              icon={HALAL_STATUS_APPEARANCES[value].icon}
              caption={caption}
              tint={tint}
              selected={halalType.value === value}
              onPress={() => halalType.onChange(value)}
            />
          ))}
        </ButtonRow>
      </View>
      <FieldError message={fieldState.error?.message} />
      {halalType.value === 'certified' && (
        <>
          <FormTextField
            control={control}
            name="certifier"
            label="Certifier"
            placeholder="As named on the certificate"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="certificateNumber"
            label="Certificate number (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            label="Certificate expiry"
            placeholder="No expiry date"
            value={certExpiry.value}
            onChange={certExpiry.onChange}
            onClear={() => certExpiry.onChange(null)}
          />
        </>
      )}
      <ListGroup>
        <FactField control={control} name="muslimOwned" label="Muslim-owned" />
        <FactField control={control} name="servesAlcohol" label="Serves alcohol" />
        <FactField control={control} name="wholeMenuHalal" label="Whole menu is Halal" />
      </ListGroup>
      <FormTextField
        control={control}
        name="dataSource"
        label="Source (optional)"
        hint="Where this information came from. Diners see it."
      />
    </FormSection>
  );
}
