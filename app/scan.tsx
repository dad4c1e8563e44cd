import { useState, type ReactElement } from 'react';

import { BarcodeEntrySheet } from '@/components/scan/BarcodeEntrySheet';
import { CameraUnavailableView } from '@/components/scan/CameraUnavailableView';
import { ScanActions } from '@/components/scan/ScanActions';
import { ScanFailureSheet } from '@/components/scan/ScanFailureSheet';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { Screen } from '@/components/ui';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useScanner } from '@/hooks/useScanner';

const TITLE = 'Scan a barcode';

export default function ScanRoute(): ReactElement {
  const permission = useDevicePermission('camera');
  const scanner = useScanner();
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const cameraState = hasCameraFailed ? 'failed' : permission.state;
  if (cameraState === undefined) return <Screen />;

  function openEntry(): void {
    scanner.dismissFailure();
    setIsEntryOpen(true);
  }

  const actions = <ScanActions isPending={scanner.isPending} onEnterBarcode={openEntry} />;

  return (
    <>
      {cameraState === 'granted' ? (
        <Screen edgeToEdge scrollable={false}>
          <Viewfinder
            title={TITLE}
            onScan={(text) => !isEntryOpen && scanner.handleCameraScan(text)}
            onMountError={() => setHasCameraFailed(true)}
          >
            {actions}
          </Viewfinder>
        </Screen>
      ) : (
        <Screen title={TITLE} footer={actions}>
          <CameraUnavailableView
            cause={cameraState}
            onRequestPermission={() => void permission.request()}
            onRestartCamera={() => setHasCameraFailed(false)}
          />
        </Screen>
      )}
      {isEntryOpen && (
        <BarcodeEntrySheet
          onSubmit={(barcode) => {
            setIsEntryOpen(false);
            scanner.submitBarcode(barcode);
          }}
          onClose={() => setIsEntryOpen(false)}
        />
      )}
      {scanner.failure && (
        <ScanFailureSheet
          failure={scanner.failure}
          onRetry={scanner.submitBarcode}
          onEnterBarcode={openEntry}
          onClose={scanner.dismissFailure}
        />
      )}
    </>
  );
}
