import type { ReactElement } from 'react';

import { useAdapters } from '@/adapters/adapters';
import type { PermissionState } from '@/adapters/permission/permission';
import { StateView } from '@/components/ui';

interface CameraUnavailableViewProps {
  cause: Exclude<PermissionState, 'granted'> | 'failed';
  onRequestPermission: () => void;
  onRestartCamera: () => void;
}

/** Says why the camera is needed, or why it is off, and how to turn it on. */
export function CameraUnavailableView({
  cause,
  onRequestPermission,
  onRestartCamera,
}: CameraUnavailableViewProps): ReactElement {
  const { externalApps } = useAdapters();

  if (cause === 'undetermined') {
    return (
      <StateView
        illustration="barcode"
        tint="blue"
        title="Scan with your camera"
        message="Dulang uses the camera to read barcodes. No picture is saved or sent."
        action={{ label: 'Continue', onPress: onRequestPermission }}
      />
    );
  }
  if (cause === 'failed') {
    return (
      <StateView
        kind="error"
        title="The camera didn't start"
        message="Another app may be using it. You can still type the barcode."
        action={{ label: 'Try again', onPress: onRestartCamera }}
      />
    );
  }
  return (
    <StateView
      illustration="camera"
      tint="peach"
      title="Camera access is off"
      message="Turn it on in Settings to scan, or type the barcode."
      action={{ label: 'Open Settings', onPress: () => void externalApps.openSettings() }}
      secondaryAction={
        cause === 'denied' ? { label: 'Ask me again', onPress: onRequestPermission } : undefined
      }
    />
  );
}
