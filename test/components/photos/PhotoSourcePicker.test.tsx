import { screen } from '@testing-library/react-native';

import { PhotoSourcePicker } from '@/components/photos/PhotoSourcePicker';

import { createFakeAdapters, type FakeAdapters } from '../../support/fakeAdapters';
import { advanceTime, renderComponent } from '../../support/render';

const onSelect = jest.fn();
const onClose = jest.fn();
let adapters: FakeAdapters;

beforeEach(() => void (adapters = createFakeAdapters()));

async function renderPicker() {
  const picker = <PhotoSourcePicker limit={3} onSelect={onSelect} onClose={onClose} />;
  const { events } = await renderComponent(picker, { adapters });
  await advanceTime(10);
  return async function pressButton(name: RegExp) {
    await events.press(screen.getByRole('button', { name }));
    await advanceTime(10);
  };
}

test('explains the camera permission before requesting it', async () => {
  await renderPicker();

  expect(screen.getByText(/will ask to use your camera/)).toBeOnTheScreen();
  expect(adapters.camera.requestPermission).not.toHaveBeenCalled();
});

test('takes a photo once permission is granted, then closes', async () => {
  const pressButton = await renderPicker();

  await pressButton(/^Camera/);

  expect(onSelect).toHaveBeenCalledWith(['file:///cache/photo-1.jpg']);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not open the camera when permission is denied', async () => {
  adapters.camera.setPermission('denied');
  const pressButton = await renderPicker();

  await pressButton(/^Camera/);

  expect(adapters.photoPicker.takePhoto).not.toHaveBeenCalled();
});

test('offers Settings when the camera is blocked', async () => {
  adapters.camera.setPermission('blocked');
  const pressButton = await renderPicker();

  await pressButton(/Open Settings/);

  expect(adapters.externalApps.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the gallery with the limit and without a permission request', async () => {
  const pressButton = await renderPicker();

  await pressButton(/^Gallery/);

  expect(adapters.photoPicker.pickPhotos).toHaveBeenCalledWith(3);
  expect(adapters.camera.requestPermission).not.toHaveBeenCalled();
});

test('stays open when the selection is cancelled', async () => {
  adapters.photoPicker.pickPhotos.mockResolvedValueOnce([]);
  const pressButton = await renderPicker();

  await pressButton(/^Gallery/);

  expect(onSelect).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('shows an error for an unreadable photo and allows another attempt', async () => {
  adapters.photoPicker.pickPhotos.mockRejectedValueOnce(new Error('Decoding failed'));
  const pressButton = await renderPicker();

  await pressButton(/^Gallery/);
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't add that photo/);

  await pressButton(/^Gallery/);
  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('adds a recovered photo only when the user chooses it', async () => {
  adapters.photoPicker.recoverPhotos.mockResolvedValueOnce(['file:///cache/recovered.jpg']);
  const pressButton = await renderPicker();
  expect(onSelect).not.toHaveBeenCalled();

  await pressButton(/Use what you last picked/);

  expect(onSelect).toHaveBeenCalledWith(['file:///cache/recovered.jpg']);
});
