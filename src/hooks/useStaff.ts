import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import type { Page } from '@/services/api/types';
import {
  fetchHistory,
  fetchStaffOverview,
  type HistoryEntry,
  type RecordReference,
  type StaffOverview,
} from '@/services/staff';

export function useStaffOverview(): UseQueryResult<StaffOverview> {
  return useQuery({
    queryKey: ['staff', 'overview'],
    queryFn: ({ signal }) => fetchStaffOverview(signal),
    // Subscribing again on focus refetches the counts after work in another screen.
    subscribed: useIsFocused(),
  });
}

export function useRecordHistory(record: RecordReference): CursorQueryResult<Page<HistoryEntry>> {
  return useCursorQuery({
    queryKey: ['staff', 'history', record],
    fetchPage: ({ cursor, signal }) => fetchHistory({ ...record, cursor }, signal),
  });
}
