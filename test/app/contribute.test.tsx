import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSessionStore } from '@/stores/sessionStore';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';

import { BARCODE } from '../support/products';
import { advanceTime, renderApp } from '../support/render';
import { buildUser } from '../support/users';

function openForm(query = `?barcode=${BARCODE}`) {
  return renderApp(`/contribute${query}`, { user: buildUser(), isOnline: false });
}

async function addPhoto(app, labelName: string) {
  await app.events.press(screen.getByRole('button', { name: RegExp(`^Add photo: ${labelName}`) }));
  await app.events.press(screen.getByRole('button', { name: /^Gallery/ }));
  await advanceTime(100);
}

async function sendPhotos(app) {
  await app.events.press(screen.getByRole('button', { name: 'Send photos' }));
  await advanceTime(100);
}

function getUploads() {
  return useUploadQueueStore.getState().uploads;
}

test('sending queues the labelled photos and opens My contributions', async () => {
  const app = await openForm();
  await addPhoto(app, 'Front');
  await addPhoto(app, 'Ingredients');

  await sendPhotos(app);

  expect(app.getPathname()).toBe('/contributions');
  expect(getUploads()).toMatchObject([
    {
      barcode: BARCODE,
      state: 'queued_local',
      photos: [{ label: 'front' }, { label: 'ingredients' }],
    },
  ]);
});

test('a front photo is required', async () => {
  const app = await openForm();
  await addPhoto(app, 'Ingredients');

  await sendPhotos(app);

  expect(screen.getByText('Add a photo of the front of the pack.')).toBeVisible();
  expect(getUploads()).toEqual([]);
});

test('a photo can be relabelled', async () => {
  const app = await openForm();
  await addPhoto(app, 'Other');

  await app.events.press(screen.getByRole('button', { name: 'Change label of Photo 1, Other' }));
  await app.events.press(screen.getByRole('radio', { name: 'Front' }));

  expect(screen.getByRole('button', { name: 'View Photo 1, Front' })).toBeVisible();
});

test('a sixth photo cannot be added', async () => {
  const app = await openForm();
  app.adapters.photoPicker.pickPhotos.mockResolvedValue(['1', '2', '3', '4', '5']);

  await addPhoto(app, 'Front');

  expect(screen.getByRole('button', { name: /^Add photo: Other/ })).toBeDisabled();
});

test('a bad check digit shows "Invalid barcode"', async () => {
  const app = await openForm('?barcode=12345678');
  await addPhoto(app, 'Front');

  await sendPhotos(app);

  expect(screen.getByText('Invalid barcode')).toBeVisible();
});

test('the barcode can be scanned after the camera is allowed', async () => {
  const app = await openForm('');

  await app.events.press(screen.getByRole('button', { name: 'Scan the barcode' }));
  await app.pressControl('Allow camera');
  fireEvent(await screen.findByLabelText('Camera preview'), 'scan', '036000291452');

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('0036000291452');
  expect(screen.queryByLabelText('Camera preview')).toBeNull();
});

test('a guest keeps the barcode and the photos through signing in', async () => {
  const user = buildUser();
  const app = await renderApp(`/contribute?barcode=${BARCODE}`, {
    isOnline: false,
    routes: { 'sign-in': () => null },
  });
  await addPhoto(app, 'Front');

  await app.events.press(screen.getByRole('button', { name: 'Sign in to send' }));
  expect(app.getPathname()).toBe('/sign-in');
  await act(async () => {
    useSessionStore.getState().startSession({ token: 'token', user });
    router.back();
  });
  await sendPhotos(app);

  expect(getUploads()).toMatchObject([{ userId: user.id, barcode: BARCODE, photos: [{}] }]);
});

test('a failed copy keeps the form and leaves no file', async () => {
  const app = await openForm();
  await addPhoto(app, 'Front');
  await addPhoto(app, 'Ingredients');
  const { savePhoto, deletePhoto } = app.adapters.photoStorage;
  savePhoto.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('ENOSPC'));

  await sendPhotos(app);

  expect(screen.getByText(/We couldn't save these photos/)).toBeVisible();
  expect(deletePhoto).toHaveBeenCalledWith(savePhoto.mock.calls[0][1]);
  expect(getUploads()).toEqual([]);
});
