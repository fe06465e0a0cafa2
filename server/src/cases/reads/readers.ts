import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../../database/connection';
import type { CaseRead } from '../tables';

/** Written outside the organization's lock and the change log, so that reading moves nothing that others sync. */
export async function recordRead(
  { db }: Connection,
  { orgId, userId }: Viewer,
  caseId: string,
  at: string,
): Promise<void> {
  await db
    .insertInto('caseReads')
    .values({ orgId, caseId, userId, firstReadAt: at, lastReadAt: at })
    .onConflict((conflict) => conflict.columns(['orgId', 'caseId', 'userId']).doUpdateSet({ lastReadAt: at }))
    .execute();
}

/** A viewer under duress does not see that colleagues have been reading since it began. */
export async function listReads(
  { db }: Connection,
  { orgId, userId, frozenView }: Viewer,
  caseId: string,
): Promise<{ userId: string; readAt: string }[]> {
  const reads: CaseRead[] = await db
    .selectFrom('caseReads')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('caseId', '=', caseId)
    .orderBy('firstReadAt')
    .orderBy('userId')
    .execute();
  return reads.flatMap((read) => {
    const isVisible = (at: string): boolean =>
      !frozenView || read.userId === userId || at < frozenView.frozenAt;
    const readAt = [read.lastReadAt, read.firstReadAt].find(isVisible);
    return readAt ? { userId: read.userId, readAt } : [];
  });
}
