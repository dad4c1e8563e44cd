import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StateView } from '@/components/ui';

interface SignInPromptProps {
  /** What signing in gives the user here. */
  message?: string;
}

export function SignInPrompt({ message }: SignInPromptProps): ReactElement {
  return (
    <StateView
      kind="signInRequired"
      message={message}
      action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
    />
  );
}
