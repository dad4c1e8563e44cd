import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import type { Page, Schemas } from '@/services/api/types';
import {
  closeReport,
  createReport,
  fetchReport,
  fetchReports,
  type Report,
  type ReportDecision,
  type ReportState,
} from '@/services/reports';

const REPORTS_QUERY_KEY = ['staff', 'reports'];

export function useCreateReport(): UseMutationResult<
  Schemas['ReportReceipt'],
  Error,
  Schemas['ReportCreation']
> {
  return useMutation({ mutationFn: createReport });
}

export function useReports(state: ReportState): CursorQueryResult<Page<Report>> {
  return useCursorQuery({
    queryKey: [...REPORTS_QUERY_KEY, 'list', state],
    fetchPage: ({ cursor, signal }) => fetchReports({ state, cursor }, signal),
    subscribed: useIsFocused(),
  });
}

export function useReport(id: string): UseQueryResult<Report> {
  return useQuery({
    queryKey: [...REPORTS_QUERY_KEY, 'detail', id],
    queryFn: ({ signal }) => fetchReport(id, signal),
    // Subscribing again on focus refetches the listing after staff have edited it.
    subscribed: useIsFocused(),
  });
}

export function useCloseReport(id: string): UseMutationResult<Report, Error, ReportDecision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision) => closeReport(id, decision),
    // Also after a 409, which means that a colleague has closed the report.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: REPORTS_QUERY_KEY }),
  });
}
