import type { z } from 'zod';
import { DAY_MS } from './time';
import type { Topic } from './topics';
import type { FrozenViewer, Viewer } from './viewer';

/** How long a finished record stays in sync and in client caches. */
export const CACHE_WINDOW_MS = 30 * DAY_MS;

export interface RecordRules<Value> {
  /** The record's audience. It depends on the record alone, so re-addressing is an ordinary update. */
  getTopics(record: Value): Topic[];
  /**
   * The record as `viewer`, who is in the audience, receives it. A viewer who gains a team is sent again
   * only the records that have that team's topic.
   */
  redact?(record: Value, viewer: Viewer): Value;
  /** Whether someone under duress, although in the audience, must not receive it. */
  isWithheld?(record: Value, frozenViewer: FrozenViewer): boolean;
  /** Whether a change overtakes a client's backlog. Keep it to what someone needs in order to answer a call for help. */
  isCritical?(record: Value): boolean;
  /** The timestamp from which `CACHE_WINDOW_MS` counts. Null, or no method, keeps the record cached. */
  getCacheWindowStart?(record: Value): string | null;
}

export interface RecordDefinition<Table extends string, Schema extends z.ZodObject> extends RecordRules<
  z.output<Schema>
> {
  /** The server's table, in camel case. It has one column for each field of `schema`. */
  table: Table;
  schema: Schema;
  /** The fields of `schema` that `redact` fills in, and that have no column. */
  computedFields?: string[];
  /** Fields that `redact` blanks for everyone. A change to these alone is stored, but not synced. */
  serverFields?: string[];
}

export function defineRecord<Table extends string, Schema extends z.ZodObject>(
  definition: RecordDefinition<Table, Schema>,
): RecordDefinition<Table, Schema> {
  return definition;
}
