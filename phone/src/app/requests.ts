import { UnreachableError, type EndpointInput } from '@safety/client/api';
import type { WriteInput } from '@safety/client/outbox/outbox';
import type { Command, ParamsSchema } from '@safety/core/command-definition';
import type { Endpoint } from '@safety/core/endpoint-definition';
import type { Translate } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';
import { useSession } from './hooks';
import { messages } from './messages';

type Send = <Params extends ParamsSchema, Body extends z.ZodType>(
  command: Command<Params, Body>,
  input: WriteInput<Params, Body>,
) => Promise<boolean>;

/** Returns a handler that tells the user about a write that the phone could not store. */
export function useReportSaveFailure(): (error: unknown) => void {
  const { ports } = useSession();
  const t = useTranslate();
  return useCallback(
    (error) => {
      if (!(error instanceof Problem)) ports.reportError(error);
      showToast(error instanceof Problem ? error.message : t(messages.saveFailed), 'danger');
    },
    [ports, t],
  );
}

/** Returns a function that queues a write. It never rejects: on failure it shows a toast and resolves to false. */
export function useSend(): Send {
  const { outbox } = useSession();
  const reportSaveFailure = useReportSaveFailure();
  return useCallback<Send>(
    async (command, input) => {
      try {
        await outbox.enqueue(command, input);
        return true;
      } catch (error) {
        reportSaveFailure(error);
        return false;
      }
    },
    [outbox, reportSaveFailure],
  );
}

/** Reads from the server, and again whenever the connection returns. Nothing is stored on the phone. */
export function useEndpoint<
  Params extends z.ZodType,
  Query extends z.ZodType,
  Body extends z.ZodType,
  Response extends z.ZodType,
>(
  endpoint: Endpoint<Params, Query, Body, Response>,
  input: EndpointInput<z.input<Params>, z.input<Query>, z.input<Body>> = {},
  options: { enabled?: boolean; refetchInterval?: number } = {},
): UseQueryResult<z.output<Response>> {
  const { api } = useSession();
  return useQuery({
    queryKey: [endpoint.path, endpoint.method, input],
    queryFn: ({ signal }) => api.callEndpoint(endpoint, { ...input, signal }),
    ...options,
  });
}

/** A sentence for the user about a failed request. */
export function describeError(error: unknown, t: Translate): string {
  if (error instanceof UnreachableError) return t(messages.serverUnreachable);
  return error instanceof Problem && error.status < 500 ? error.message : t(messages.unexpectedError);
}
