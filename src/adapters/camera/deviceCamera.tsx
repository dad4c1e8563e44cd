import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarcodeViewProps, CameraAdapter } from '@/adapters/camera/camera';
import { toPermissionState } from '@/adapters/permission/toPermissionState';
import { useIsScreenActive } from '@/adapters/useIsScreenActive';
import { COLORS } from '@/theme';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

function DeviceBarcodeView({
  isTorchOn,
  onScan,
  onMountError,
  style,
}: BarcodeViewProps): ReactElement {
  const isActive = useIsScreenActive();

  // CameraView's `active` prop is iOS-only; unmounting releases the camera on both platforms.
  return (
    <View style={[styles.container, style]}>
      {isActive && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => onMountError()}
        />
      )}
    </View>
  );
}

export const deviceCamera: CameraAdapter = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  BarcodeView: DeviceBarcodeView,
};

const styles = StyleSheet.create({
  container: { backgroundColor: COLORS.primary },
});
