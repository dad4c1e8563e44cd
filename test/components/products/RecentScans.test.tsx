import { screen } from '@testing-library/react-native';

import { RecentScans } from '@/components/products/RecentScans';

import { BARCODE, buildProduct, PRODUCT_ROUTE, seedScan } from '../../support/products';
import { renderComponent } from '../../support/render';

test('renders nothing without scans', async () => {
  await renderComponent(<RecentScans />);
  expect(screen.queryByText('Recent scans')).toBeNull();
});

test.each([
  ['Fruit Gummies', `/products/${BARCODE}`],
  ['See all', '/scans'],
])('%s opens %s', async (name, pathname) => {
  seedScan(buildProduct());
  const replies = { [PRODUCT_ROUTE]: buildProduct() };
  const app = await renderComponent(<RecentScans />, { replies });
  await app.events.press(await screen.findByRole('button', { name }));
  expect(app.getPathname()).toBe(pathname);
});
