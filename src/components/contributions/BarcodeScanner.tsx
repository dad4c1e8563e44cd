import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { Banner, Card, Text } from '@/components/ui';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { SPACING } from '@/theme';
import { normalizeBarcode } from '@/utils/barcode';

interface BarcodeScannerProps {
  /** Called once, with the first valid barcode. */
  onScan: (barcode: string) => void;
}

/** A camera view inside a form, with its permission and error states. */
export function BarcodeScanner({ onScan }: BarcodeScannerProps): ReactElement | null {
  const { camera, externalApps, haptics } = useAdapters();
  const permission = useDevicePermission('camera');
  const [hasMountError, setHasMountError] = useState(false);
  const hasScannedRef = useRef(false);

  function handleScan(text: string): void {
    const barcode = normalizeBarcode(text);
    if (barcode === null || hasScannedRef.current) return;
    hasScannedRef.current = true;
    haptics.playSuccess();
    onScan(barcode);
  }

  if (permission.state === undefined) return null;
  if (permission.state === 'blocked') {
    return (
      <Banner
        tone="warning"
        title="Camera access is off."
        message="Turn it on in Settings, or type the digits."
        action={{ label: 'Open Settings', onPress: () => void externalApps.openSettings() }}
      />
    );
  }
  if (permission.state !== 'granted') {
    return (
      <Banner
        icon="camera-outline"
        message="Dulang uses your camera to read the barcode."
        action={{ label: 'Allow camera', onPress: () => void permission.request() }}
      />
    );
  }
  if (hasMountError) {
    return <Banner tone="warning" message="The camera didn't start. Type the digits instead." />;
  }
  return (
    <Card padded={false} tone="inverse">
      <camera.BarcodeView
        isTorchOn={false}
        onScan={handleScan}
        onMountError={() => setHasMountError(true)}
        style={styles.camera}
      />
      <Text variant="caption" tone="inverse" align="center" style={styles.instruction}>
        Point the camera at the barcode
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  camera: { height: 180 },
  instruction: { padding: SPACING.sm },
});
