import type { ExternalApps } from '@/adapters/externalApps/externalApps';
import { showConfirmationToast } from '@/components/ui';

import { setCameraPermission } from './browserCamera';

async function describeAction(description: string): Promise<boolean> {
  showConfirmationToast(`On a phone: ${description}`);
  return true;
}

/** Toasts that describe what a phone would open. A shared file is downloaded. */
export const browserExternalApps: ExternalApps = {
  openDirections: ({ name }) => describeAction(`directions to ${name}`),
  openDialer: (phoneNumber) => describeAction(`call ${phoneNumber}`),
  openSettings() {
    setCameraPermission('granted');
    return describeAction('open Settings');
  },
  shareText: (message) => describeAction(`share "${message}"`),
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    return true;
  },
};
