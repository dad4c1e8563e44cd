import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { DateField } from '@/components/dates/DateField';
import { AnimalTiles } from '@/components/offerings/AnimalTiles';
import { StaleEditBanner } from '@/components/staff/StaleEditBanner';
import {
  Button,
  Chip,
  ChipRow,
  FormTextField,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  showConfirmationToast,
  Switch,
  Text,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOfferingForm } from '@/hooks/useStaffOfferings';
import { MAX_OFFERING_DESCRIPTION_LENGTH } from '@/schemas/offering';
import type { Offering } from '@/services/offerings';
import { ANIMAL_TYPES, SERVICE_TYPES, SERVICES } from '@/utils/offerings';

interface OfferingFormProps {
  title: string;
  /** Omit it to create an offering. */
  offering?: Offering;
}

const ANIMAL_OPTIONS = ANIMAL_TYPES.map((animal) => ({ value: animal, animal }));
const SEASON_FIELDS = [
  { name: 'seasonStart', label: 'First day' },
  { name: 'seasonEnd', label: 'Last day' },
] as const;

export function OfferingForm({ title, offering }: OfferingFormProps): ReactElement {
  const [isSaved, setIsSaved] = useState(false);
  const { form, submit, isSaving, saveError } = useOfferingForm(offering, () => setIsSaved(true));
  const { control } = form;
  const { discardDialog } = useDiscardGuard(form.formState.isDirty && !isSaved);
  const type = useWatch({ control, name: 'type' });
  const rules = { deps: SEASON_FIELDS.map(({ name }) => name) };

  useEffect(() => {
    if (!isSaved) return;
    showConfirmationToast('Offering saved');
    router.dismissTo('/staff/offerings');
  }, [isSaved]);

  return (
    <Screen
      title={title}
      footer={
        <>
          <StaleEditBanner error={saveError} />
          <Button label="Save offering" loading={isSaving || isSaved} onPress={submit} />
        </>
      }
    >
      <Controller
        control={control}
        name="type"
        rules={rules}
        render={({ field }) => (
          <ChipRow wrap>
            {SERVICE_TYPES.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={SERVICES[option].name}
                selected={option === field.value}
                onPress={() => field.onChange(option)}
              />
            ))}
          </ChipRow>
        )}
      />
      <Controller
        control={control}
        name="animal"
        render={({ field }) => (
          <AnimalTiles
            options={ANIMAL_OPTIONS}
            value={field.value}
            tint={SERVICES[type].tint}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="price"
        label="Price of one share"
        prefix="S$"
        inputMode="decimal"
        hint={offering && 'Existing registrations keep the price they were made at.'}
      />
      <SectionHeader variant="subheading" title="Registration season" />
      <Text variant="caption" tone="secondary">
        Both days are included, in Singapore time.
        {type !== 'qurban' && ' Leave them empty to stay open all year.'}
      </Text>
      {SEASON_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={rules}
          render={({ field, fieldState }) => (
            <DateField
              label={label}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onClear={type === 'qurban' ? undefined : () => field.onChange(null)}
            />
          )}
        />
      ))}
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        hint="Shown on the registration form. State only what the farm has confirmed."
        multiline
        maxLength={MAX_OFFERING_DESCRIPTION_LENGTH}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <ListGroup>
            <ListRow
              title="Show in Services"
              subtitle="Hiding it does not affect existing registrations."
              trailing={
                <Switch label="Show in Services" value={field.value} onChange={field.onChange} />
              }
            />
          </ListGroup>
        )}
      />
      {discardDialog}
    </Screen>
  );
}
