import type { ReactElement } from 'react';

import { LinkGroup, type ScreenLink } from '@/components/app/LinkGroup';
import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { WaitingCounts } from '@/components/staff/WaitingCounts';
import { ListSkeleton, Screen } from '@/components/ui';
import { useStaffOverview } from '@/hooks/useStaff';

const TITLE = 'Staff';

const TOOL_LINKS: ScreenLink[] = [
  { title: 'Restaurants', icon: 'restaurant-outline', href: '/staff/restaurants' },
  { title: 'Products', icon: 'barcode-outline', href: '/staff/products' },
  { title: 'Offerings', icon: 'pricetags-outline', href: '/staff/offerings' },
  { title: 'Orders', icon: 'receipt-outline', href: '/staff/orders' },
  { title: 'People', icon: 'people-outline', href: '/staff/people' },
];

function StaffHome(): ReactElement {
  const query = useStaffOverview();

  return (
    <Screen title={TITLE} onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<ListSkeleton count={4} thumbnailSize={48} />}>
        {(overview) => <WaitingCounts overview={overview} />}
      </QueryBoundary>
      <LinkGroup title="Manage" links={TOOL_LINKS} />
    </Screen>
  );
}

export default function StaffHomeRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <StaffHome />
    </RoleGate>
  );
}
