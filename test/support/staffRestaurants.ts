import type { StaffRestaurant } from '@/services/staffRestaurants';

import { createPage, type Replies } from './fakeNetwork';
import { renderApp } from './render';
import { buildRestaurant } from './restaurants';
import { STAFF_USER } from './users';

export function buildStaffRestaurant(overrides: Partial<StaffRestaurant> = {}): StaffRestaurant {
  return { ...buildRestaurant(), sourceId: null, version: 3, ...overrides };
}

/** Opens `url` as staff, with a reply for every request that the restaurant screens make. */
export function renderRestaurantTool(url: string, replies: Replies = {}) {
  const restaurant = buildStaffRestaurant();
  return renderApp(url, {
    user: STAFF_USER,
    replies: {
      'GET /staff/restaurants': createPage([restaurant]),
      'POST /staff/restaurants': restaurant,
      'GET /staff/restaurants/restaurant-1': restaurant,
      'PUT /staff/restaurants/restaurant-1': { ...restaurant, version: 4 },
      'GET /staff/restaurants/duplicates': createPage([]),
      'GET /staff/history': createPage([]),
      'GET /staff/timezones': createPage([
        { timezone: 'Asia/Singapore', region: 'Singapore', utcOffsetMinutes: 480 },
      ]),
      'GET /restaurants/cuisines': { items: [{ cuisine: 'Indian', restaurantCount: 9 }] },
      ...replies,
    },
  });
}
