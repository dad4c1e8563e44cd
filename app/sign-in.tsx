import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { NameStep } from '@/components/account/NameStep';
import { Screen } from '@/components/ui';
import { useCurrentUser, useSessionStore } from '@/stores/sessionStore';

/** Pushed over the current screen, which is therefore intact when sign-in completes. */
export default function SignInRoute(): ReactElement {
  const user = useCurrentUser();
  const expiredEmail = useSessionStore((state) => state.expiredUser?.email);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isComplete = Boolean(user?.displayName);

  useFocusEffect(
    useCallback(() => {
      if (isComplete) router.back();
    }, [isComplete])
  );

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isComplete) return <Screen title="Sign in" />;
  if (user) return <NameStep />;
  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return <EmailStep defaultEmail={email} onCodeSent={handleCodeSent} />;
}
