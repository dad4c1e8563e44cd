import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Destination, ExternalApps, SharedFile } from '@/adapters/externalApps/externalApps';
import { toMapDatum } from '@/adapters/map/datum';

function buildDirectionsUrl(destination: Destination): string {
  const { lat, lng } = toMapDatum(destination, destination.country);
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(destination.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return Platform.OS === 'ios'
    ? `maps:?daddr=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}

// Imported listings can hold several numbers or an extension; only the first number is dialled.
function buildDialerUrl(phoneNumber: string): string {
  const [firstNumber = ''] = phoneNumber.match(/\+?\d[\d\s().-]*/) ?? [];
  return `tel:${firstNumber.replace(/[^+\d]/g, '')}`;
}

// The file stays in the cache, because an Android app can read it after the share sheet closes.
async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType });
}

async function tryAction(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch {
    return false;
  }
}

// canOpenURL is not used: it is false for any scheme that the app's manifest does not declare.
export const deviceExternalApps: ExternalApps = {
  openDirections: (destination) =>
    tryAction(() => Linking.openURL(buildDirectionsUrl(destination))),
  openDialer: (phoneNumber) => tryAction(() => Linking.openURL(buildDialerUrl(phoneNumber))),
  openSettings: () => tryAction(Linking.openSettings),
  shareText: (message) => tryAction(() => Share.share({ message })),
  shareFile: (file) => tryAction(() => shareFile(file)),
};
