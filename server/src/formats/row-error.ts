import type { z } from 'zod';
import type { ImportEntry } from './import-entry';
import { truncateText } from './truncate-text';

const MAX_QUOTED_LENGTH = 60;

/** Rejects one row. Its `message` is shown to the user. */
export class RowError extends Error {}

/** A value from the file as it appears in a message: short, and with control characters escaped. */
export function quoteValue(text: string): string {
  return JSON.stringify(truncateText(text, MAX_QUOTED_LENGTH));
}

export function parseValue<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  reason: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new RowError(reason);
  return result.data;
}

export function catchRowError<Result>(read: () => Result): Result | { reason: string } {
  try {
    return read();
  } catch (error) {
    if (error instanceof RowError) return { reason: error.message };
    throw error;
  }
}

/** Turns a `RowError` from `readItem` into a rejection. `readItem` may add to the row's notes. */
export function createEntry<Item>(row: number, readItem: (notes: string[]) => Item): ImportEntry<Item> {
  const notes: string[] = [];
  const result = catchRowError(() => ({ row, item: readItem(notes), notes }));
  return 'reason' in result ? { row, reason: result.reason } : result;
}
