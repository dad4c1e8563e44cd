import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, Screen, showConfirmationToast, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSetPartnerHours } from '@/hooks/usePartnerRestaurant';
import type { WeeklyHours } from '@/utils/hours';
import { CLOSED_WEEK } from '@/utils/hoursEditing';

import { HoursEditor } from './HoursEditor';

interface HoursFormProps {
  title: string;
  savedHours: WeeklyHours | null;
}

export function HoursForm({ title, savedHours }: HoursFormProps): ReactElement {
  const mutation = useSetPartnerHours();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { hours: savedHours ?? CLOSED_WEEK },
  });
  const { discardDialog, allowRemoval } = useDiscardGuard(formState.isDirty);

  function handleSaved(): void {
    showConfirmationToast('Hours saved');
    allowRemoval();
    router.back();
  }

  const submitHours = handleSubmit(({ hours }) =>
    mutation.mutate(hours, { onSuccess: handleSaved })
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            label="Save hours"
            disabled={!formState.isDirty}
            loading={mutation.isPending}
            onPress={() => void submitHours()}
          />
        </>
      }
    >
      <Text variant="caption" tone="secondary">
        Customers can only choose pickup times within these hours. Tap a day to change it.
      </Text>
      <Controller
        control={control}
        name="hours"
        render={({ field }) => (
          <HoursEditor isRequired value={field.value} onChange={field.onChange} />
        )}
      />
      {discardDialog}
    </Screen>
  );
}
