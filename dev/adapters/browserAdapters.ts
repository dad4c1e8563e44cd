import type { Adapters } from '@/adapters/adapters';
import { createPhotoPicker } from '@/adapters/photos/createPhotoPicker';

import { browserCamera } from './browserCamera';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserExternalApps } from './browserExternalApps';
import { browserHaptics } from './browserHaptics';
import { browserLocation } from './browserLocation';
import { browserPhotoStorage } from './browserPhotoStorage';
import { browserSecureStorage } from './browserSecureStorage';
import { createFakePaymentGateway, promptWithDialog } from './fakePaymentGateway';
import { BrowserMapView } from './map/BrowserMapView';

export const browserAdapters: Adapters = {
  camera: browserCamera,
  externalApps: browserExternalApps,
  haptics: browserHaptics,
  location: browserLocation,
  paymentGateway: createFakePaymentGateway(promptWithDialog),
  // In a browser, expo-image-picker opens a file chooser and the compression runs on a canvas.
  photoPicker: createPhotoPicker(browserPhotoStorage),
  photoStorage: browserPhotoStorage,
  secureStorage: browserSecureStorage,
  DateTimePicker: BrowserDateTimePicker,
  MapView: BrowserMapView,
};
