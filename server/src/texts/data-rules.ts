import { INBOX_ROLES, type TextThread } from '@safety/core/texts/records';
import { sql, type RawBuilder } from 'kysely';
import { matchSubjectUsers } from '../emergencies/conditions';
import type { DataRules } from '../engine/feature';
import { defineErasureStep, ERASED_NAME } from '../engine/personal-data';
import type { Transaction } from '../engine/writes/transaction';
import { listThreadAlerts } from './threads';

/** Their alerts go too, because those repeat the words. */
export async function deleteThreads(tx: Transaction, threads: TextThread[]): Promise<void> {
  for (const thread of threads) {
    for (const alert of await listThreadAlerts(tx, thread.id)) tx.remove('alert', alert);
    tx.remove('textThread', thread);
  }
}

/** What a person texted before they were added, or after they were removed, has only their number. */
const matchCorrespondent = (userId: string): RawBuilder<unknown> =>
  sql`user_id = ${userId} OR (user_id IS NULL AND number IN (SELECT phone FROM users WHERE id = ${userId}))`;

export const textDataRules: DataRules = {
  visibility: {
    // Wider than the record's audience: a listing also has the viewer's own texts, and those of their teams.
    text: ({ orgId, userId, role, managedTeamIds, frozenView }) => sql`texts.user_id = ${userId} OR (
      ${frozenView ? sql`texts.at < ${frozenView.frozenAt}` : sql`true`} AND (
        ${userId} = ANY(texts.reader_ids)
        OR (texts.user_id IS NULL AND ${INBOX_ROLES.includes(role)})
        OR texts.user_id IN (SELECT user_id FROM team_members WHERE org_id = ${orgId} AND team_id = ANY (${managedTeamIds}))))`,
  },
  personalData: {
    erasureSteps: [
      defineErasureStep({ type: 'textThread', buildCondition: matchCorrespondent, erase: deleteThreads }),
      defineErasureStep({
        type: 'text',
        buildCondition: (userId) =>
          sql`${matchCorrespondent(userId)} OR emergency_id IN (SELECT id FROM emergencies WHERE ${matchSubjectUsers([userId])})`,
        erase(tx, texts) {
          for (const text of texts) tx.remove('text', text);
        },
      }),
      defineErasureStep({
        type: 'text',
        buildCondition: (userId) => sql`author ->> 'userId' = ${userId}`,
        erase(tx, texts, userId) {
          for (const text of texts) tx.update('text', { ...text, author: { userId, name: ERASED_NAME } });
        },
      }),
      defineErasureStep({
        type: 'textThread',
        buildCondition: (userId) => sql`read_by ->> 'userId' = ${userId}`,
        erase(tx, threads, userId) {
          for (const thread of threads)
            tx.update('textThread', { ...thread, readBy: { userId, name: ERASED_NAME } });
        },
      }),
    ],
    downloads: {
      // Without `kind` and `emergencyId`, which would give duress away.
      texts: (connection, viewer) =>
        connection
          .selectVisible(viewer, 'text')
          .select(['at', 'number', 'text', 'author'])
          .where('userId', '=', viewer.userId)
          .where('isCoerced', '=', false)
          .orderBy('at')
          .execute(),
    },
  },
  userRemoval: null,
  teamDeletion: null,
};
