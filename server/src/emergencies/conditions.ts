import { sql } from 'kysely';
import type { Condition } from '../database/visibility';

/** The rows of `emergencies` that are open and have any of `userIds` as a traveller. It names the partial index. */
export function matchTravellers(userIds: string[]): Condition {
  return sql`(closed_at IS NULL AND traveller_ids <> '{}' AND traveller_ids && ${userIds})`;
}

/** The rows of `emergencies` whose `listSubjectUserIds` has any of `userIds`. */
export function matchSubjectUsers(userIds: string[]): Condition {
  return sql`(subject_id = ANY(${userIds}) OR (subject_type = 'journey' AND traveller_ids && ${userIds}))`;
}

/** The rows of `emergencies` that `userId` is not involved in. */
export function matchOthersEmergencies(userId: string): Condition {
  return sql`(emergencies.subject_id <> ${userId} AND ${userId} <> ALL(emergencies.traveller_ids))`;
}

/** The rows of `emergencies` that have `userId` among their `listCurrentRecipients`. */
export function matchRecipient(userId: string): Condition {
  return sql`emergencies.recipients @> ${JSON.stringify([{ userId, removedAt: null }])}::jsonb`;
}
