import { useState, type ReactElement } from 'react';

import { ResendCodeButton } from '@/components/account/ResendCodeButton';
import { StepIntroduction } from '@/components/account/StepIntroduction';
import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, CodeField, Screen, Text } from '@/components/ui';
import { useVerifyCode } from '@/hooks/useAccount';
import { hasErrorStatus } from '@/services/api/errors';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const rejection = hasErrorStatus(verifyCode.error, 422) ? verifyCode.error : null;

  function submitCode(completeCode: string): void {
    if (verifyCode.isPending) return;
    verifyCode.mutate(
      { email, code: completeCode },
      // After a connection failure the code is still good, so it stays for the retry.
      { onError: (error) => hasErrorStatus(error, 422) && setCode('') }
    );
  }

  function clearCode(): void {
    setCode('');
    verifyCode.reset();
  }

  return (
    <Screen title="Sign in">
      <StepIntroduction illustration="envelope" tint="blue" title="Check your email">
        Enter the code that we sent to{' '}
        <Text variant="bodyStrong" tone="default">
          {email}
        </Text>
        . It works for 10 minutes.
      </StepIntroduction>
      <CodeField
        label="Six-digit code"
        value={code}
        onChangeText={setCode}
        onComplete={submitCode}
        error={rejection?.message}
        autoFocus
      />
      {!rejection && <ErrorBanner error={verifyCode.error} onRetry={() => submitCode(code)} />}
      {verifyCode.isPending && (
        <Button label="Signing in" loading onPress={() => submitCode(code)} />
      )}
      <ResendCodeButton email={email} onCodeSent={clearCode} />
      <Button variant="link" label="Use a different email" onPress={onChangeEmail} />
    </Screen>
  );
}
