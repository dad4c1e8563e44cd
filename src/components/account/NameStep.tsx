import type { ReactElement } from 'react';

import { DisplayNameField } from '@/components/account/DisplayNameField';
import { StepIntroduction } from '@/components/account/StepIntroduction';
import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, Screen } from '@/components/ui';
import { useDisplayNameForm } from '@/hooks/useDisplayNameForm';

export function NameStep(): ReactElement {
  const { control, submit, isSaving, saveError } = useDisplayNameForm('');

  return (
    <Screen
      title="Sign in"
      footer={<Button label="Continue" loading={isSaving} onPress={submit} />}
    >
      <StepIntroduction illustration="person" tint="green" title="What should we call you?">
        Your account is ready. You can change your name at any time.
      </StepIntroduction>
      <DisplayNameField control={control} autoFocus onSubmitEditing={() => submit()} />
      <ErrorBanner error={saveError} />
    </Screen>
  );
}
