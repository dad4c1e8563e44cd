import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, showConfirmationToast } from '@/components/ui';
import { useRequestCode } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: () => void;
}

const COOLDOWN_SECONDS = 30;

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactElement {
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const remainingSeconds = COOLDOWN_SECONDS - elapsedSeconds;

  function handleCodeSent(): void {
    setSentAt(Date.now());
    showConfirmationToast('New code sent');
    onCodeSent();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
        disabled={remainingSeconds > 0}
        loading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleCodeSent })}
      />
      <ErrorBanner error={requestCode.error} />
    </>
  );
}
