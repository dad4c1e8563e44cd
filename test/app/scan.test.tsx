import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { PermissionState } from '@/adapters/permission/permission';
import { RESCAN_DELAY_MS } from '@/hooks/useScanner';

import { changeAppState } from '../support/changeAppState';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createErrorReply, failConnection, type Replies } from '../support/fakeNetwork';
import {
  BARCODE,
  buildCertifiedProduct,
  buildProduct,
  PRODUCT_ROUTE,
  seedScan,
} from '../support/products';
import { advanceTime, renderApp } from '../support/render';

const NOT_FOUND = { [PRODUCT_ROUTE]: createErrorReply(404, 'Not in database yet') };

async function renderScanner({
  permission = 'granted' as PermissionState,
  replies = { [PRODUCT_ROUTE]: buildProduct() } as Replies,
  isOnline = true,
} = {}) {
  const adapters = createFakeAdapters();
  adapters.camera.setPermission(permission);
  const app = await renderApp('/scan', {
    adapters,
    replies,
    isOnline,
    routes: { contribute: () => null },
  });
  async function typeBarcode(text: string) {
    await app.pressControl('Type the barcode');
    fireEvent.changeText(await screen.findByLabelText('Barcode'), text);
    await app.pressControl('Check product');
  }
  return { ...app, typeBarcode };
}

async function scanBarcode(text = BARCODE) {
  fireEvent(await screen.findByLabelText('Camera preview'), 'scan', text);
  await advanceTime(20);
}

function createDelayedReply(body: object) {
  return () => new Promise((resolve) => setTimeout(() => resolve(body), 2000));
}

describe('the camera', () => {
  test('explains its use before requesting permission', async () => {
    const app = await renderScanner({ permission: 'undetermined' });
    expect(await screen.findByText(/uses the camera to read barcodes/)).toBeOnTheScreen();
    expect(app.adapters.camera.requestPermission).not.toHaveBeenCalled();
    await app.pressControl('Continue');
    expect(await screen.findByLabelText('Camera preview')).toBeOnTheScreen();
  });

  test.each(['denied', 'blocked'] as const)('links to Settings when %s', async (permission) => {
    const app = await renderScanner({ permission });
    await app.pressControl('Open Settings');
    expect(app.adapters.externalApps.openSettings).toHaveBeenCalledTimes(1);
    app.adapters.camera.setPermission('granted');
    await changeAppState('active');
    expect(await screen.findByLabelText('Camera preview')).toBeOnTheScreen();
  });

  test('can be restarted after a mount error', async () => {
    const app = await renderScanner();
    fireEvent(await screen.findByLabelText('Camera preview'), 'mountError');
    expect(screen.getByRole('button', { name: 'Type the barcode' })).toBeOnTheScreen();
    await app.pressControl('Try again');
    expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen();
  });

  test('toggles the torch', async () => {
    const app = await renderScanner();
    await app.pressControl('Turn torch on');
    expect(screen.getByLabelText('Camera preview')).toHaveProp('isTorchOn', true);
    await app.pressControl('Turn torch off');
    expect(screen.getByLabelText('Camera preview')).toHaveProp('isTorchOn', false);
  });
});

describe('an online scan', () => {
  test('turns five equal events into one request and one screen, then scans again', async () => {
    const app = await renderScanner();
    const { onScan } = (await screen.findByLabelText('Camera preview')).props;
    for (let index = 0; index < 5; index += 1) {
      act(() => onScan(BARCODE));
      await advanceTime(20);
    }
    expect(await screen.findByText('Doubtful')).toBeOnTheScreen();
    expect(app.network.getRequests(PRODUCT_ROUTE)).toHaveLength(1);
    expect(app.adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);

    act(() => router.back());
    expect(app.getPathname()).toBe('/scan');
    await scanBarcode();
    expect(app.getPathname()).toBe(`/products/${BARCODE}`);
    expect(app.network.getRequests(PRODUCT_ROUTE)).toHaveLength(2);
  });

  test('never shows the saved status while it waits for the server', async () => {
    seedScan(buildCertifiedProduct());
    await renderScanner({ replies: { [PRODUCT_ROUTE]: createDelayedReply(buildProduct()) } });
    await scanBarcode();
    expect(screen.getByText('Looking it up…')).toBeOnTheScreen();
    expect(screen.queryByText('Halal certified')).toBeNull();
    expect(await screen.findByText('Doubtful')).toBeOnTheScreen();
  });

  test('requests a padded EAN-8 by its 8-digit key', async () => {
    const product = buildProduct({ barcode: '59032823' });
    const app = await renderScanner({ replies: { 'GET /products/59032823': product } });
    await scanBarcode('0000059032823');
    expect(app.getPathname()).toBe('/products/59032823');
  });

  test('does not navigate if the user has left the scanner', async () => {
    const replies = { [PRODUCT_ROUTE]: createDelayedReply(buildProduct()) };
    const app = await renderScanner({ replies });
    await scanBarcode();
    act(() => router.push('/scans'));
    expect(await screen.findByText('Fruit Gummies')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/scans');
  });

  test('reports a misread barcode as invalid', async () => {
    const app = await renderScanner();
    await scanBarcode('12345678');
    expect(await screen.findByText('Invalid barcode')).toBeOnTheScreen();
    expect(app.adapters.haptics.playError).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Contribute photos', '/contribute', { barcode: BARCODE }],
    ['Check ingredients', '/ingredients', {}],
  ])('offers %s for a barcode that is not in the database', async (name, pathname, params) => {
    const app = await renderScanner({ replies: NOT_FOUND });
    await scanBarcode();
    await screen.findByText('Not in database yet');
    await app.events.press(screen.getAllByRole('button', { name }).at(-1)!);
    expect([app.getPathname(), app.getSearchParams()]).toEqual([pathname, params]);
  });

  test('briefly ignores the barcode whose result was dismissed', async () => {
    const app = await renderScanner({ replies: NOT_FOUND });
    await scanBarcode();
    await app.pressControl('Scan another');
    await scanBarcode();
    expect(app.network.getRequests(PRODUCT_ROUTE)).toHaveLength(1);
    await advanceTime(RESCAN_DELAY_MS);
    await scanBarcode();
    expect(app.network.getRequests(PRODUCT_ROUTE)).toHaveLength(2);
  });

  test('shows a server error and retries on request', async () => {
    const replies = { [PRODUCT_ROUTE]: createErrorReply(503, 'Dulang is busy.') };
    const app = await renderScanner({ replies });
    await scanBarcode();
    expect(await screen.findByText('Dulang is busy.')).toBeOnTheScreen();
    app.network.setReplies({ [PRODUCT_ROUTE]: buildProduct() });
    await app.pressControl('Try again');
    expect(await screen.findByText('Doubtful')).toBeOnTheScreen();
  });

  test('shows the saved result, with its date, when the connection fails', async () => {
    seedScan(buildProduct(), Date.parse('2020-03-04T12:00:00Z'));
    await renderScanner({ replies: { [PRODUCT_ROUTE]: failConnection } });
    await scanBarcode();
    expect(await screen.findByText(/Last updated on 4 Mar 2020/)).toBeOnTheScreen();
  });

  test('offers the saved result, with its date, after a server error', async () => {
    seedScan(buildProduct(), Date.parse('2020-03-04T12:00:00Z'));
    const app = await renderScanner({ replies: { [PRODUCT_ROUTE]: createErrorReply(503) } });
    await scanBarcode();
    await app.pressControl('See saved result');
    expect(await screen.findByText(/Last updated on 4 Mar 2020/)).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  test('rejects a wrong check digit and keeps the typed text', async () => {
    const app = await renderScanner();
    await app.typeBarcode('12345678');
    expect(await screen.findByRole('alert', { name: 'Invalid barcode' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('12345678');
  });

  test('opens a product without camera permission', async () => {
    const app = await renderScanner({ permission: 'blocked' });
    await app.typeBarcode('2 001234 567893');
    expect(await screen.findByText('Fruit Gummies')).toBeOnTheScreen();
  });

  test('suspends camera events', async () => {
    const app = await renderScanner();
    const camera = await screen.findByLabelText('Camera preview');
    await app.pressControl('Type the barcode');
    fireEvent(camera, 'scan', BARCODE);
    await advanceTime(100);
    expect(app.network.getRequests(PRODUCT_ROUTE)).toHaveLength(0);
  });
});

describe('an offline scan', () => {
  test('shows the product saved before a restart, with its date', async () => {
    const app = await renderScanner();
    await scanBarcode();
    await app.restart('/scan', { isOnline: false });
    await scanBarcode();
    expect(await screen.findByText('Doubtful')).toBeOnTheScreen();
    expect(screen.getByText(/Last updated today/)).toBeOnTheScreen();
  });

  test('keeps an unsaved barcode in the history, which looks it up later', async () => {
    const app = await renderScanner({ isOnline: false });
    await scanBarcode();
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    const restarted = await app.restart('/scans');
    expect(await screen.findByText('Not looked up yet')).toBeOnTheScreen();
    await restarted.setOnline(true);
    expect(await screen.findByRole('button', { name: 'Fruit Gummies' })).toHaveTextContent(
      /Doubtful/
    );
  });
});
