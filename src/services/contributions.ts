import { api, unwrapResponse } from '@/services/api/client';
import { hasErrorStatus } from '@/services/api/errors';
import { createMultipartOptions } from '@/services/api/multipart';
import type { Page, Schemas } from '@/services/api/types';

export type Contribution = Schemas['ContributionResponse'];
export type PhotoLabel = Schemas['PhotoLabel'];

export interface PhotoPart {
  content: Blob;
  label: PhotoLabel;
}

export function fetchContributions(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Contribution>> {
  return unwrapResponse(api.GET('/contributions', { params: { query: { cursor } }, signal }));
}

/** Creates a hidden draft, or returns the contribution that already has this `id`. */
export function createContribution(body: Schemas['ContributionCreation']): Promise<Contribution> {
  return unwrapResponse(api.POST('/contributions', { body }));
}

export function uploadContributionPhotos(
  id: string,
  parts: PhotoPart[],
  signal: AbortSignal
): Promise<Contribution> {
  const photos = parts.map(({ content }) => content);
  const labels = parts.map(({ label }) => label);
  return unwrapResponse(
    api.POST('/contributions/{contribution_id}/photos', {
      params: { path: { contribution_id: id } },
      ...createMultipartOptions({ photos, labels }),
      signal,
    })
  );
}

/** Succeeds if the server has no such contribution, so it is safe to repeat. */
export async function deleteContribution(id: string): Promise<void> {
  const params = { path: { contribution_id: id } };
  try {
    await unwrapResponse(api.DELETE('/contributions/{contribution_id}', { params }));
  } catch (error) {
    if (!hasErrorStatus(error, 404)) throw error;
  }
}
