import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import { matchPersonalRows, type Condition } from '../database/visibility';

/** `getSourceTopics` in SQL: the person, their managers and whoever was alerted. */
export function matchSourceRows(viewer: Viewer): Condition {
  const isInAudience: Condition = sql`(${matchPersonalRows(viewer)} OR progress -> 'alertedUserIds' ? ${viewer.userId})`;
  return viewer.frozenView
    ? sql`(${isInAudience} AND (user_id = ${viewer.userId} OR progress IS NULL))`
    : isInAudience;
}
