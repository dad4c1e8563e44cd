import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import moment from 'moment';
import { useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { getRegistrationPollInterval } from '@/hooks/useRegistrations';
import type { Page } from '@/services/api/types';
import {
  addProofPhoto,
  advanceRegistrations,
  cancelRegistrationAsStaff,
  fetchFarmList,
  fetchStaffRegistration,
  removeProofPhoto,
  rescheduleRegistration,
  searchRegistrations,
  setProofNote,
  type AdvanceRequest,
  type RegistrationFilter,
  type StaffRegistration,
} from '@/services/staffRegistrations';

type RegistrationChange<Input> = UseMutationResult<unknown, Error, Input>;

interface ProofUpload {
  /** The photos that the server has not confirmed yet. */
  remainingUris: string[];
  isUploading: boolean;
  error: Error | null;
  upload: (uris: string[]) => void;
}

const STAFF_REGISTRATIONS_QUERY_KEY = ['staff', 'registrations'];

export function useRegistrationSearch(
  filter: RegistrationFilter
): CursorQueryResult<Page<StaffRegistration>> {
  return useCursorQuery({
    queryKey: [...STAFF_REGISTRATIONS_QUERY_KEY, 'list', filter],
    fetchPage: ({ cursor, signal }) => searchRegistrations({ ...filter, cursor }, signal),
    placeholderData: keepPreviousData,
  });
}

export function useStaffRegistration(id: string): UseQueryResult<StaffRegistration> {
  return useQuery({
    queryKey: [...STAFF_REGISTRATIONS_QUERY_KEY, 'detail', id],
    queryFn: ({ signal }) => fetchStaffRegistration(id, signal),
    refetchInterval: ({ state }) => getRegistrationPollInterval(state.data),
  });
}

/** A staff change. It refetches after a refusal too, since someone else may have acted first. */
function useRegistrationChange<Input>(
  mutationFn: (input: Input) => Promise<unknown>
): RegistrationChange<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: STAFF_REGISTRATIONS_QUERY_KEY }),
  });
}

export function useAdvanceRegistrations(): RegistrationChange<AdvanceRequest> {
  return useRegistrationChange(advanceRegistrations);
}

export function useRescheduleRegistration(id: string): RegistrationChange<string> {
  return useRegistrationChange((date) => rescheduleRegistration(id, date));
}

export function useCancelRegistrationAsStaff(id: string): RegistrationChange<string> {
  return useRegistrationChange((reason) => cancelRegistrationAsStaff(id, reason));
}

export function useSetProofNote(id: string): RegistrationChange<string> {
  return useRegistrationChange((note) => setProofNote(id, note));
}

export function useRemoveProofPhoto(id: string): RegistrationChange<string> {
  return useRegistrationChange((photoId) => removeProofPhoto(id, photoId));
}

/** Sends one photo per request, so that a retry repeats only those that did not arrive. */
export function useProofUpload(registrationId: string): ProofUpload {
  const { photoStorage } = useAdapters();
  const [remainingUris, setRemainingUris] = useState<string[]>([]);
  const mutation = useRegistrationChange(async (uris: string[]) => {
    setRemainingUris(uris);
    for (const [index, uri] of uris.entries()) {
      await addProofPhoto(registrationId, await photoStorage.createUploadPart(uri));
      setRemainingUris(uris.slice(index + 1));
    }
  });
  const { isPending: isUploading, error, mutate: upload } = mutation;
  return { remainingUris, isUploading, error, upload };
}

/** Opens the share sheet with the farm's CSV list. The result is false if it could not open. */
export function useFarmListExport(): UseMutationResult<boolean, Error, RegistrationFilter> {
  const { externalApps } = useAdapters();
  return useMutation({
    mutationFn: async (filter) =>
      externalApps.shareFile({
        fileName: `farm-list-${moment().format('YYYY-MM-DD')}.csv`,
        mimeType: 'text/csv',
        bytes: new Uint8Array(await fetchFarmList(filter)),
      }),
  });
}
