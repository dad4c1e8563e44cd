import type { Menu, MenuItem } from '@/services/menus';
import type { Restaurant } from '@/services/restaurants';
import type { Cart } from '@/utils/cart';

import { buildOrder } from './orders';

export const MENU_ROUTE = 'GET /restaurants/restaurant-1/menu';
export const SLOTS_ROUTE = 'GET /restaurants/restaurant-1/pickup-slots';
/** 12:30 pm and 12:45 pm in Singapore. */
export const SLOTS = ['2027-01-04T04:30:00Z', '2027-01-04T04:45:00Z'];

export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: 'item-1',
    restaurantId: 'restaurant-1',
    name: 'Nasi lemak ayam',
    description: 'Fried chicken, egg, sambal',
    category: 'Rice',
    priceCents: 650,
    available: true,
    photoUrl: null,
    ...overrides,
  };
}

export function buildMenu(items = [buildMenuItem()], restaurant: Partial<Restaurant> = {}): Menu {
  return {
    restaurant: { ...buildOrder().restaurant, ...restaurant },
    categories: [{ name: 'Rice', items }],
  };
}

export function buildSlots(slots = SLOTS) {
  return { slots, utcOffsetMinutes: 480 };
}

/** 2 × S$6.50 from the restaurant of buildMenu. */
export function buildCart(overrides: Partial<Cart> = {}): Cart {
  const { restaurant, items } = buildOrder();
  return {
    restaurantId: restaurant.id,
    restaurantName: restaurant.name,
    lines: items,
    pickupAt: null,
    ...overrides,
  };
}

export function buildMenuReplies() {
  return {
    'GET /health': { arePaymentsAvailable: true },
    [MENU_ROUTE]: buildMenu(),
    [SLOTS_ROUTE]: buildSlots(),
  };
}
