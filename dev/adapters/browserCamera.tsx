import type { CSSProperties, KeyboardEvent, ReactElement } from 'react';
import { View } from 'react-native';

import type { BarcodeViewProps, CameraAdapter } from '@/adapters/camera/camera';
import { useIsScreenActive } from '@/adapters/useIsScreenActive';
import type { PermissionState } from '@/adapters/permission/permission';
import { COLORS, FONT_FAMILIES, MIN_TOUCH_SIZE, RADII } from '@/theme';

const PERMISSION_KEY = 'dulang.dev.cameraPermission';
// A real scanner reports one barcode on several consecutive frames.
const EVENTS_PER_SCAN = 5;

function readPermission(): PermissionState {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionState | null) ?? 'undetermined';
}

/** Simulates a change in the system settings, followed by a return to the app. */
export function setCameraPermission(state: PermissionState): void {
  localStorage.setItem(PERMISSION_KEY, state);
  document.dispatchEvent(new Event('visibilitychange'));
}

function BrowserBarcodeView({ isTorchOn, onScan, style }: BarcodeViewProps): ReactElement {
  const isActive = useIsScreenActive();

  function handleKeyDown({ key, currentTarget }: KeyboardEvent<HTMLInputElement>): void {
    if (key !== 'Enter') return;
    for (let count = 0; count < EVENTS_PER_SCAN; count += 1) onScan(currentTarget.value);
    currentTarget.value = '';
  }

  const centerColor = isTorchOn ? '#7A705C' : '#554E41';
  const background = `radial-gradient(circle at 50% 38%, ${centerColor}, ${COLORS.primary} 75%)`;

  return (
    <View style={style}>
      <div style={{ flex: 1, background }}>
        {isActive && (
          <div style={styles.controls}>
            <input
              aria-label="Simulated barcode"
              placeholder="Type a barcode, press Enter"
              style={styles.input}
              onKeyDown={handleKeyDown}
            />
            <button style={styles.button} onClick={() => setCameraPermission('blocked')}>
              Simulate denied permission
            </button>
          </div>
        )}
      </div>
    </View>
  );
}

export const browserCamera: CameraAdapter = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() !== 'blocked') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermission();
  },
  BarcodeView: BrowserBarcodeView,
};

const styles = {
  controls: {
    position: 'absolute',
    top: '38%',
    left: '50%',
    width: 210,
    display: 'grid',
    transform: 'translate(-50%, -40%)',
  },
  input: {
    height: MIN_TOUCH_SIZE,
    border: 0,
    borderRadius: RADII.input,
    background: COLORS.surface,
    font: `14px ${FONT_FAMILIES.regular}`,
    textAlign: 'center',
  },
  button: {
    height: MIN_TOUCH_SIZE,
    border: 0,
    background: 'none',
    color: COLORS.textInverse,
    font: `13px ${FONT_FAMILIES.regular}`,
    textDecoration: 'underline',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
