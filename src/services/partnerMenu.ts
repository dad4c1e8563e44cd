import { api, unwrapResponse } from '@/services/api/client';
import { createMultipartOptions } from '@/services/api/multipart';
import type { Schemas } from '@/services/api/types';
import type { MenuItem } from '@/services/menus';

export type PartnerMenuCategory = Schemas['MenuCategoryResponse'];

export async function fetchPartnerMenu(signal: AbortSignal): Promise<PartnerMenuCategory[]> {
  return (await unwrapResponse(api.GET('/partner/menu', { signal }))).categories;
}

export function createMenuItem(body: Schemas['MenuItemCreation']): Promise<MenuItem> {
  return unwrapResponse(api.POST('/partner/menu/items', { body }));
}

export function updateMenuItem(itemId: string, body: Schemas['MenuItemUpdate']): Promise<MenuItem> {
  const params = { path: { item_id: itemId } };
  return unwrapResponse(api.PATCH('/partner/menu/items/{item_id}', { params, body }));
}

export async function deleteMenuItem(itemId: string): Promise<void> {
  const params = { path: { item_id: itemId } };
  await unwrapResponse(api.DELETE('/partner/menu/items/{item_id}', { params }));
}

/** Replaces the item's photo, or removes it if `photo` is null. */
export function setMenuItemPhoto(itemId: string, photo: Blob | null): Promise<MenuItem> {
  const path = '/partner/menu/items/{item_id}/photo';
  const params = { path: { item_id: itemId } };
  if (!photo) return unwrapResponse(api.DELETE(path, { params }));

  return unwrapResponse(api.PUT(path, { params, ...createMultipartOptions({ photo }) }));
}

export async function saveMenuOrder(categories: readonly PartnerMenuCategory[]): Promise<void> {
  const itemIds = categories.flatMap(({ items }) => items.map((item) => item.id));
  await unwrapResponse(api.PUT('/partner/menu/order', { body: { itemIds } }));
}

export async function renameMenuCategory(body: Schemas['CategoryRenaming']): Promise<void> {
  await unwrapResponse(api.POST('/partner/menu/rename-category', { body }));
}
