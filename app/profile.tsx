import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DisplayNameField } from '@/components/account/DisplayNameField';
import { ErrorBanner } from '@/components/app/ErrorBanner';
import { SignInGate } from '@/components/app/SignInGate';
import { Button, ListGroup, ListRow, Screen, showConfirmationToast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisplayNameForm } from '@/hooks/useDisplayNameForm';
import type { User } from '@/stores/sessionStore';
import { formatDate } from '@/utils/dates';

const TITLE = 'Profile';

function ProfileForm({ user }: { user: User }): ReactElement {
  const form = useDisplayNameForm(user.displayName ?? '');
  const { discardDialog, allowRemoval } = useDiscardGuard(form.isDirty);

  function saveProfile(): void {
    form.submit(() => {
      showConfirmationToast('Profile saved');
      allowRemoval();
      router.back();
    });
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Save"
          disabled={!form.isDirty}
          loading={form.isSaving}
          onPress={saveProfile}
        />
      }
    >
      <DisplayNameField control={form.control} onSubmitEditing={saveProfile} />
      <ErrorBanner error={form.saveError} />
      <ListGroup footnote="Sign-in codes and receipts go to this address.">
        <ListRow icon="calendar-outline" title="Joined" subtitle={formatDate(user.createdAt)} />
        <ListRow icon="mail-outline" title="Email" subtitle={user.email} />
      </ListGroup>
      {discardDialog}
    </Screen>
  );
}

export default function ProfileRoute(): ReactElement {
  return <SignInGate title={TITLE}>{(user) => <ProfileForm user={user} />}</SignInGate>;
}
