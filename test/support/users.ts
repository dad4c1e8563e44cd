import type { User } from '@/stores/sessionStore';

export const TEST_TOKEN = 'test-token';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'aisyah@dulang.test',
    displayName: 'Aisyah',
    role: 'customer',
    partnerRestaurantId: null,
    defaultCountry: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export const STAFF_USER = buildUser({ role: 'staff' });
