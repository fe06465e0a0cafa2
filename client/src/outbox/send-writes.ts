import type { Command } from '@safety/core/command-definition';
import { getCommand } from '@safety/core/commands';
import { Problem } from '@safety/core/problem';
import { HEADERS } from '@safety/core/headers';
import { writesEndpoint, type WriteRequest, type WriteResult } from '@safety/core/protocol/writes';
import type { AnyRecord } from '@safety/core/records';
import { formatPath, type Api, type ApiRequest } from '../api';

type SendOptions = Pick<ApiRequest, 'signal' | 'timeoutMs' | 'fileUri' | 'onUploadProgress'>;

/** Whether sending the same write again cannot succeed. A 401 is not final: signing in again fixes it. */
export function isFinalRefusal({ status }: { status: number }): boolean {
  return status < 500 && status !== 401 && status !== 429;
}

export async function sendWrite(
  api: Api,
  command: Command,
  write: Omit<WriteRequest, 'command'>,
  options: SendOptions = {},
): Promise<{ seq: number; record: AnyRecord | null }> {
  const response = await api.sendRequest({
    ...options,
    method: command.method,
    path: formatPath(command.path, write.params),
    headers: {
      [HEADERS.idempotencyKey]: write.idempotencyKey,
      [HEADERS.queuedForMs]: String(write.queuedForMs),
    },
    body: write.body,
  });
  return {
    seq: Number(response.getHeader(HEADERS.receiptSeq)),
    // Any other answer must not be taken for the target record, or be stored.
    record: command.response ? null : ((response.body as AnyRecord | undefined) ?? null),
  };
}

/**
 * Sends writes in one request and returns the results of a prefix of them. Rejects if all need a retry.
 * The server evaluates no deadline between them, so a timer started and ended offline alarms nobody.
 */
export async function sendWrites(
  api: Api,
  writes: WriteRequest[],
  options: SendOptions,
): Promise<WriteResult[]> {
  const [firstWrite, ...laterWrites] = writes;
  if (!firstWrite) return [];
  try {
    if (laterWrites.length === 0)
      return [await sendWrite(api, getCommand(firstWrite.command), firstWrite, options)];
    return (await api.callEndpoint(writesEndpoint, { ...options, body: { writes } })).results;
  } catch (error) {
    if (!(error instanceof Problem) || !isFinalRefusal(error)) throw error;
    // A refusal of a whole group does not say which write caused it, so the first is sent alone.
    return laterWrites.length > 0 ? sendWrites(api, [firstWrite], options) : [{ problem: error.toDetails() }];
  }
}
