import type { Page } from '@playwright/test';

import { createEmailAddress } from './accounts';
import { waitForSignInCode } from './mail';

/** Fills the email step of the open sign-in screen, and returns the code from the SMTP sink. */
export async function requestCodeOnScreen(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  return waitForSignInCode(email);
}

/** Creates an account on the open sign-in screen, and returns its address. */
export async function signUpOnScreen(page: Page, email = createEmailAddress()) {
  const code = await requestCodeOnScreen(page, email);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Nur Aisyah');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
  return email;
}
