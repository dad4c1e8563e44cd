import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import moment from 'moment';

import type { Schemas } from '../../src/services/api/types';
import { formatMoney } from '../../src/utils/money';
import type { Account } from './accounts';
import { pressButton } from './controls';
import { getServerTime } from './fixtures';
import { payThroughApi } from './payments';

type Offering = Schemas['OfferingResponse'];

/** The date in Singapore, `dayOffset` days from the server's today. */
export async function getSeasonDate(dayOffset: number) {
  const now = moment(await getServerTime()).utcOffset(8);
  return now.add(dayOffset, 'days').format('YYYY-MM-DD');
}

/** An Aqiqah goat by default. Its price tells its tile from those of other tests. */
export async function createOffering(staff: Account, fields?: Partial<Schemas['OfferingFields']>) {
  const { data } = await staff.api.POST('/staff/offerings', {
    body: {
      type: 'aqiqah',
      animal: 'goat',
      description: 'One goat, raised free-range.',
      priceCents: randomInt(30_000, 90_000),
      seasonStart: null,
      seasonEnd: null,
      active: true,
      ...fields,
    },
  });
  return data!;
}

export async function createRegistration(account: Account, offering: Offering, names: string[]) {
  const { data } = await account.api.POST('/registrations', {
    params: { header: { 'Idempotency-Key': randomUUID() } },
    body: { offeringId: offering.id, shares: 2, onBehalfOf: names, consentBandung: true },
  });
  return data!;
}

export async function createPaidRegistration(...parameters: Parameters<typeof createRegistration>) {
  const registration = await createRegistration(...parameters);
  await payThroughApi(parameters[0], { registrationId: registration.id });
  return registration;
}

export async function openRegistrationForm(page: Page, offering: Offering) {
  await page.goto(`/services/${offering.type}`);
  await page.getByRole('radio', { name: formatMoney(offering.priceCents) }).click();
}

/** Chooses two shares, enters `names` and agrees to the distribution. */
export async function fillRegistrationForm(page: Page, names: string[]) {
  await pressButton(page, 'Increase shares');
  for (const [index, name] of names.entries()) {
    if (index > 0) await pressButton(page, 'Add a name');
    await page.getByRole('textbox', { name: `Name ${index + 1}` }).fill(name);
  }
  await page.getByRole('checkbox', { name: /distributed in Bandung/ }).click();
}

export async function chooseDate(page: Page, fieldLabel: string, date: string) {
  await pressButton(page, new RegExp(`^${fieldLabel},`));
  await page.getByLabel('Selected date').fill(date);
  await pressButton(page, 'Done');
  await page.getByLabel('Selected date').waitFor({ state: 'detached' });
}
