import { createAccount } from '../support/accounts';
import { createApiClient } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { addPhoto, pressFirstButton } from '../support/controls';
import { setOffline, test } from '../support/fixtures';
import {
  chooseDate,
  createPaidRegistration,
  createRegistration,
  fillRegistrationForm,
  getSeasonDate,
} from '../support/registrations';

const LONG_NAME = 'Muhammad Yusuf Al-Fatih bin Abdul Rahman Sulaiman Iskandar';

async function fetchSeededOffering(type: string) {
  const { data } = await createApiClient().GET('/offerings');
  return data!.items.find((offering) => offering.type === type && offering.animal === 'goat')!;
}

test('services and the form', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/services');
  await captureScreen(page, 'services', 'Qurban');
  await captureScreen(page, 'services-steps', /^Prices are for one share/);

  await page.goto('/services/qurban');
  await page.getByRole('radio', { name: /^Cow share/ }).click();
  await captureScreen(page, 'registration-form-closed', 'Registration closed');

  await page.goto('/services/aqiqah');
  await captureScreen(page, 'registration-form', 'Shares');
  await fillRegistrationForm(page, ['Yusuf bin Ahmad', LONG_NAME, 'Maryam binti Ahmad']);
  await pressFirstButton(page, /^Continue to payment/);
  await captureScreen(page, 'registration-form-invalid', 'At most 2 names');
  await pressFirstButton(page, 'Remove name 3');
  await pressFirstButton(page, /^Continue to payment/);
  await captureScreen(page, 'registration-form-payment', 'Pay now');
  await pressFirstButton(page, 'Close');
  await setOffline(page, true);
  await captureScreen(page, 'registration-form-disconnected', /^I appoint/);
});

test('a registration in each state, for its registrant and for staff', async ({
  page,
  signIn,
  openPage,
}) => {
  const account = await signIn();
  const [aqiqah, nazar] = await Promise.all(['aqiqah', 'nazar'].map(fetchSeededOffering));
  const unpaid = await createRegistration(account, nazar!, ['Nguyễn Thị Aminah']);
  const cancelled = await createPaidRegistration(account, nazar!, ['Ahmad bin Ismail']);
  const paid = await createPaidRegistration(account, aqiqah!, ['Yusuf bin Ahmad', LONG_NAME]);

  await page.goto(`/registrations/${unpaid.id}`);
  await captureScreen(page, 'registration-unpaid', /^Pay by/);
  await page.goto(`/registrations/${cancelled.id}`);
  await pressFirstButton(page, 'Cancel and refund');
  await captureScreen(page, 'registration-cancel', 'Keep registration');
  await pressFirstButton(page, 'Yes, cancel it');
  await captureScreen(page, 'registration-refunded', /refunded\./);

  const staffPage = await openPage(await createAccount({ role: 'staff' }));
  await staffPage.goto('/staff/registrations');
  await staffPage.getByRole('checkbox', { name: `Select registration ${paid.number}` }).click();
  await captureScreen(staffPage, 'staff-registrations', '1 selected');
  await pressFirstButton(staffPage, 'Schedule');
  await chooseDate(staffPage, 'Date at the farm', await getSeasonDate(0));
  await captureScreen(staffPage, 'staff-registrations-schedule', 'Confirm date');
  await pressFirstButton(staffPage, 'Confirm date');

  await page.goto(`/registrations/${paid.id}`);
  await captureScreen(page, 'registration-scheduled', /^The farm will perform/);
  await staffPage.goto(`/staff/registrations/${paid.id}`);
  await addPhoto(staffPage);
  await captureScreen(staffPage, 'staff-registration', 'Move date');
  await captureScreen(staffPage, 'staff-registration-payment', "Provider's reference");
  await pressFirstButton(staffPage, 'Mark performed');
  await staffPage.getByRole('textbox', { name: /^Proof note/ }).fill('Performed at 9 am.');
  await captureScreen(staffPage, 'staff-registration-perform', 'Confirm performed');
  await pressFirstButton(staffPage, 'Confirm performed');
  await pressFirstButton(staffPage, 'Mark distributed');
  await pressFirstButton(staffPage, 'Confirm distributed');

  await captureScreen(page, 'registration-distributed', 'Share summary');
  await captureScreen(page, 'registration-receipt', 'Total paid');
  await page.goto('/registrations');
  await captureScreen(page, 'registrations', 'Awaiting payment');
  await setOffline(page, true);
  await captureScreen(page, 'registrations-saved-offline', "You're offline.");
});

test('offerings', async ({ page, signIn }) => {
  await signIn({ role: 'staff' });
  await page.goto('/staff/offerings');
  await captureScreen(page, 'staff-offerings', 'Aqiqah · Goat');
  await pressFirstButton(page, 'Add an offering');
  await pressFirstButton(page, 'Save offering');
  await captureScreen(page, 'staff-offering-invalid', /^Enter a price/);
  await page.goto(`/staff/offerings/${(await fetchSeededOffering('qurban')).id}`);
  await captureScreen(page, 'staff-offering', 'Show in Services');
});
