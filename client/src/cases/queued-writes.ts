import type { Command, ParamsSchema } from '@safety/core/command-definition';
import type { z } from 'zod';
import type { OutboxEntry } from '../outbox/outbox-entry';

export interface QueuedWrite<Params, Body> {
  entry: OutboxEntry;
  params: Params;
  body: Body;
}

/** A case is not in the view, so its screens read their own unconfirmed writes from the outbox. Oldest first. */
export function selectWrites<Params extends ParamsSchema, Body extends z.ZodType>(
  entries: readonly OutboxEntry[],
  command: Command<Params, Body>,
): QueuedWrite<z.output<Params>, z.output<Body>>[] {
  return entries
    .filter((entry) => entry.command === command.name)
    .map((entry) => ({
      entry,
      params: command.params.parse(entry.params),
      body: command.body.parse(entry.body),
    }));
}
