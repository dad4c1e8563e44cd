import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { hasErrorStatus } from '@/services/api/errors';
import { MAX_STORED_CHARACTER_COUNT } from '@/stores/persistence';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persistence?: 'public' | 'user'; isPublic?: boolean };
  }
}

type DehydratedQuery = DehydratedState['queries'][number];

/** Increase it when a persisted response changes shape; older caches are then discarded. */
const CACHE_FORMAT_VERSION = '1';
const MAX_QUERY_COUNT = 150;
// A restored list refetches each of its pages in turn.
const MAX_PAGE_COUNT = 5;

/** Spread into a public query with `initialData`, to which a sign-out would otherwise revert it. */
export const PUBLIC_QUERY = { meta: { isPublic: true } } as const;

/** Spread into a query's options to keep its data across restarts and sign-outs. */
export const PUBLIC_PERSISTENCE = {
  meta: { persistence: 'public', isPublic: true },
  gcTime: Infinity,
} as const;

/** Spread into a query's options to keep its data across restarts, until its user signs out. */
export const USER_PERSISTENCE = { meta: { persistence: 'user' }, gcTime: Infinity } as const;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Keeps the last good data of `query` and drops any later failure, which JSON cannot restore. */
function toSavedQuery(query: DehydratedQuery): DehydratedQuery {
  const { state } = query;
  return {
    ...query,
    state: {
      ...state,
      data: truncatePages(state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the most recently fetched queries that fit within the limits. */
export function serializeQueryCache(client: PersistedClient): string {
  const candidates = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(toSavedQuery);
  const queries: DehydratedQuery[] = [];
  let characterCount = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_STORED_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createQueryPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'dulang.queryCache',
      serialize: serializeQueryCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    // Offline, old data with its date is more useful than none.
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persistence !== undefined &&
        state.data !== undefined &&
        !hasErrorStatus(state.error, 404),
    },
  };
}
