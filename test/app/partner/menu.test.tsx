import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, withholdReply, type Replies } from '../../support/fakeNetwork';
import { buildMenuItem } from '../../support/menus';
import { PARTNER } from '../../support/partner';
import { renderApp } from '../../support/render';

const ITEM_ROUTE = '/partner/menu/items/item-1';
const ITEM = buildMenuItem({ description: '', photoUrl: '/photos/photo-1' });
const MENU = {
  categories: [
    { name: 'Rice', items: [ITEM, buildMenuItem({ id: 'item-2', name: 'Nasi goreng' })] },
    { name: 'Drinks', items: [buildMenuItem({ id: 'item-3', name: 'Teh tarik' })] },
  ],
};

async function openMenu(path: string, replies: Replies = {}) {
  const app = await renderApp(`/partner/menu${path}`, {
    user: PARTNER,
    replies: { 'GET /partner/menu': MENU, ...replies },
  });
  const pressFirstControl = async (name: string | RegExp, role = 'button') =>
    app.events.press((await screen.findAllByRole(role, { name }))[0]!);
  return { ...app, pressFirstControl };
}

test('an item shows as sold out before the server answers', async () => {
  const { pressFirstControl, network } = await openMenu('', {
    [`PATCH ${ITEM_ROUTE}`]: withholdReply,
  });

  await pressFirstControl('Nasi lemak ayam available', 'switch');

  expect(await screen.findByText('Sold out')).toBeVisible();
  expect(network.getRequests(`PATCH ${ITEM_ROUTE}`)[0]!.body).toEqual({ available: false });
});

test('marking an item sold out while offline is undone, with the reason', async () => {
  const { pressFirstControl, setOnline } = await openMenu('');
  await screen.findByText('Teh tarik');
  await setOnline(false);

  await pressFirstControl('Nasi lemak ayam available', 'switch');

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can't reach Dulang/);
  await waitFor(() => expect(screen.queryByText('Sold out')).toBeNull());
});

test.each([
  ['Move Nasi goreng up', ['item-2', 'item-1', 'item-3']],
  ['Move Rice down', ['item-3', 'item-1', 'item-2']],
])('"%s" saves the whole order', async (label, itemIds) => {
  const { pressFirstControl, network } = await openMenu('', {
    'PUT /partner/menu/order': undefined,
  });

  await pressFirstControl('Reorder');
  await pressFirstControl(label);

  await waitFor(() =>
    expect(network.getRequests('PUT /partner/menu/order')[0]?.body).toEqual({ itemIds })
  );
});

test('a category is renamed', async () => {
  const route = 'POST /partner/menu/rename-category';
  const { pressFirstControl, network } = await openMenu('', { [route]: undefined });

  await pressFirstControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Category name'), 'Mains');
  await pressFirstControl('Save');

  await waitFor(() => expect(screen.queryByLabelText('Category name')).toBeNull());
  expect(network.getRequests(route)[0]!.body).toEqual({ name: 'Rice', newName: 'Mains' });
});

test('an empty form shows an error for each required field', async () => {
  const { pressFirstControl } = await openMenu('/new');

  await pressFirstControl('Save item');

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

test('saving again after a failed upload does not create a second item', async () => {
  const { pressFirstControl, network, getPathname } = await openMenu('/new', {
    'POST /partner/menu/items': ITEM,
    [`PATCH ${ITEM_ROUTE}`]: ITEM,
    [`PUT ${ITEM_ROUTE}/photo`]: createErrorReply(500),
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mee rebus');
  fireEvent.changeText(screen.getByLabelText('Price'), '5.5');
  await pressFirstControl('Rice', 'radio');
  await pressFirstControl('Add photo');
  await pressFirstControl('Gallery');
  await pressFirstControl('Save item');
  await screen.findByRole('alert');

  network.setReplies({ [`PUT ${ITEM_ROUTE}/photo`]: ITEM });
  await pressFirstControl('Save item');

  await waitFor(() => expect(getPathname()).toBe('/partner/menu'));
  expect(network.getRequests('POST /partner/menu/items').map(({ body }) => body)).toEqual([
    { name: 'Mee rebus', priceCents: 550, category: 'Rice', description: '' },
  ]);
});

test('editing the price leaves the photo and the availability alone', async () => {
  const { pressFirstControl, network, getPathname } = await openMenu('/item-1', {
    [`PATCH ${ITEM_ROUTE}`]: ITEM,
  });

  fireEvent.changeText(await screen.findByDisplayValue('6.50'), '7');
  await pressFirstControl('Save item');

  await waitFor(() => expect(getPathname()).toBe('/partner/menu'));
  const { body } = network.getRequests(`PATCH ${ITEM_ROUTE}`)[0]!;
  expect(body).toEqual({ name: ITEM.name, priceCents: 700, category: 'Rice', description: '' });
  expect(network.getRequests(`PUT ${ITEM_ROUTE}/photo`)).toHaveLength(0);
});

test('a removed photo is deleted on saving', async () => {
  const { pressFirstControl, network } = await openMenu('/item-1', {
    [`PATCH ${ITEM_ROUTE}`]: ITEM,
    [`DELETE ${ITEM_ROUTE}/photo`]: ITEM,
  });

  await pressFirstControl('Remove Photo 1');
  await pressFirstControl('Save item');

  await waitFor(() => expect(network.getRequests(`DELETE ${ITEM_ROUTE}/photo`)).toHaveLength(1));
});

test('an item is deleted only after confirmation', async () => {
  const { pressFirstControl, network, getPathname } = await openMenu('/item-1', {
    [`DELETE ${ITEM_ROUTE}`]: undefined,
  });

  await pressFirstControl('Delete item');
  expect(network.getRequests(`DELETE ${ITEM_ROUTE}`)).toHaveLength(0);
  await pressFirstControl('Delete');

  await waitFor(() => expect(getPathname()).toBe('/partner/menu'));
});

test('an unknown item id does not open an empty form', async () => {
  await openMenu('/item-9');

  expect(await screen.findByText('This item is no longer on your menu')).toBeVisible();
});
