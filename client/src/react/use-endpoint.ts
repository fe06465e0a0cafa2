import type { Endpoint } from '@safety/core/endpoint-definition';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import type { EndpointInput } from '../api';
import { useSession } from './session-hooks';

/** Reads from the server. Nothing is stored on the device. */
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
    queryKey: [endpoint.path, endpoint.method, input],
    queryFn: ({ signal }) => api.callEndpoint(endpoint, { ...input, signal }),
  });
}
