import type { PhoneTestResult } from '@safety/core/phone-checks/endpoints';
import type { Viewer } from '@safety/core/viewer';
import type { Updateable } from 'kysely';
import type { Connection } from '../database/connection';
import type { Tables } from '../database/tables';

/** Creates or changes the row of the viewer's session. */
export function savePhoneCheck(
  { db }: Connection,
  { orgId, sessionId }: Viewer,
  changes: Updateable<Tables['phoneChecks']>,
): Promise<PhoneTestResult> {
  return db
    .insertInto('phoneChecks')
    .values({ ...changes, orgId, sessionId })
    .onConflict((conflict) => conflict.columns(['orgId', 'sessionId']).doUpdateSet(changes))
    .returning(['testPassedAt', 'hasFailedTest'])
    .executeTakeFirstOrThrow();
}
