import { fireEvent, screen } from '@testing-library/react-native';

import { buildContribution } from '../../support/contributions';
import { createErrorReply, createPage } from '../../support/fakeNetwork';
import { advanceTime, renderApp } from '../../support/render';
import {
  buildHints,
  buildReview,
  buildStaffProduct,
  checkKnownIngredients,
} from '../../support/reviews';
import { STAFF_USER } from '../../support/users';

const CLAIM = 'POST /staff/contributions/a/claim';
const APPROVE = 'POST /staff/contributions/a/approve';
const REJECT = 'POST /staff/contributions/a/reject';

async function openReview(overrides = {}, replies = {}, url = '/staff/contributions/a') {
  const app = await renderApp(url, {
    user: STAFF_USER,
    replies: {
      [CLAIM]: buildReview(overrides),
      [APPROVE]: { nextContributionId: 'b' },
      [REJECT]: { nextContributionId: null },
      'POST /staff/contributions/b/claim': buildReview({ id: 'b' }),
      'GET /staff/contributions': createPage([]),
      'POST /ingredients/check': checkKnownIngredients,
      ...replies,
    },
  });
  await advanceTime(100);
  return {
    ...app,
    press: async (name: string | RegExp, role = 'button') => {
      await app.events.press(screen.getByRole(role, { name }));
      await advanceTime(100);
    },
  };
}

async function editIngredients(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ingredients'), text);
  await advanceTime(1000);
  await advanceTime(100);
}

test('the queue starts with the oldest contribution that no colleague has open', async () => {
  const queue = [
    buildContribution({ id: 'z', isClaimedByOther: true }),
    buildContribution({ id: 'a', isClaimedByOther: false }),
  ];
  const replies = { 'GET /staff/contributions': createPage(queue) };
  const app = await openReview({}, replies, '/staff/contributions');

  await app.press('Start with the oldest');

  expect(app.getPathname()).toBe('/staff/contributions/a');
});

test('with good hints, three taps approve a new product and open the next review', async () => {
  const app = await openReview();

  await app.press('Use Vanilla Mallows as the name');
  await app.press(/Doubtful/, 'radio');
  await app.press('Approve');

  expect(app.network.getRequests(APPROVE)[0].body.product).toEqual({
    name: 'Vanilla Mallows',
    brand: '',
    ingredientText: 'sugar, gelatine',
    reasons: [{ ingredient: 'Gelatine', note: 'The source is not stated.' }],
    status: 'doubtful',
    certifier: '',
    certExpiry: null,
    confidenceNote: '',
    version: 0,
  });
  expect(app.getPathname()).toBe('/staff/contributions/b');
});

test('the brand is offered from the lines that the name does not use', async () => {
  const app = await openReview();

  await app.press('Use Vanilla Mallows as the name');

  expect(screen.getByRole('button', { name: /as the brand$/ })).toHaveTextContent('Awan Manis');
});

test('neither the suggested nor the stored status is selected for the reviewer', async () => {
  const app = await openReview({ product: buildStaffProduct({ ingredientText: null }) });
  const suggestion = screen.getByRole('radio', { name: 'Automatic suggestion', checked: false });
  expect(suggestion).toHaveTextContent(/Doubtful/);

  await app.press('Approve');

  expect(screen.getByText('Choose a status.')).toBeVisible();
  expect(app.network.getRequests(APPROVE)).toEqual([]);
});

test.each([
  [{ machineHints: buildHints({ ocrStatus: 'unavailable' }) }, /isn't set up on this server/],
  [{ machineHints: buildHints({ ocrStatus: 'failed' }) }, /Automatic reading failed/],
  [{ machineHints: null, hintsState: 'failed' }, /Automatic reading failed/],
  [{ machineHints: buildHints({ ingredientText: '' }) }, /No ingredient list was found/],
])('missing hints are explained (%#)', async (overrides, expectedText) => {
  await openReview(overrides);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('blurred and duplicate photos are marked', async () => {
  const photos = [
    { photoIndex: 0, text: '', isBlurred: true, duplicateOfIndex: null },
    { photoIndex: 1, text: '', isBlurred: false, duplicateOfIndex: 0 },
  ];
  await openReview({ machineHints: buildHints({ photos }) });

  expect(screen.getByText('Photo 1 looks blurred')).toBeVisible();
  expect(screen.getByText('Photo 2 repeats photo 1')).toBeVisible();
});

test('hints that arrive late fill the empty list and keep the typing', async () => {
  const app = await openReview({ machineHints: null, hintsState: 'pending' });
  fireEvent.changeText(screen.getByLabelText('Product name'), 'Typed');
  app.network.setReplies({ [CLAIM]: buildReview() });

  await advanceTime(3100);

  expect(await screen.findByRole('button', { name: 'Remove Gelatine' })).toBeVisible();
  expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('sugar, gelatine');
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Typed');
});

test('hints replace a stored list only when the reviewer asks', async () => {
  const app = await openReview({ product: buildStaffProduct() });
  expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('oats, salt');

  await app.press('Use this list');

  expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('sugar, gelatine');
});

test('editing the list replaces the automatic reasons', async () => {
  await openReview();

  await editIngredients('sugar, lard');

  expect(screen.getByRole('button', { name: 'Remove Lard' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove Gelatine' })).toBeNull();
});

test('a removed reason does not return with the next check', async () => {
  const app = await openReview();
  await app.press('Remove Gelatine');

  await editIngredients('sugar, gelatine, lard');

  expect(screen.getByRole('button', { name: 'Remove Lard' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove Gelatine' })).toBeNull();
});

test('a reason that a person has edited survives the next check', async () => {
  const app = await openReview();
  await app.press(/^Gelatine/);
  fireEvent.changeText(screen.getByLabelText('Why it matters'), 'The maker did not reply.');
  await app.press('Save reason');

  await editIngredients('sugar');

  expect(screen.getByText('The maker did not reply.')).toBeVisible();
});

test('a Halal status for a list with a prohibited ingredient gets a warning', async () => {
  const app = await openReview();
  await editIngredients('flour, lard');

  await app.press(/Likely Halal/, 'radio');

  expect(screen.getByText('The ingredient list names: Lard.')).toBeVisible();
});

test('a rejection needs a note', async () => {
  const app = await openReview();
  await app.press('Reject');

  await app.press('Reject and send note');

  expect(screen.getByText('Tell the contributor why.')).toBeVisible();
  expect(app.network.getRequests(REJECT)).toEqual([]);
});

test('rejecting the last contribution sends the note and returns to the queue', async () => {
  const app = await openReview();
  await app.press('Reject');
  await app.press('No ingredients');

  await app.press('Reject and send note');

  expect(app.network.getRequests(REJECT)[0].body.note).toMatch(/whole ingredient list/);
  expect(await screen.findByText('Nothing to review')).toBeVisible();
});

test('a stale approval keeps the typing and is repeated on the latest version', async () => {
  const app = await openReview({}, { [APPROVE]: createErrorReply(409, 'Stale', 'stale_edit') });
  await app.press('Use Vanilla Mallows as the name');
  await app.press(/Doubtful/, 'radio');
  app.network.setReplies({
    [CLAIM]: buildReview({ product: buildStaffProduct({ ingredientText: null }) }),
  });

  await app.press('Approve');
  await app.press('Approve');

  expect(app.network.getRequests(APPROVE)[1].body.product).toMatchObject({
    name: 'Vanilla Mallows',
    brand: 'Padi',
    status: 'doubtful',
    version: 3,
  });
});

test("a colleague's claim is explained", async () => {
  await openReview({}, { [CLAIM]: createErrorReply(409, 'Someone else is reviewing this.') });

  expect(screen.getByText('Someone else is reviewing this.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Back to the queue' })).toBeVisible();
});
