import { expect } from '@playwright/test';

import { readMailbox } from '../../dev/scripts/mailbox';
import { SETTINGS } from './settings';

/** Returns the latest mail for `recipient` whose subject or text matches `pattern`. */
export async function waitForMail(recipient: string, pattern: RegExp) {
  const findMail = () =>
    readMailbox(SETTINGS.SMTP_PORT, recipient).findLast((mail) =>
      pattern.test(`${mail.subject}\n${mail.text}`)
    );
  await expect.poll(findMail, `mail for ${recipient} that matches ${pattern}`).toBeDefined();
  return findMail()!;
}

/** Returns the latest sign-in code for `recipient`. */
export async function waitForSignInCode(recipient: string) {
  const { subject } = await waitForMail(recipient, /^\d{6} is your Dulang code/);
  return subject.slice(0, 6);
}
