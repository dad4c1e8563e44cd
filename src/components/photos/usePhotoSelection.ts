import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { useDevicePermission } from '@/hooks/useDevicePermission';

type PhotoOrigin = 'camera' | 'gallery' | 'recovered';

interface PhotoSelection {
  select: (origin: PhotoOrigin) => void;
  /** Photos from a selection that was interrupted when Android destroyed the app's activity. */
  recoveredUris: string[];
  isCameraBlocked: boolean;
  needsCameraPermission: boolean;
  isPending: boolean;
  hasFailed: boolean;
}

/** Calls `onSelect` with 1 to `limit` compressed photos; a cancelled selection calls nothing. */
export function usePhotoSelection(
  limit: number,
  onSelect: (uris: string[]) => void
): PhotoSelection {
  const { photoPicker } = useAdapters();
  const permission = useDevicePermission('camera');
  const [recoveredUris, setRecoveredUris] = useState<string[]>([]);
  const isSelectingRef = useRef(false);

  useEffect(() => {
    // An unreadable recovered photo is simply not offered.
    photoPicker.recoverPhotos().then(setRecoveredUris, () => undefined);
  }, [photoPicker]);

  async function readPhotos(origin: PhotoOrigin): Promise<string[]> {
    if (origin === 'recovered') return recoveredUris.slice(0, limit);
    if (origin === 'gallery') return photoPicker.pickPhotos(limit);
    const isGranted = permission.state === 'granted' || (await permission.request()) === 'granted';
    return isGranted ? photoPicker.takePhoto() : [];
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: readPhotos,
    onSuccess(uris) {
      if (uris.length > 0) onSelect(uris);
    },
    onSettled() {
      isSelectingRef.current = false;
    },
  });

  function select(origin: PhotoOrigin): void {
    // A second tap can arrive before `isPending` has disabled the controls.
    if (isSelectingRef.current) return;
    isSelectingRef.current = true;
    mutate(origin);
  }

  return {
    select,
    recoveredUris,
    isCameraBlocked: permission.state === 'blocked',
    needsCameraPermission: permission.state === 'undetermined' || permission.state === 'denied',
    isPending,
    hasFailed: isError,
  };
}
