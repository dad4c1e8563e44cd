import { useImperativeHandle } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { BarcodeViewProps } from '@/adapters/camera/camera';
import type { DateTimePickerProps } from '@/adapters/dateTimePicker/dateTimePicker';
import type { Destination, SharedFile } from '@/adapters/externalApps/externalApps';
import type { PositionResult } from '@/adapters/location/location';
import type { MapRegion, MapViewProps } from '@/adapters/map/map';
import type { PermissionState } from '@/adapters/permission/permission';
import { createPaymentIntent, type PaymentIntent } from '@/services/payments';

function createFakeSecureStorage() {
  const values = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
  };
}

/** Starts undetermined. A request grants it, unless `setPermission` has denied or blocked it. */
function createFakePermission() {
  let state: PermissionState = 'undetermined';
  return {
    setPermission: (nextState: PermissionState) => void (state = nextState),
    getPermission: jest.fn(async () => state),
    requestPermission: jest.fn(async () => (state = state === 'undetermined' ? 'granted' : state)),
  };
}

function createFakePhotoStorage() {
  const sourceUris = new Map<string, string>();
  return {
    savePhoto: jest.fn(async (uri: string, path: string) => void sourceUris.set(path, uri)),
    deletePhoto: jest.fn(async (path: string) => void sourceUris.delete(path)),
    getPhotoUri: jest.fn(async (path: string) => sourceUris.get(path) ?? null),
    createUploadPart: jest.fn(async (uri: string) => new Blob([uri], { type: 'image/jpeg' })),
  };
}

/** Scan with `fireEvent(screen.getByLabelText('Camera preview'), 'scan', barcode)`. */
function FakeBarcodeView(props: BarcodeViewProps) {
  return <View accessibilityLabel="Camera preview" {...props} />;
}

/** Pick with `fireEvent.changeText(screen.getByLabelText('Selected date'), '2027-08-31')`. */
function FakeDateTimePicker({ mode, initialValue, onConfirm, onClose }: DateTimePickerProps) {
  function confirmValue(value: string) {
    onConfirm(value);
    onClose();
  }
  return (
    <TextInput aria-label={`Selected ${mode}`} value={initialValue} onChangeText={confirmValue} />
  );
}

/**
 * Markers are buttons. Other events are fired by name: `regionSettle` and `press` on the map's
 * label, and `dragEnd` on a marker.
 */
function createFakeMapView() {
  const moveToRegion = jest.fn((_region: MapRegion) => {});

  function FakeMapView({ ref, markers, onMarkerPress, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ moveToRegion }));
    return (
      <View {...props}>
        {markers.map(({ id, label, content, isSelected, ...markerProps }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onMarkerPress?.(id)}
            {...markerProps}
          >
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  return Object.assign(FakeMapView, { moveToRegion });
}

/** In-memory adapters whose functions are Jest mocks. */
export function createFakeAdapters() {
  let photoCount = 0;
  const createPhotoUris = async () => [`file:///cache/photo-${(photoCount += 1)}.jpg`];

  return {
    camera: { ...createFakePermission(), BarcodeView: FakeBarcodeView },
    externalApps: {
      openDirections: jest.fn(async (_destination: Destination) => true),
      openDialer: jest.fn(async (_phoneNumber: string) => true),
      openSettings: jest.fn(async () => true),
      shareText: jest.fn(async (_message: string) => true),
      shareFile: jest.fn(async (_file: SharedFile) => true),
    },
    haptics: { playSuccess: jest.fn(), playError: jest.fn(), playAlert: jest.fn() },
    location: {
      ...createFakePermission(),
      getPosition: jest.fn(async (): Promise<PositionResult> => ({
        status: 'found',
        coordinate: { lat: 1.3021, lng: 103.859 },
      })),
    },
    // A test decides the outcome by changing the server's reply, in `confirm` or later.
    paymentGateway: {
      createIntent: jest.fn(createPaymentIntent),
      confirm: jest.fn(async (_intent: PaymentIntent, _signal: AbortSignal) => {}),
    },
    photoPicker: {
      takePhoto: jest.fn(createPhotoUris),
      pickPhotos: jest.fn((_limit: number) => createPhotoUris()),
      recoverPhotos: jest.fn(async (): Promise<string[]> => []),
    },
    photoStorage: createFakePhotoStorage(),
    secureStorage: createFakeSecureStorage(),
    DateTimePicker: FakeDateTimePicker,
    MapView: createFakeMapView(),
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
