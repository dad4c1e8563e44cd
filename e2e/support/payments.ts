import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/services/api/types';
import type { Account } from './accounts';
import { postDevRoute } from './api';

/** Presses the open payment sheet's button, then chooses the fake provider's outcome. */
export async function payThroughSheet(
  page: Page,
  outcome: 'Succeed' | 'Decline' | 'Time out' = 'Succeed'
) {
  await page
    .getByRole('dialog', { name: /^Pay S\$/ })
    .getByRole('button', { name: /^(Pay now|Try again|Start again|Reopen payment page)$/ })
    .click();
  const prompt = page.getByRole('dialog', { name: 'Test payment' });
  await prompt.getByRole('button', { name: outcome }).click();
}

/** Pays for `{ orderId }` or `{ registrationId }`, or completes its pending payment. */
export async function payThroughApi(account: Account, body: Schemas['IntentRequest']) {
  const { data: intent } = await account.api.POST('/payments/intents', { body });
  await postDevRoute(`/dev/payments/${intent!.id}/confirm`, { outcome: 'succeed' });
}
