import type { EndpointInput } from '@safety/client/api';
import type { Endpoint } from '@safety/core/endpoint-definition';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useSession } from './session-context';

/** Reads an endpoint. Every mutation refetches it. */
export function useEndpoint<
  Params extends z.ZodType,
  Query extends z.ZodType,
  Body extends z.ZodType,
  Response extends z.ZodType,
>(
  endpoint: Endpoint<Params, Query, Body, Response>,
  input: EndpointInput<z.input<Params>, z.input<Query>, z.input<Body>> = {},
  options: Pick<UseQueryOptions<z.output<Response>>, 'enabled' | 'refetchInterval' | 'placeholderData'> = {},
): UseQueryResult<z.output<Response>> {
  const { api } = useSession();
  return useQuery({
    ...options,
    queryKey: [endpoint.path, input],
    queryFn: ({ signal }) => api.callEndpoint(endpoint, { ...input, signal }),
  });
}
