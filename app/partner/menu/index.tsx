import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { MenuItemList } from '@/components/partner/MenuItemList';
import { MenuOrderList } from '@/components/partner/MenuOrderList';
import { Button, ButtonRow, ListSkeleton, Screen, StateView } from '@/components/ui';
import { usePartnerMenu, useQuickMenuEdits } from '@/hooks/usePartnerMenu';
import type { PartnerMenuCategory } from '@/services/partnerMenu';

const TITLE = 'Your menu';

const ADD_ITEM_ACTION = {
  label: 'Add item',
  icon: 'add',
  onPress: () => router.push('/partner/menu/new'),
} as const;

function PartnerMenu(): ReactElement {
  const query = usePartnerMenu();
  const { setAvailability, reorderMenu, error } = useQuickMenuEdits();
  const [isReordering, setIsReordering] = useState(false);

  function renderMenu(categories: PartnerMenuCategory[]): ReactElement {
    if (categories.length === 0) {
      return (
        <StateView
          title="Your menu is empty"
          message="Add a dish or a drink so that customers can order."
          action={ADD_ITEM_ACTION}
        />
      );
    }
    if (isReordering) return <MenuOrderList categories={categories} onChange={reorderMenu} />;
    return <MenuItemList categories={categories} onAvailabilityChange={setAvailability} />;
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      {isReordering ? (
        <Button label="Done" onPress={() => setIsReordering(false)} />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="swap-vertical"
            label="Reorder"
            onPress={() => setIsReordering(true)}
          />
          <Button {...ADD_ITEM_ACTION} />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen title={TITLE} onRefresh={query.refetch} footer={query.data?.length ? footer : null}>
      <QueryBoundary query={query} skeleton={<ListSkeleton thumbnailSize={48} />}>
        {renderMenu}
      </QueryBoundary>
    </Screen>
  );
}

export default function PartnerMenuRoute(): ReactElement {
  return (
    <RoleGate requiredRole="partner" title={TITLE}>
      <PartnerMenu />
    </RoleGate>
  );
}
