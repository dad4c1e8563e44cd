import { useState, type ReactElement } from 'react';

import { ConfirmationDialog, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/useAccount';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        chevron={false}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmationDialog
        visible={isDialogVisible}
        title="Sign out?"
        message="Your orders and registrations stay in your account. You can still search and scan."
        confirmLabel="Sign out"
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
