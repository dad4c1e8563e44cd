import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/services/api/types';

type Cursor = string | undefined;

/** For example `CursorQueryResult<Page<Order>>`. */
export type CursorQueryResult<ResponsePage> = UseInfiniteQueryResult<InfiniteData<ResponsePage>>;

type CursorQueryOptions<ResponsePage> = Omit<
  UseInfiniteQueryOptions<ResponsePage, Error, InfiniteData<ResponsePage>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> & {
  fetchPage: (request: { cursor: Cursor; signal: AbortSignal }) => Promise<ResponsePage>;
};

/** An infinite query over an `{items, nextCursor}` endpoint. PaginatedList displays the result. */
export function useCursorQuery<ResponsePage extends Page<unknown>>({
  fetchPage,
  ...options
}: CursorQueryOptions<ResponsePage>): CursorQueryResult<ResponsePage> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
