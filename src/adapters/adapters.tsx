import {
  createContext,
  useContext,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { CameraAdapter } from '@/adapters/camera/camera';
import type { DateTimePickerProps } from '@/adapters/dateTimePicker/dateTimePicker';
import type { ExternalApps } from '@/adapters/externalApps/externalApps';
import type { HapticsAdapter } from '@/adapters/haptics/haptics';
import type { LocationAdapter } from '@/adapters/location/location';
import type { MapViewProps } from '@/adapters/map/map';
import type { PaymentGateway } from '@/adapters/payments/paymentGateway';
import type { PhotoPicker, PhotoStorage } from '@/adapters/photos/photos';
import type { SecureStorage } from '@/adapters/secureStorage/secureStorage';

/** The device capabilities that an entry point hands to the app. */
export interface Adapters {
  camera: CameraAdapter;
  externalApps: ExternalApps;
  haptics: HapticsAdapter;
  location: LocationAdapter;
  paymentGateway: PaymentGateway;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  secureStorage: SecureStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps): ReactElement {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersProvider');
  return adapters;
}
