import { useUploadQueueRunner } from '@/hooks/useContributions';

/** Sends queued contributions, whichever screen is open. */
export function UploadQueueRunner(): null {
  useUploadQueueRunner();
  return null;
}
