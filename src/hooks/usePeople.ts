import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCursorQuery, type CursorQueryResult } from '@/hooks/useCursorQuery';
import type { Page } from '@/services/api/types';
import {
  assignRole,
  fetchPerson,
  searchPeople,
  type Person,
  type RoleAssignment,
} from '@/services/people';
import { useCurrentUser, useSessionStore } from '@/stores/sessionStore';

const PEOPLE_QUERY_KEY = ['staff', 'people'];

export function usePeople(q: string): CursorQueryResult<Page<Person>> {
  return useCursorQuery({
    queryKey: [...PEOPLE_QUERY_KEY, 'list', q],
    fetchPage: ({ cursor, signal }) => searchPeople({ q, cursor }, signal),
    placeholderData: keepPreviousData,
  });
}

export function usePerson(id: string): UseQueryResult<Person> {
  return useQuery({
    queryKey: [...PEOPLE_QUERY_KEY, 'detail', id],
    queryFn: ({ signal }) => fetchPerson(id, signal),
  });
}

export function useAssignRole(id: string): UseMutationResult<Person, Error, RoleAssignment> {
  const queryClient = useQueryClient();
  const isOwnAccount = useCurrentUser()?.id === id;
  const updateUser = useSessionStore((state) => state.updateUser);

  return useMutation({
    mutationFn: (assignment) => assignRole(id, assignment),
    onSuccess: (person) => {
      queryClient.setQueryData([...PEOPLE_QUERY_KEY, 'detail', id], person);
      // After giving up their own role, the user's staff queries would all be refused.
      if (isOwnAccount) updateUser(person);
      else void queryClient.invalidateQueries({ queryKey: ['staff'] });
    },
  });
}
