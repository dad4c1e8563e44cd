import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import { OFFERINGS_QUERY_KEY } from '@/hooks/useServiceOfferings';
import {
  useVersionedForm,
  type VersionedForm,
  type VersionedValues,
} from '@/hooks/useVersionedForm';
import {
  NEW_OFFERING_VALUES,
  offeringSchema,
  toOfferingValues,
  type OfferingValues,
} from '@/schemas/offering';
import type { Page } from '@/services/api/types';
import {
  createOffering,
  fetchStaffOffering,
  fetchStaffOfferings,
  updateOffering,
  type Offering,
  type OfferingFields,
} from '@/services/offerings';

const STAFF_OFFERINGS_QUERY_KEY = ['staff', 'offerings'];

export function useStaffOfferings(): CursorQueryResult<Page<Offering>> {
  return useCursorQuery({
    queryKey: STAFF_OFFERINGS_QUERY_KEY,
    fetchPage: ({ cursor, signal }) => fetchStaffOfferings(cursor, signal),
  });
}

export function useStaffOffering(id: string): UseQueryResult<Offering> {
  return useQuery({
    queryKey: ['staff', 'offering', id],
    queryFn: ({ signal }) => fetchStaffOffering(id, signal),
    // The form reads its values once, so it must not start from a cached version.
    gcTime: 0,
  });
}

/** Edits `offering`, or creates one without it. */
export function useOfferingForm(
  offering: Offering | undefined,
  onSaved: () => void
): VersionedForm<OfferingValues, OfferingFields> {
  const queryClient = useQueryClient();

  function toVersionedValues(record: Offering | undefined): VersionedValues<OfferingValues> {
    return record
      ? { values: toOfferingValues(record), version: record.version }
      : { values: NEW_OFFERING_VALUES, version: 0 };
  }

  return useVersionedForm<OfferingValues, OfferingFields>({
    resolver: zodResolver(offeringSchema),
    initial: toVersionedValues(offering),
    save: (fields, version) =>
      offering ? updateOffering(offering.id, { ...fields, version }) : createOffering(fields),
    fetchLatest: async () => toVersionedValues(offering && (await fetchStaffOffering(offering.id))),
    onSaved: () => {
      void queryClient.invalidateQueries({ queryKey: STAFF_OFFERINGS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: OFFERINGS_QUERY_KEY });
      onSaved();
    },
  });
}
