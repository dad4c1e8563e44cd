import { Camera, CameraView } from 'expo-camera';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { deviceCamera } from '@/adapters/camera/deviceCamera';

import { changeAppState } from '../support/changeAppState';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));

const onScan = jest.fn();
const onMountError = jest.fn();

function renderScanner() {
  AppState.currentState = 'active';
  renderRouter({
    _layout: () => <Stack />,
    index: () => <deviceCamera.BarcodeView isTorchOn onScan={onScan} onMountError={onMountError} />,
    account: () => null,
  });
}

const queryCamera = () => screen.UNSAFE_queryByType(CameraView);

test('scans retail barcodes only, with the torch as requested', () => {
  renderScanner();

  expect(queryCamera()?.props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a'] },
  });
});

test('reports the digits of a scanned barcode', () => {
  renderScanner();

  fireEvent(queryCamera()!, 'barcodeScanned', { type: 'ean13', data: '036000291452' });

  expect(onScan).toHaveBeenCalledWith('036000291452');
});

test('reports a mount error', () => {
  renderScanner();

  fireEvent(queryCamera()!, 'mountError', { message: 'Camera in use' });

  expect(onMountError).toHaveBeenCalledTimes(1);
});

test('releases the camera while another route is focused', () => {
  renderScanner();

  act(() => router.push('/account'));
  expect(queryCamera()).toBeNull();

  act(() => router.back());
  expect(queryCamera()).not.toBeNull();
});

test('releases the camera while the app is in the background', async () => {
  renderScanner();

  await changeAppState('background');
  expect(queryCamera()).toBeNull();

  await changeAppState('active');
  expect(queryCamera()).not.toBeNull();
});

test('reports a permanent denial as blocked', async () => {
  const response = { status: 'denied', granted: false, canAskAgain: false } as never;
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce(response);

  expect(await deviceCamera.requestPermission()).toBe('blocked');
});
