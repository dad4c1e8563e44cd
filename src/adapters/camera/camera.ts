import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DevicePermission } from '@/adapters/permission/permission';

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while an EAN-13, EAN-8 or UPC-A code is in view; the caller deduplicates. */
  onScan: (barcode: string) => void;
  /** The camera could not start, for example because another app holds it. */
  onMountError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraAdapter extends DevicePermission {
  /**
   * Render it inside a route, once permission is granted, with overlays as siblings. It releases
   * the camera while the route is not focused or the app is in the background.
   */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
