import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, StateView } from '@/components/ui';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Not found">
      <StateView
        illustration="compass"
        title="This link leads nowhere"
        message="It may be out of date, or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
