import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

export function CheckIngredientsLink(): ReactElement {
  return (
    <Button
      variant="link"
      icon="list-outline"
      label="Check ingredients"
      onPress={() => router.push('/ingredients')}
    />
  );
}
