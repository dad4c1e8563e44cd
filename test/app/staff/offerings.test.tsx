import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, createPage } from '../../support/fakeNetwork';
import { buildOffering, buildUpcomingQurban } from '../../support/registrations';
import { renderApp } from '../../support/render';
import { STAFF_USER } from '../../support/users';

const PATH = '/staff/offerings/offering-1';

async function renderForm(url: string, offering = buildOffering()) {
  const app = await renderApp(url, {
    user: STAFF_USER,
    replies: { [`GET ${PATH}`]: offering, 'GET /staff/offerings': createPage([offering]) },
  });
  fireEvent.changeText(await screen.findByLabelText('Price of one share'), '250');
  const save = () => app.events.press(screen.getByRole('button', { name: 'Save offering' }));
  return { ...app, save };
}

test('Qurban asks for both days of its season, also when the price is missing', async () => {
  const form = await renderForm('/staff/offerings/new');
  fireEvent.changeText(screen.getByLabelText('Price of one share'), '');
  await form.save();

  expect(await screen.findByText('Qurban needs a first day')).toBeOnTheScreen();
  expect(screen.getByText('Qurban needs a last day')).toBeOnTheScreen();
});

test('a season cannot end before it starts', async () => {
  const form = await renderForm(PATH, buildUpcomingQurban({ seasonEnd: '2027-02-28' }));
  await form.save();

  expect(await screen.findByText("The season can't end before it starts")).toBeOnTheScreen();
});

test("a conflicting edit keeps the typed price and the other editor's change", async () => {
  const form = await renderForm(PATH);
  form.network.setReplies({
    [`GET ${PATH}`]: buildOffering({ description: 'Edited elsewhere', version: 2 }),
    [`PUT ${PATH}`]: ({ body }) =>
      body.version === 2 ? buildOffering() : createErrorReply(409, 'Stale', 'stale_edit'),
  });
  await form.save();
  await screen.findByText(/Someone else changed this/);
  await form.save();

  await waitFor(() => expect(form.getPathname()).toBe('/staff/offerings'));
  expect(form.network.getRequests(`PUT ${PATH}`)[1]!.body).toMatchObject({
    priceCents: 25_000,
    description: 'Edited elsewhere',
  });
});
