import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, failConnection, type Replies } from '../../support/fakeNetwork';
import { buildRegistration } from '../../support/registrations';
import { renderApp } from '../../support/render';
import { STAFF_USER } from '../../support/users';

const LIST_ROUTE = 'GET /staff/registrations';
const ADVANCE_ROUTE = 'POST /staff/registrations/advance';
const DETAIL_PATH = '/staff/registrations/registration-1';

async function renderAsStaff(url: string, replies: Replies) {
  const app = await renderApp(url, { user: STAFF_USER, replies });
  const expectBody = (route: string, body: object) =>
    waitFor(() => expect(app.network.getRequests(route)[0]?.body).toEqual(body));
  return { ...app, expectBody };
}

describe('list', () => {
  const registrations = [
    buildRegistration('paid', { id: 'first', number: 1 }),
    buildRegistration('paid', { id: 'second', number: 2 }),
    buildRegistration('scheduled', { id: 'third', number: 3 }),
  ];

  function renderList(replies?: Replies) {
    const defaultReplies = { [LIST_ROUTE]: createPage(registrations), [ADVANCE_ROUTE]: undefined };
    return renderAsStaff('/staff/registrations', { ...defaultReplies, ...replies });
  }

  test('Select all schedules the registrations in the selected state only', async () => {
    const app = await renderList();
    await app.pressControl('Select registration 1', 'checkbox');
    await app.pressControl('Select all');
    await app.pressControl('Schedule');
    await app.pressControl(/^Date at the farm/);
    fireEvent.changeText(screen.getByLabelText('Selected date'), '2027-05-16');
    await app.pressControl('Confirm date');

    const ids = ['first', 'second'];
    await app.expectBody(ADVANCE_ROUTE, { ids, state: 'scheduled', scheduledDate: '2027-05-16' });
  });

  test('a registration that a search hides leaves the selection', async () => {
    const app = await renderList();
    await app.pressControl('Select registration 1', 'checkbox');
    await app.pressControl('Select all');
    app.network.setReplies({ [LIST_ROUTE]: createPage([registrations[1]]) });
    fireEvent.changeText(screen.getByLabelText('Search by name or number'), '2');

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  test('performed requires a note when a registration has no proof', async () => {
    const app = await renderList();
    await app.pressControl('Select registration 3', 'checkbox');
    await app.pressControl('Mark performed');
    await app.pressControl('Confirm performed');

    expect(screen.getByText('Write a note, or add a proof photo first')).toBeOnTheScreen();
    expect(app.network.getRequests(ADVANCE_ROUTE)).toEqual([]);
  });

  test('the export shares the bytes of the filtered list', async () => {
    const exportRoute = 'GET /staff/registrations/export';
    const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x6e]);
    const app = await renderList({ [exportRoute]: new Response(bytes) });
    await app.pressControl('State, All states');
    await app.pressControl('Paid', 'radio');
    await app.pressControl("Export the farm's list");
    await app.pressControl('Share CSV file');

    const { shareFile } = app.adapters.externalApps;
    await waitFor(() => expect(shareFile.mock.calls[0]?.[0].bytes).toEqual(bytes));
    expect(app.network.getRequests(exportRoute)[0]!.query).toEqual({ q: '', state: 'paid' });
  });
});

describe('detail', () => {
  function renderDetail(registration: object, changeRoute: string) {
    const replies = { [`GET ${DETAIL_PATH}`]: registration, [changeRoute]: registration };
    return renderAsStaff(DETAIL_PATH, replies);
  }

  test('a cancellation requires a reason and sends it', async () => {
    const route = `POST ${DETAIL_PATH}/cancel`;
    const app = await renderDetail(buildRegistration('paid'), route);
    await app.pressControl('Cancel and refund');
    await app.pressControl('Yes, cancel it');
    expect(screen.getByText('Enter a reason')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText(/^Reason/), 'No goats left');
    await app.pressControl('Yes, cancel it');
    await app.expectBody(route, { reason: 'No goats left' });
  });

  test('a scheduled date can be moved', async () => {
    const route = `PUT ${DETAIL_PATH}/schedule`;
    const app = await renderDetail(buildRegistration('scheduled'), route);
    await app.pressControl('Move date');
    await app.pressControl('Date at the farm, 7 Jan 2027');
    fireEvent.changeText(screen.getByLabelText('Selected date'), '2027-05-17');
    await app.pressControl('Confirm date');

    await app.expectBody(route, { scheduledDate: '2027-05-17' });
  });

  test('a typed note survives closing its sheet', async () => {
    const route = `PUT ${DETAIL_PATH}/proof-note`;
    const app = await renderDetail(buildRegistration('scheduled'), route);
    await app.pressControl('Add a note');
    fireEvent.changeText(screen.getByLabelText('Note for the registrant'), 'Done at 9 am');
    await app.pressControl('Close');
    await app.pressControl('Add a note');
    await app.pressControl('Save note');

    await app.expectBody(route, { proofNote: 'Done at 9 am' });
  });

  test('a retried upload sends only the photos that failed', async () => {
    const route = `POST ${DETAIL_PATH}/proof`;
    const registration = buildRegistration('scheduled');
    const app = await renderDetail(registration, route);
    app.network.setReplies({
      [route]: () =>
        app.network.getRequests(route).length === 2 ? failConnection() : registration,
    });
    app.adapters.photoPicker.pickPhotos.mockResolvedValue(['file:///a.jpg', 'file:///b.jpg']);
    await app.pressControl('Add photo');
    await app.pressControl(/^Gallery/);
    await app.pressControl('Try again');

    await waitFor(() => expect(app.network.getRequests(route)).toHaveLength(3));
    expect(app.adapters.photoStorage.createUploadPart.mock.calls.flat()).toEqual([
      'file:///a.jpg',
      'file:///b.jpg',
      'file:///b.jpg',
    ]);
  });

  test('a photo is removed only after confirmation', async () => {
    const route = `DELETE ${DETAIL_PATH}/proof/photo-1`;
    const proof = { proofUrls: ['/proof/photo-1'], proofPhotoIds: ['photo-1'] };
    const app = await renderDetail(buildRegistration('scheduled', proof), route);
    await app.pressControl('Remove Photo 1');
    expect(app.network.getRequests(route)).toEqual([]);

    await app.pressControl('Remove photo');
    await waitFor(() => expect(app.network.getRequests(route)).toHaveLength(1));
  });
});
