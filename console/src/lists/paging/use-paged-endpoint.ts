import { useSession } from '@safety/client/react/session-hooks';
import type { Endpoint } from '@safety/core/endpoint-definition';
import type { ResultPage } from '@safety/core/history/endpoints';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';
import type { Filters } from '../filters/use-filters';

interface PagePosition {
  queryIndex: number;
  cursor?: string;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<ResultPage<Item>>;

const FIRST_PAGE: PagePosition = { queryIndex: 0 };

/** Concatenates the pages of each of `queries`. When one has no more pages, the next starts by itself. */
export function usePagedEndpoint<Item>(
  endpoint: Endpoint<z.ZodType, z.ZodType, z.ZodType, z.ZodType<ResultPage<Item>>>,
  queries: Filters[],
): PagedQuery<Item> {
  const { api } = useSession();
  const result = useInfiniteQuery({
    queryKey: [endpoint.path, 'pages', queries],
    queryFn: ({ pageParam: { queryIndex, cursor }, signal }) =>
      api.callEndpoint(endpoint, { query: { ...queries[queryIndex], cursor }, signal }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam({ cursor }, _pages, { queryIndex }) {
      if (cursor) return { queryIndex, cursor };
      return queryIndex + 1 < queries.length ? { queryIndex: queryIndex + 1 } : null;
    },
    select: ({ pages }) => ({
      items: pages.flatMap(({ items }) => items),
      cursor: pages.at(-1)?.cursor ?? null,
    }),
  });

  const { data, dataUpdatedAt, hasNextPage, isFetching, isError, fetchNextPage } = result;
  const shouldContinue = data?.cursor === null && hasNextPage && !isFetching && !isError;
  // `dataUpdatedAt` reruns the effect if a fetch ends before `isFetching` has rendered.
  useEffect(() => {
    if (shouldContinue) void fetchNextPage();
  }, [shouldContinue, dataUpdatedAt, fetchNextPage]);
  return result;
}
