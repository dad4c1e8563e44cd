import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getStatusCard, saveProduct } from './support/scanning';

test("a guest's product report reaches staff, who fix the product and resolve it", async ({
  page,
  openPage,
}) => {
  const staff = await createAccount({ role: 'staff' });
  const { barcode, name } = await saveProduct(staff, {});

  await page.goto(`/products/${barcode}`);
  await page.getByRole('button', { name: 'Report an error' }).click();
  await page.getByRole('radio', { name: 'The name is wrong' }).click();
  await page.getByLabel('Details (optional)').fill('The pack says Pandan.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thank you. Our team will check it.')).toBeVisible();
  await expect(getStatusCard(page)).toBeVisible();

  const staffPage = await openPage(staff);
  const reportCard = staffPage.getByRole('button', { name });
  await staffPage.goto('/staff/reports');
  await reportCard.click();
  await expect(staffPage.getByText('The pack says Pandan.').last()).toBeVisible();
  await staffPage.getByRole('button', { name: 'Edit product' }).click();
  await staffPage.getByLabel('Product name').fill(`Pandan ${name}`);
  await staffPage.getByRole('button', { name: 'Save product' }).click();
  await expect(staffPage.getByRole('group', { name: 'Listing' })).toContainText(`Pandan ${name}`);

  await staffPage.getByRole('button', { name: 'Resolve' }).click();
  await expect(staffPage).toHaveURL('/staff/reports');
  await expect(reportCard).toBeHidden();
  await staffPage.getByRole('tab', { name: 'Resolved' }).click();
  await expect(reportCard).toBeVisible();
});
