import type { Engine } from '../engine/engine';
import { OPERATOR_USER_ID } from './organizations';

/** After a restore, any stored session may have been revoked since the backup. Returns how many there are. */
export async function restrictAllSessions({ database, writer }: Engine): Promise<number> {
  const orgs = await database.runInSystemScope(({ db }) => db.selectFrom('orgs').select('id').execute());
  let sessionCount = 0;
  for (const { id: orgId } of orgs) {
    sessionCount += await writer.runTask(orgId, 'safety', {
      audit: { userId: OPERATOR_USER_ID, command: 'sessions.restrict', recordType: 'org', recordId: orgId },
      async run(tx) {
        const sessions = await tx.writeSql(({ db }) =>
          db
            .updateTable('sessions')
            .set({ isRestricted: true })
            // A restricted session cannot sync, so a lost phone would keep other people's data.
            .where((where) => where.and({ orgId, isLost: false }))
            .returning('userId')
            .execute(),
        );
        tx.markAccessChanged(sessions.map(({ userId }) => userId));
        return sessions.length;
      },
    });
  }
  return sessionCount;
}
