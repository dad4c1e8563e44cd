import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deviceExternalApps } from '@/adapters/externalApps/deviceExternalApps';

import { fileContents } from './fileSystemMock';

jest.mock('expo-file-system', () => require('./fileSystemMock'));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DESTINATION = { name: 'Ali & Sons (24h)', lat: 1.3021, lng: 103.859, country: 'SG' };
const CSV_FILE = {
  fileName: 'list.csv',
  mimeType: 'text/csv',
  bytes: Uint8Array.of(239, 187, 191),
};

test("opens directions with the platform's scheme and an encoded name", async () => {
  expect(await deviceExternalApps.openDirections(DESTINATION)).toBe(true);

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps:?daddr=1.302100,103.859000&q=Ali%20%26%20Sons%20%2824h%29',
      android: 'geo:1.302100,103.859000?q=1.302100,103.859000(Ali%20%26%20Sons%20%2824h%29)',
    })
  );
});

test('opens directions in GCJ-02 in China', async () => {
  const destination = { name: '拉面', lat: 31.1774276, lng: 121.5272106, country: 'CN' };

  await deviceExternalApps.openDirections(destination);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('31.175304,121.531542'));
});

test.each([
  ['+65 6123-4567', 'tel:+6561234567'],
  ['(03) 9123 4567', 'tel:0391234567'],
  ['+60 3 1234 5678; +60 12 345 6789', 'tel:+60312345678'],
  ['+1 212 555 0100 ext. 12', 'tel:+12125550100'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await deviceExternalApps.openDialer(phoneNumber);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('reports that no app handles a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  expect(await deviceExternalApps.openDirections(DESTINATION)).toBe(false);
});

test('reports that Settings did not open', async () => {
  jest.mocked(Linking.openSettings).mockRejectedValueOnce(new Error('Unable to open'));

  expect(await deviceExternalApps.openSettings()).toBe(false);
});

test('does not report a dismissed share sheet as a failure', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });

  expect(await deviceExternalApps.shareText('Nasi lemak')).toBe(true);
  expect(share).toHaveBeenCalledWith({ message: 'Nasi lemak' });
});

test('shares the exact bytes, replacing an earlier file of the same name', async () => {
  fileContents.set('file:///cache/list.csv', 'earlier export');

  expect(await deviceExternalApps.shareFile(CSV_FILE)).toBe(true);

  expect(fileContents.get('file:///cache/list.csv')).toEqual(CSV_FILE.bytes);
  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/list.csv', {
    mimeType: 'text/csv',
  });
});

test('reports that a file was not shared', async () => {
  jest.mocked(Sharing.shareAsync).mockRejectedValueOnce(new Error('Sharing in progress'));

  expect(await deviceExternalApps.shareFile(CSV_FILE)).toBe(false);
});
