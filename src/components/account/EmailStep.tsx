import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { StepIntroduction } from '@/components/account/StepIntroduction';
import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, FormTextField, Screen } from '@/components/ui';
import { useRequestCode } from '@/hooks/useAccount';
import { emailFormSchema } from '@/schemas/account';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps): ReactElement {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });

  const submit = handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <Screen
      title="Sign in"
      footer={
        <Button label="Send code" loading={requestCode.isPending} onPress={() => void submit()} />
      }
    >
      <StepIntroduction illustration="key" tint="purple" title="Welcome to Dulang">
        We&apos;ll email you a six-digit code. New here? The same code creates your account.
      </StepIntroduction>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <ErrorBanner error={requestCode.error} />
      <Button variant="link" label="How we use your data" onPress={() => router.push('/privacy')} />
    </Screen>
  );
}
