import type { Adapters } from '@/adapters/adapters';
import { deviceCamera } from '@/adapters/camera/deviceCamera';
import { DeviceDateTimePicker } from '@/adapters/dateTimePicker/DeviceDateTimePicker';
import { deviceExternalApps } from '@/adapters/externalApps/deviceExternalApps';
import { deviceHaptics } from '@/adapters/haptics/deviceHaptics';
import { deviceLocation } from '@/adapters/location/deviceLocation';
import { DeviceMapView } from '@/adapters/map/DeviceMapView';
import { hostedPaymentGateway } from '@/adapters/payments/hostedPaymentGateway';
import { createPhotoPicker } from '@/adapters/photos/createPhotoPicker';
import { devicePhotoStorage } from '@/adapters/photos/devicePhotoStorage';
import { deviceSecureStorage } from '@/adapters/secureStorage/deviceSecureStorage';

export const deviceAdapters: Adapters = {
  camera: deviceCamera,
  externalApps: deviceExternalApps,
  haptics: deviceHaptics,
  location: deviceLocation,
  paymentGateway: hostedPaymentGateway,
  photoPicker: createPhotoPicker(devicePhotoStorage),
  photoStorage: devicePhotoStorage,
  secureStorage: deviceSecureStorage,
  DateTimePicker: DeviceDateTimePicker,
  MapView: DeviceMapView,
};
