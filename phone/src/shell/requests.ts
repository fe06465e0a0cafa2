import { UnreachableError } from '@safety/client/api';
import type { WriteInput } from '@safety/client/outbox/outbox';
import { useSession } from '@safety/client/react/session-hooks';
import type { Command, ParamsSchema } from '@safety/core/command-definition';
import type { Translate } from '@safety/core/i18n';
import { formatRefusal, Problem } from '@safety/core/problem';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useTranslate } from '../ui/locale';
import { showToast } from '../ui/toast';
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
      showToast(
        error instanceof Problem ? formatRefusal(error.toDetails(), t) : t(messages.saveFailed),
        'danger',
      );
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

/** A sentence for the user about a failed request. */
export function describeError(error: unknown, t: Translate): string {
  if (error instanceof UnreachableError) return t(messages.serverUnreachable);
  return error instanceof Problem && error.status < 500
    ? formatRefusal(error.toDetails(), t)
    : t(messages.unexpectedError);
}

/** The name of the field that a refusal is about, if it is about one. */
export function getRefusedField(error: unknown): string | undefined {
  return error instanceof Problem ? error.errors?.[0]?.path : undefined;
}
