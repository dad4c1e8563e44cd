import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type StaffOverview = Schemas['StaffOverview'];
export type HistoryEntry = Schemas['HistoryEntryResponse'];

export interface RecordReference {
  recordType: Schemas['RecordType'];
  /** A restaurant's or a user's id, or a product's barcode. */
  recordId: string;
}

export function fetchStaffOverview(signal: AbortSignal): Promise<StaffOverview> {
  return unwrapResponse(api.GET('/staff/overview', { signal }));
}

export function fetchHistory(
  query: RecordReference & { cursor?: string },
  signal: AbortSignal
): Promise<Page<HistoryEntry>> {
  return unwrapResponse(api.GET('/staff/history', { params: { query }, signal }));
}
