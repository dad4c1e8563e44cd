import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import { createApiClient, runServerCommand } from './api';
import { waitForSignInCode } from './mail';

export interface AccountOptions {
  role?: Schemas['Role'];
  /** Required for a partner. */
  restaurantId?: string;
  profile?: Schemas['ProfileUpdate'];
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** An unused address, to which no cooldown or hourly cap applies. */
export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@dulang.test`;
}

/** Signs a new user up through the API and the SMTP sink. */
export async function createAccount({ role, restaurantId, profile }: AccountOptions = {}) {
  const email = createEmailAddress();
  if (role && role !== 'customer') {
    const restaurantArguments = restaurantId ? ['--restaurant-id', restaurantId] : [];
    await runServerCommand('grant-role', email, role, ...restaurantArguments);
  }

  const guestApi = createApiClient();
  await guestApi.POST('/auth/request-code', { body: { email } });
  const code = await waitForSignInCode(email);
  const { data: session } = await guestApi.POST('/auth/verify', { body: { email, code } });

  const { token } = session!;
  const api = createApiClient(token);
  const { data: user } = await api.PATCH('/me', { body: { displayName: 'Aisyah', ...profile } });
  return { email, token, user: user!, api };
}
