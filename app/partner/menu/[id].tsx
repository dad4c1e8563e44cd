import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { MenuItemForm } from '@/components/partner/MenuItemForm';
import { Screen, StateView } from '@/components/ui';
import { usePartnerMenu } from '@/hooks/usePartnerMenu';
import type { PartnerMenuCategory } from '@/services/partnerMenu';

const NEW_ITEM_ID = 'new';

interface MenuItemRouteProps {
  itemId: string;
  title: string;
}

function MenuItemEditor({
  itemId,
  title,
  categories,
}: MenuItemRouteProps & { categories: PartnerMenuCategory[] }): ReactElement {
  // Looked up once, so that a refetch after a deletion does not replace the form as it closes.
  const [item] = useState(() =>
    categories.flatMap(({ items }) => items).find(({ id }) => id === itemId)
  );

  if (!item && itemId !== NEW_ITEM_ID) {
    return (
      <Screen title={title}>
        <StateView
          illustration="magnifier"
          title="This item is no longer on your menu"
          action={{ label: 'Go to your menu', onPress: () => router.dismissTo('/partner/menu') }}
        />
      </Screen>
    );
  }
  return (
    <MenuItemForm title={title} item={item} categoryNames={categories.map(({ name }) => name)} />
  );
}

function MenuItemLoader(props: MenuItemRouteProps): ReactElement {
  return (
    <QueryBoundary query={usePartnerMenu()} screenTitle={props.title}>
      {(categories) => <MenuItemEditor {...props} categories={categories} />}
    </QueryBoundary>
  );
}

export default function PartnerMenuItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = id === NEW_ITEM_ID ? 'New item' : 'Edit item';

  return (
    <RoleGate requiredRole="partner" title={title}>
      <MenuItemLoader itemId={id} title={title} />
    </RoleGate>
  );
}
