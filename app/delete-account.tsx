import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { MutationDialog } from '@/components/app/MutationDialog';
import { QueryBoundary } from '@/components/app/QueryBoundary';
import { SignInGate } from '@/components/app/SignInGate';
import { Banner, Button, ListGroup, ListRow, Screen } from '@/components/ui';
import { useDeleteAccount, useDeletionPreview } from '@/hooks/useAccount';
import type { DeletionPreview } from '@/services/account';
import { useSessionStore } from '@/stores/sessionStore';

const TITLE = 'Delete account';

function DeletionSummary({ notices }: DeletionPreview): ReactElement {
  const blockingNotices = notices.filter((notice) => notice.isBlocking);
  const otherNotices = notices.filter((notice) => !notice.isBlocking);

  return (
    <>
      {blockingNotices.map(({ message }) => (
        <Banner key={message} tone="danger" title="You can't delete it yet." message={message} />
      ))}
      {otherNotices.length > 0 && (
        <ListGroup title="Still in progress">
          {otherNotices.map(({ message }) => (
            <ListRow key={message} icon="time-outline" iconTone="warning" title={message} />
          ))}
        </ListGroup>
      )}
      <ListGroup title="What we delete">
        <ListRow icon="person-outline" title="Your name and email address" />
        <ListRow icon="camera-outline" title="Your contributions and their photos" />
        <ListRow icon="create-outline" title="The names, notes and proof on your records" />
      </ListGroup>
      <ListGroup title="What we keep">
        <ListRow
          icon="receipt-outline"
          title="Orders and registrations"
          subtitle="For accounting, with nothing that identifies you"
        />
        <ListRow icon="barcode-outline" title="Product facts that our team has reviewed" />
        <ListRow
          icon="phone-portrait-outline"
          title="Scan history and saved restaurants"
          subtitle="Only on this phone, where you can clear them"
        />
      </ListGroup>
    </>
  );
}

function AccountDeletion(): ReactElement {
  const preview = useDeletionPreview();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deleteAccount = useDeleteAccount();
  const isAllowed = preview.data?.notices.every((notice) => !notice.isBlocking);

  return (
    <Screen
      title={TITLE}
      onRefresh={preview.refetch}
      footer={
        preview.data && (
          <Button
            variant="destructive"
            label="Delete my account"
            disabled={!isAllowed}
            onPress={() => setIsDialogVisible(true)}
          />
        )
      }
    >
      <QueryBoundary query={preview}>{(data) => <DeletionSummary {...data} />}</QueryBoundary>
      <MutationDialog
        visible={isDialogVisible}
        title="Delete your account?"
        message="This can't be undone."
        confirmLabel="Delete"
        cancelLabel="Keep account"
        destructive
        mutation={deleteAccount}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}

export default function DeleteAccountRoute(): ReactElement {
  const isDeleted = useSessionStore((state) => state.deletedUserId !== null);

  useEffect(() => {
    if (isDeleted) router.dismissTo('/account');
  }, [isDeleted]);

  return (
    <SignInGate title={TITLE}>
      <AccountDeletion />
    </SignInGate>
  );
}
