import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoleGate } from '@/components/app/RoleGate';
import { FailingRefundList } from '@/components/staff/orders/FailingRefundList';
import { StaffOrderList } from '@/components/staff/orders/StaffOrderList';
import { Screen, UnderlineTabs } from '@/components/ui';

const TITLE = 'Orders';

const TABS = [
  { value: 'all', label: 'All orders' },
  { value: 'failing', label: 'Failing refunds' },
] as const;

export default function StaffOrdersRoute(): ReactElement {
  const { refunds } = useLocalSearchParams<{ refunds?: string }>();
  const tab = refunds === 'failing' ? 'failing' : 'all';
  const tabs = (
    <UnderlineTabs
      options={TABS}
      value={tab}
      onChange={(value) => router.setParams({ refunds: value === 'failing' ? value : undefined })}
    />
  );

  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <Screen title={TITLE} scrollable={false} padded={false}>
        {tab === 'failing' ? <FailingRefundList header={tabs} /> : <StaffOrderList header={tabs} />}
      </Screen>
    </RoleGate>
  );
}
