import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import uuid from 'react-native-uuid';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { BarcodeField } from '@/components/contributions/BarcodeField';
import { LabelledPhotosField } from '@/components/contributions/LabelledPhotosField';
import { Banner, Button, FieldError, Screen } from '@/components/ui';
import { useEnqueueContribution } from '@/hooks/useContributions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { contributionSchema } from '@/schemas/contribution';
import { useCurrentUser } from '@/stores/sessionStore';

export default function ContributeRoute(): ReactElement {
  const { barcode = '' } = useLocalSearchParams<{ barcode?: string }>();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  // One id for the form, so that a second submission cannot create a second contribution.
  const [id] = useState(() => uuid.v4());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(contributionSchema),
    defaultValues: { barcode, photos: [] },
  });
  const photos = useController({ control, name: 'photos' });
  const { discardDialog, allowRemoval } = useDiscardGuard(formState.isDirty);
  const enqueueing = useEnqueueContribution();

  function showContributions(): void {
    allowRemoval();
    router.dismissTo('/contributions');
  }

  function submitAs(userId: string): void {
    void handleSubmit((values) =>
      enqueueing.mutate({ ...values, id, userId }, { onSuccess: showContributions })
    )();
  }

  const footer = (
    <>
      <FieldError message={photos.fieldState.error?.message} />
      {enqueueing.isError && (
        <Banner
          tone="danger"
          message="We couldn't save these photos on your phone. Free up some space and try again."
        />
      )}
      {user ? (
        <Button
          label="Send photos"
          loading={enqueueing.isPending}
          onPress={() => submitAs(user.id)}
        />
      ) : (
        <Button label="Sign in to send" onPress={() => router.navigate('/sign-in')} />
      )}
    </>
  );

  return (
    <Screen title="Contribute" footer={footer}>
      {!user && (
        <Banner
          icon="person-circle-outline"
          message="You'll sign in before sending. Your barcode and photos will stay here."
        />
      )}
      {user && !isOnline && (
        <OfflineBanner message="Carry on. Your photos will upload when you're back online." />
      )}
      <BarcodeField control={control} name="barcode" />
      <LabelledPhotosField value={photos.field.value} onChange={photos.field.onChange} />
      {discardDialog}
    </Screen>
  );
}
