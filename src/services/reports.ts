import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';

export type Report = Schemas['ReportResponse'];
export type ReportState = Schemas['ReportState'];
export type ReportDecision = 'resolve' | 'dismiss';

export function createReport(body: Schemas['ReportCreation']): Promise<Schemas['ReportReceipt']> {
  return unwrapResponse(api.POST('/reports', { body }));
}

export function fetchReports(
  query: { state: ReportState; cursor?: string },
  signal: AbortSignal
): Promise<Page<Report>> {
  return unwrapResponse(api.GET('/staff/reports', { params: { query }, signal }));
}

export function fetchReport(id: string, signal: AbortSignal): Promise<Report> {
  const params = { path: { report_id: id } };
  return unwrapResponse(api.GET('/staff/reports/{report_id}', { params, signal }));
}

export function closeReport(id: string, decision: ReportDecision): Promise<Report> {
  const params = { path: { report_id: id } };
  return unwrapResponse(api.POST(`/staff/reports/{report_id}/${decision}`, { params }));
}
