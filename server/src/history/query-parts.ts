import type { ResultPage } from '@safety/core/history/endpoints';
import type { TimeSpan } from '@safety/core/history/periods';
import { buildSearchPatterns } from '@safety/core/search';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Condition } from '../database/visibility';

/** The conjunction of the truthy `conditions`. */
export function matchAll(conditions: (Condition | false | '' | undefined)[]): Condition {
  return sql`(${sql.join([sql`true`, ...compact(conditions)], sql` AND `)})`;
}

export function matchTimeSpan(column: string, { since, until }: TimeSpan): Condition {
  return matchAll([
    since && sql`${sql.ref(column)} >= ${since}`,
    until && sql`${sql.ref(column)} < ${until}`,
  ]);
}

/** Matches if `column` contains every word of `text`, whatever its letter case and accents. */
export function matchWords(column: string, text = ''): Condition {
  return matchAll(buildSearchPatterns(text).map((pattern) => sql`${sql.ref(column)} ~* ${pattern}`));
}

/** `rows` holds one row beyond `limit` if another page follows. The cursor is the last item's id. */
export function createPage<Item extends { id: string }>(rows: Item[], limit: number): ResultPage<Item> {
  const items = rows.slice(0, limit);
  return { items, cursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
