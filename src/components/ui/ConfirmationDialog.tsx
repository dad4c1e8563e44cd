import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows progress on the confirm button and blocks closing. */
  loading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a consequential action. It stacks over an open Sheet. */
export function ConfirmationDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={title}
      dismissible={!loading}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} disabled={loading} onPress={onCancel} />
        </>
      }
    >
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
