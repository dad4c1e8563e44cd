import { api, unwrapResponse } from '@/services/api/client';
import type { Page, Schemas } from '@/services/api/types';
import type { ProductEdit } from '@/services/staffProducts';

export type ReviewQueueItem = Schemas['ReviewQueueItem'];
export type ContributionReview = Schemas['ContributionReview'];
export type MachineHints = Schemas['MachineHints'];
export type ReviewDecision = Schemas['ReviewDecisionResponse'];

export function fetchReviewQueue(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<ReviewQueueItem>> {
  return unwrapResponse(api.GET('/staff/contributions', { params: { query: { cursor } }, signal }));
}

/** Reads a contribution and takes or renews the reviewer's claim on it. */
export function claimContribution(id: string, signal: AbortSignal): Promise<ContributionReview> {
  const params = { path: { contribution_id: id } };
  return unwrapResponse(
    api.POST('/staff/contributions/{contribution_id}/claim', { params, signal })
  );
}

export function approveContribution(id: string, product: ProductEdit): Promise<ReviewDecision> {
  const params = { path: { contribution_id: id } };
  return unwrapResponse(
    api.POST('/staff/contributions/{contribution_id}/approve', { params, body: { product } })
  );
}

export function rejectContribution(id: string, note: string): Promise<ReviewDecision> {
  const params = { path: { contribution_id: id } };
  return unwrapResponse(
    api.POST('/staff/contributions/{contribution_id}/reject', { params, body: { note } })
  );
}
