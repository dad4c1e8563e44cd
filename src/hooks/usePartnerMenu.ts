import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import type { MenuItemValues } from '@/schemas/menuItem';
import type { Schemas } from '@/services/api/types';
import type { MenuItem } from '@/services/menus';
import {
  createMenuItem,
  deleteMenuItem,
  fetchPartnerMenu,
  renameMenuCategory,
  saveMenuOrder,
  setMenuItemPhoto,
  updateMenuItem,
  type PartnerMenuCategory,
} from '@/services/partnerMenu';
import { applyAvailability } from '@/utils/menuEditing';

const MENU_QUERY_KEY = ['partner', 'menu'];

type MenuMutation<Variables> = UseMutationResult<void, Error, Variables>;

interface OptimisticEdit {
  apply: (categories: PartnerMenuCategory[]) => PartnerMenuCategory[];
  send: () => Promise<unknown>;
}

interface QuickMenuEdits {
  setAvailability: (item: MenuItem, available: boolean) => void;
  reorderMenu: (categories: PartnerMenuCategory[]) => void;
  /** Why an edit since the last tap was undone. */
  error: Error | null;
}

export function usePartnerMenu(): UseQueryResult<PartnerMenuCategory[]> {
  return useQuery({ queryKey: MENU_QUERY_KEY, queryFn: ({ signal }) => fetchPartnerMenu(signal) });
}

/** Stays pending until the menu has been refetched, so that the list already shows the change. */
function useMenuMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>
): MenuMutation<Variables> {
  const queryClient = useQueryClient();
  const refetchMenu = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: MENU_QUERY_KEY });
  return useMutation({ mutationFn, onSuccess: refetchMenu, onError: () => void refetchMenu() });
}

/** Updates `item`, or creates an item without one, and then saves its photo. */
export function useSaveMenuItem(item?: MenuItem): MenuMutation<MenuItemValues> {
  const { photoStorage } = useAdapters();
  // If only the upload fails, saving again must not create a second item.
  const itemIdRef = useRef(item?.id);

  return useMenuMutation(async ({ photoUrl, ...fields }: MenuItemValues) => {
    const savedItem = await (itemIdRef.current
      ? updateMenuItem(itemIdRef.current, fields)
      : createMenuItem(fields));
    itemIdRef.current = savedItem.id;

    if (photoUrl === (item?.photoUrl ?? null)) return;
    const photo = photoUrl === null ? null : await photoStorage.createUploadPart(photoUrl);
    await setMenuItemPhoto(savedItem.id, photo);
  });
}

export function useDeleteMenuItem(): MenuMutation<string> {
  return useMenuMutation(deleteMenuItem);
}

export function useRenameMenuCategory(): MenuMutation<Schemas['CategoryRenaming']> {
  return useMenuMutation(renameMenuCategory);
}

/** Edits that show at once and are sent in the order of the taps. */
export function useQuickMenuEdits(): QuickMenuEdits {
  const queryClient = useQueryClient();
  // The mutation's own `error` covers only the latest of several queued edits.
  const [error, setError] = useState<Error | null>(null);
  const confirmedMenuRef = useRef<PartnerMenuCategory[]>([]);
  const isOnlyEdit = (): boolean => queryClient.isMutating({ mutationKey: MENU_QUERY_KEY }) === 1;

  const { mutate } = useMutation({
    mutationKey: MENU_QUERY_KEY,
    scope: { id: 'partner-menu' },
    mutationFn: ({ send }: OptimisticEdit) => send(),
    onMutate: async ({ apply }) => {
      const menu = queryClient.getQueryData<PartnerMenuCategory[]>(MENU_QUERY_KEY) ?? [];
      if (isOnlyEdit()) confirmedMenuRef.current = menu;
      setError(null);
      await queryClient.cancelQueries({ queryKey: MENU_QUERY_KEY });
      queryClient.setQueryData(MENU_QUERY_KEY, apply(menu));
    },
    onSuccess: (_result, { apply }) => {
      confirmedMenuRef.current = apply(confirmedMenuRef.current);
    },
    onError: (editError) => setError(editError),
    onSettled: () => {
      if (!isOnlyEdit()) return;
      // Offline, the refetch cannot undo a failed edit.
      queryClient.setQueryData(MENU_QUERY_KEY, confirmedMenuRef.current);
      void queryClient.invalidateQueries({ queryKey: MENU_QUERY_KEY });
    },
  });

  return {
    setAvailability: ({ id }, available) =>
      mutate({
        apply: (categories) => applyAvailability(categories, id, available),
        send: () => updateMenuItem(id, { available }),
      }),
    reorderMenu: (categories) =>
      mutate({ apply: () => categories, send: () => saveMenuOrder(categories) }),
    error,
  };
}
