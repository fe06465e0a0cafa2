import type { Command, ParamsSchema } from '@safety/core/command-definition';
import { parseInput, Problem } from '@safety/core/problem';
import type { AnyRecord } from '@safety/core/records';
import { MINUTE_MS } from '@safety/core/time';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import type { OutboxDependencies, WriteInput } from './outbox';
import { isFinalRefusal, sendWrite } from './send-writes';

/** After this, repeating a write whose answer was lost is a new action. */
const RETRY_WINDOW_MS = 10 * MINUTE_MS;

interface UnansweredWrite {
  fingerprint: string;
  idempotencyKey: string;
  expiryTime: number;
}

/** Sends commands without queueing them. Repeating one whose outcome is unknown counts as doing it once. */
export class DirectWriter {
  /** Only the last write to each record, since repeating an earlier one would be a change. */
  readonly #unansweredByRecordId = new Map<string, UnansweredWrite>();

  constructor(private readonly dependencies: Pick<OutboxDependencies, 'api' | 'clock' | 'actor'>) {}

  async send<Params extends ParamsSchema, Body extends z.ZodType>(
    command: Command<Params, Body>,
    { params, body, fileUri }: WriteInput<Params, Body>,
  ): Promise<AnyRecord | null> {
    const { api, clock, actor } = this.dependencies;
    const recordId = command.getRecordId(parseInput(command.params, params), actor);
    const fingerprint = JSON.stringify([command.name, params, body, fileUri]);
    const previous = this.#unansweredByRecordId.get(recordId);
    const isRetry = previous?.fingerprint === fingerprint && previous.expiryTime > clock.getTime();
    const idempotencyKey = isRetry ? previous.idempotencyKey : createUuid();
    this.#unansweredByRecordId.set(recordId, {
      fingerprint,
      idempotencyKey,
      expiryTime: clock.getTime() + RETRY_WINDOW_MS,
    });
    try {
      const { record } = await sendWrite(
        api,
        command,
        { params, body, idempotencyKey, queuedForMs: 0 },
        { fileUri },
      );
      this.#unansweredByRecordId.delete(recordId);
      return record;
    } catch (error) {
      if (error instanceof Problem && isFinalRefusal(error)) this.#unansweredByRecordId.delete(recordId);
      throw error;
    }
  }
}
