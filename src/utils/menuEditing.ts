import type { PartnerMenuCategory } from '@/services/partnerMenu';

/** Returns a copy of `elements` with the one at `index` moved by `offset` positions. */
export function moveElement<Element>(
  elements: readonly Element[],
  index: number,
  offset: number
): Element[] {
  const result = [...elements];
  result.splice(index + offset, 0, ...result.splice(index, 1));
  return result;
}

export function moveMenuItem(
  categories: readonly PartnerMenuCategory[],
  itemId: string,
  offset: number
): PartnerMenuCategory[] {
  return categories.map((category) => {
    const index = category.items.findIndex((item) => item.id === itemId);
    if (index === -1) return category;
    return { ...category, items: moveElement(category.items, index, offset) };
  });
}

export function applyAvailability(
  categories: readonly PartnerMenuCategory[],
  itemId: string,
  available: boolean
): PartnerMenuCategory[] {
  return categories.map((category) => ({
    ...category,
    items: category.items.map((item) => (item.id === itemId ? { ...item, available } : item)),
  }));
}
