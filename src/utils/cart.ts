import type { Schemas } from '@/services/api/types';
import type { Menu, MenuItem } from '@/services/menus';
import type { OrderRequest } from '@/services/orders';
import { formatMoney } from '@/utils/money';

export type CartLine = Schemas['OrderLineResponse'];

export interface Cart {
  restaurantId: string;
  restaurantName: string;
  /** One line for each menu item. */
  lines: CartLine[];
  /** Null means the earliest slot on offer. */
  pickupAt: string | null;
}

interface CartRevision {
  /** The lines that can still be ordered, at the menu's prices. */
  lines: CartLine[];
  /** A sentence for each line that is gone or has another price. */
  changes: string[];
}

const MAX_ITEM_QUANTITY = 20;
const MAX_ORDER_QUANTITY = 30;
export const MAX_NOTE_LENGTH = 200;

export function countItems(lines: readonly CartLine[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

export function getTotalCents(lines: readonly CartLine[]): number {
  return lines.reduce((total, line) => total + line.qty * line.unitPriceCents, 0);
}

/** The highest quantity of `menuItemId` that both limits allow beside the other lines. */
export function getMaxQuantity(lines: readonly CartLine[], menuItemId: string): number {
  const otherCount = countItems(lines.filter((line) => line.menuItemId !== menuItemId));
  return Math.min(MAX_ITEM_QUANTITY, MAX_ORDER_QUANTITY - otherCount);
}

/** Says which limit has been reached, if any. */
export function describeLimit(lines: readonly CartLine[]): string | null {
  if (countItems(lines) >= MAX_ORDER_QUANTITY) {
    return `An order can hold up to ${MAX_ORDER_QUANTITY} items.`;
  }
  const isAtItemLimit = lines.some((line) => line.qty >= MAX_ITEM_QUANTITY);
  return isAtItemLimit ? `You can order up to ${MAX_ITEM_QUANTITY} of each item.` : null;
}

/** The item's line in `lines`, or a new one with a quantity of 0. */
export function getLine(lines: readonly CartLine[], item: MenuItem): CartLine {
  const { id, name, priceCents } = item;
  const line = lines.find(({ menuItemId }) => menuItemId === id);
  return line ?? { menuItemId: id, name, unitPriceCents: priceCents, qty: 0, note: '' };
}

/** Adds or replaces a line, within the limits. A quantity of 0 removes it. */
export function putLine(lines: readonly CartLine[], line: CartLine): CartLine[] {
  const qty = Math.min(line.qty, getMaxQuantity(lines, line.menuItemId));
  const index = lines.findIndex(({ menuItemId }) => menuItemId === line.menuItemId);
  const nextLines = [...lines];
  nextLines[index === -1 ? lines.length : index] = { ...line, qty };
  return nextLines.filter((nextLine) => nextLine.qty > 0);
}

/** What remains of `lines` after the quantities in `orderedItems` are taken out. */
export function subtractItems(
  lines: readonly CartLine[],
  orderedItems: OrderRequest['items']
): CartLine[] {
  return lines
    .map((line) => {
      const orderedItem = orderedItems.find(({ menuItemId }) => menuItemId === line.menuItemId);
      return { ...line, qty: line.qty - (orderedItem?.qty ?? 0) };
    })
    .filter((line) => line.qty > 0);
}

/** Compares a cart's or a past order's lines with the current menu. */
export function reviseLines(lines: readonly CartLine[], menu: Menu): CartRevision {
  const items = menu.categories.flatMap((category) => category.items);
  const revision: CartRevision = { lines: [], changes: [] };

  for (const line of lines) {
    const item = items.find(({ id }) => id === line.menuItemId);
    if (!item?.available) {
      revision.changes.push(`${line.name} ${item ? 'has sold out' : 'is no longer on the menu'}.`);
      continue;
    }
    if (item.priceCents !== line.unitPriceCents) {
      const [price, oldPrice] = [item.priceCents, line.unitPriceCents].map(formatMoney);
      revision.changes.push(`${item.name} is now ${price} (was ${oldPrice}).`);
    }
    // An order can have several lines of one item.
    const merged = getLine(revision.lines, item);
    const note = merged.note || line.note;
    revision.lines = putLine(revision.lines, { ...merged, qty: merged.qty + line.qty, note });
  }
  return revision;
}

export function buildOrderRequest({ restaurantId, lines }: Cart, pickupAt: string): OrderRequest {
  return {
    restaurantId,
    items: lines.map(({ menuItemId, qty, note }) => ({ menuItemId, qty, note })),
    pickupAt,
    expectedTotalCents: getTotalCents(lines),
  };
}

export function isSameRequest(first: OrderRequest, second: OrderRequest): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
