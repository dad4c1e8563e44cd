import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportForm } from '@/components/reports/ReportForm';
import { Screen, StateView } from '@/components/ui';

const TITLE = 'Report an error';

export default function ReportRoute(): ReactElement {
  const { restaurantId, barcode, name } = useLocalSearchParams<{
    restaurantId?: string;
    barcode?: string;
    name?: string;
  }>();

  if (barcode) return <ReportForm title={TITLE} listing={{ barcode }} name={name} />;
  if (restaurantId) return <ReportForm title={TITLE} listing={{ restaurantId }} name={name} />;
  return (
    <Screen title={TITLE}>
      <StateView
        illustration="flag"
        tint="peach"
        title="Nothing to report on"
        message="Open a restaurant or a product first, then choose Report an error."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
