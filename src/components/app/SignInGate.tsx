import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInPrompt } from '@/components/app/SignInPrompt';
import { Screen } from '@/components/ui';
import {
  selectSessionOwner,
  useIsSignedIn,
  useSessionStore,
  type User,
} from '@/stores/sessionStore';

interface SignInGateProps {
  /** The header title while the gate is closed. */
  title: string;
  /** What signing in gives the user here. */
  message?: string;
  /** Content that renders its own Screen. A function receives the user, also after a 401. */
  children: ReactNode | ((user: User) => ReactNode);
}

/**
 * Wraps a route that needs an account. After a 401 its content is hidden but stays mounted, so a
 * form is intact when the same user has signed in again.
 */
export function SignInGate({ title, message, children }: SignInGateProps): ReactElement {
  const isSignedIn = useIsSignedIn();
  const owner = useSessionStore(selectSessionOwner);

  return (
    <>
      {owner && (
        <View key={owner.id} style={isSignedIn ? styles.visible : styles.hidden}>
          {typeof children === 'function' ? children(owner) : children}
        </View>
      )}
      {!isSignedIn && (
        <Screen title={title}>
          <SignInPrompt message={message} />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
