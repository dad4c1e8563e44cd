import type { Restaurant, RestaurantPage } from '@/services/restaurants';
import { WEEKDAYS, type WeeklyHours } from '@/utils/hours';

export function buildDailyHours(...intervals: string[][]) {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, intervals])) as WeeklyHours;
}

/** A certified restaurant in Singapore that is always open and is not a partner. */
export function buildRestaurant(overrides: Partial<Restaurant> = {}): Restaurant {
  return {
    id: 'restaurant-1',
    name: 'Nasi Lemak Daun Pandan',
    localName: null,
    country: 'SG',
    city: 'Singapore',
    address: '12 Example Street',
    lat: 1.3052,
    lng: 103.8596,
    phone: '+65 6000 0000',
    cuisines: ['Malay'],
    photoUrl: null,
    hours: buildDailyHours(['00:00', '00:00']),
    timezone: 'Asia/Singapore',
    utcOffsetMinutes: 480,
    halalType: 'certified',
    halalStatus: 'certified',
    certifier: 'MUIS',
    certificateNumber: null,
    certExpiry: null,
    certExpiresAt: null,
    muslimOwned: null,
    servesAlcohol: null,
    wholeMenuHalal: null,
    verifiedAt: null,
    dataSource: null,
    isPartner: false,
    acceptingOrders: false,
    acceptsPreOrders: false,
    isArchived: false,
    updatedAt: '2027-01-04T00:00:00Z',
    distanceKm: null,
    ...overrides,
  };
}

export function buildRestaurantPage(
  items: Restaurant[],
  overrides: Partial<RestaurantPage> = {}
): RestaurantPage {
  return {
    items,
    nextCursor: null,
    totalCount: items.length,
    isTotalCountCapped: false,
    correctedQuery: null,
    ...overrides,
  };
}
