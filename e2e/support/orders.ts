import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import { createAccount, type Account } from './accounts';
import { payThroughApi } from './payments';

export type PartnerRestaurant = Awaited<ReturnType<typeof createPartnerRestaurant>>;

const ALL_DAY = [['00:00', '00:00']];
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const MENU_ITEMS = [
  ['Rice', 'Nasi lemak ayam', 'Fried chicken, egg, sambal', 650, true],
  ['Rice', 'Nasi goreng kampung', 'Anchovies, fried egg', 700, true],
  ['Rice', 'Rendang set', 'Slow-cooked beef', 980, false],
  ['Drinks', 'Teh tarik', 'Hot or iced', 180, true],
] as const;

let staffAccount: Promise<Account> | undefined;

/** A new restaurant that is open all day and accepting orders. Its first item costs S$6.50. */
export async function createPartnerRestaurant(
  overrides: Partial<Schemas['RestaurantCreation']> = {}
) {
  const staff = await (staffAccount ??= createAccount({ role: 'staff' }));
  const { data: restaurant } = await staff.api.POST('/staff/restaurants', {
    body: {
      name: `Warung Pandan ${randomUUID().slice(0, 4)}`,
      localName: null,
      country: 'SG',
      city: 'Singapore',
      address: '12 Example Street',
      lat: 1.3052,
      lng: 103.8596,
      phone: '+65 6000 0000',
      cuisines: ['Malay'],
      hours: Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, ALL_DAY])),
      timezone: 'Asia/Singapore',
      halalType: 'certified',
      certifier: 'MUIS',
      certificateNumber: null,
      certExpiry: null,
      muslimOwned: null,
      servesAlcohol: null,
      wholeMenuHalal: null,
      dataSource: null,
      isPartner: true,
      ...overrides,
    },
  });

  const partner = await createAccount({ role: 'partner', restaurantId: restaurant!.id });
  const items = [];
  for (const [category, name, description, priceCents, available] of MENU_ITEMS) {
    const body = { category, name, description, priceCents, available };
    items.push((await partner.api.POST('/partner/menu/items', { body })).data!);
  }
  await partner.api.PUT('/partner/restaurant/accepting-orders', {
    body: { acceptingOrders: true },
  });
  return { restaurant: restaurant!, partner, items };
}

/** Orders 2 of the first item and pays. The result has the pickup code. */
export async function createPaidOrder(
  customer: Account,
  { restaurant, items }: PartnerRestaurant,
  lines = [{ menuItemId: items[0]!.id, qty: 2, note: 'Less sambal' }]
) {
  const { data: pickup } = await customer.api.GET('/restaurants/{restaurant_id}/pickup-slots', {
    params: { path: { restaurant_id: restaurant.id } },
  });
  const { data: order } = await customer.api.POST('/orders', {
    params: { header: { 'Idempotency-Key': randomUUID() } },
    // The first slot can lapse between the two requests.
    body: { restaurantId: restaurant.id, items: lines, pickupAt: pickup!.slots[1]! },
  });
  await payThroughApi(customer, { orderId: order!.id });
  const params = { path: { order_id: order!.id } };
  return (await customer.api.GET('/orders/{order_id}', { params })).data!;
}
