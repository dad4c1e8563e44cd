import { createAccount, type Account } from './support/accounts';
import { addPhoto, confirmDialog, getButton, getTextField } from './support/controls';
import { searchFor } from './support/directory';
import { expect, test } from './support/fixtures';
import { createPartnerRestaurant } from './support/orders';
import { openPerson, openRestaurantForm, saveRestaurantForm } from './support/staffScreens';

async function fetchRestaurant({ api }: Account, id: string) {
  const params = { path: { restaurant_id: id } };
  return (await api.GET('/staff/restaurants/{restaurant_id}', { params })).data!;
}

test("a guest's report on a restaurant leads to a corrected badge in search", async ({
  page,
  openPage,
}) => {
  const { restaurant } = await createPartnerRestaurant();
  const resultCard = page.getByRole('button', { name: restaurant.name });
  await page.goto('/search');
  await searchFor(page, restaurant.name);
  await expect(resultCard).toContainText('Halal certified');
  await resultCard.click();
  await getButton(page, 'Report an error').click();
  await page.getByRole('radio', { name: 'The Halal status is wrong' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thank you. Our team will check it.')).toBeVisible();

  const staffPage = await openPage(await createAccount({ role: 'staff' }));
  await staffPage.goto('/staff/reports');
  await staffPage.getByRole('button', { name: restaurant.name }).click();
  await getButton(staffPage, 'Edit restaurant').click();
  await staffPage.getByRole('radio', { name: /^Muslim-friendly/ }).click();
  await saveRestaurantForm(staffPage);
  await expect(staffPage.getByText('Halal certified → Muslim-friendly')).toBeVisible();
  await staffPage.goBack();
  await getButton(staffPage, 'Resolve').click();
  await expect(staffPage.getByText('Report resolved')).toBeVisible();

  await page.goto('/search');
  await searchFor(page, restaurant.name);
  await expect(resultCard).toContainText('Muslim-friendly');
  await expect(resultCard).not.toContainText('Halal certified');
});

test('the second of two staff editing one restaurant is told, and both edits are kept', async ({
  page,
  signIn,
  openPage,
}) => {
  const { restaurant } = await createPartnerRestaurant();
  const staff = await signIn({ role: 'staff' });
  const colleaguePage = await openPage(await createAccount({ role: 'staff' }));
  await openRestaurantForm(page, restaurant.id);
  await openRestaurantForm(colleaguePage, restaurant.id);

  await getTextField(page, 'Phone (optional)').fill('+65 6111 2222');
  await colleaguePage.getByRole('radio', { name: /^Muslim-friendly/ }).click();
  await saveRestaurantForm(colleaguePage);
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Someone else changed this while you were editing.')).toBeVisible();
  await expect(getTextField(page, 'Phone (optional)')).toHaveValue('+65 6111 2222');
  await expect(page.getByRole('radio', { name: /^Muslim-friendly/ })).toBeChecked();
  await saveRestaurantForm(page);
  expect(await fetchRestaurant(staff, restaurant.id)).toMatchObject({
    phone: '+65 6111 2222',
    halalType: 'muslim_friendly',
    certifier: null,
  });
});

test('a dragged pin and a photo are saved with the form', async ({ page, signIn }) => {
  const { restaurant } = await createPartnerRestaurant();
  const staff = await signIn({ role: 'staff' });
  await openRestaurantForm(page, restaurant.id);

  await addPhoto(page);
  await getButton(page, 'Remove Photo 1').waitFor();

  const pin = getButton(page, 'Restaurant pin');
  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 80, y - 30, { steps: 5 });
  await page.mouse.up();
  await saveRestaurantForm(page);

  const saved = await fetchRestaurant(staff, restaurant.id);
  expect(saved.lat).toBeGreaterThan(restaurant.lat);
  expect(saved.lng).toBeGreaterThan(restaurant.lng);
  expect(saved.photoUrl).not.toBeNull();
});

test("taking a partner's role away refuses their next request", async ({
  page,
  signIn,
  openPage,
}) => {
  const { partner } = await createPartnerRestaurant();
  const partnerPage = await openPage(partner);
  await partnerPage.goto('/partner');
  await expect(partnerPage.getByRole('switch', { name: 'Accepting orders' })).toBeChecked();

  await signIn({ role: 'staff' });
  await page.goto('/staff/people');
  await openPerson(page, partner.email);
  await getButton(page, 'Take role away').click();
  await confirmDialog(page, 'Take role away');
  await expect(page.getByText('Role: Partner → Customer')).toBeVisible();

  await expect(partner.api.GET('/partner/restaurant')).rejects.toThrow('returned 403');
  await partnerPage.reload();
  await expect(partnerPage.getByText("You don't have access")).toBeVisible();
});
