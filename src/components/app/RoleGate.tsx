import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { SignInGate } from '@/components/app/SignInGate';
import { Screen, StateView } from '@/components/ui';

type RestrictedRole = 'partner' | 'staff';

interface RoleGateProps {
  requiredRole: RestrictedRole;
  /** The header title while the gate is closed. */
  title: string;
  /** Content that renders its own Screen. */
  children: ReactNode;
}

const AUDIENCES: Record<RestrictedRole, string> = {
  partner: 'partner restaurants',
  staff: 'Dulang staff',
};

/** Wraps a partner or staff route. The server checks the role again on each request. */
export function RoleGate({ requiredRole, title, children }: RoleGateProps): ReactElement {
  const message = `This screen is for ${AUDIENCES[requiredRole]}.`;

  return (
    <SignInGate title={title} message={message}>
      {(user) =>
        user.role === requiredRole ? (
          children
        ) : (
          <Screen title={title}>
            <StateView
              illustration="lock"
              title="You don't have access"
              message={message}
              action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
            />
          </Screen>
        )
      }
    </SignInGate>
  );
}
