import type { ReactElement } from 'react';

import { Screen, Text } from '@/components/ui';

export default function HomeScreen(): ReactElement {
  return (
    <Screen>
      <Text variant="title">Dulang</Text>
    </Screen>
  );
}
