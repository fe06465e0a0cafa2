import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { RECORDS } from '@safety/core/records';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { findCredentials } from '../accounts/credentials';
import { hashEmail } from '../accounts/sign-in-throttle';
import { buildUser } from '../accounts/users';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { ERASED_NAME, type ErasureStep } from '../engine/personal-data';
import type { Transaction } from '../engine/writes/transaction';
import { removeUser } from './remove-user';

/** Small, so that erasing years of records never holds up an SOS. */
const RECORDS_PER_JOB = 25;

async function runStep(
  { database, writer }: Engine,
  orgId: string,
  userId: string,
  step: ErasureStep,
): Promise<void> {
  const { rows } = await database.runInOrgScope(orgId, ({ db }) =>
    sql<{ id: string }>`SELECT id FROM ${sql.table(RECORDS[step.type].table)}
      WHERE org_id = ${orgId} AND (${step.buildCondition(userId)})`.execute(db),
  );
  const recordIds = rows.map(({ id }) => id);
  for (const ids of chunk(recordIds, RECORDS_PER_JOB)) {
    await writer.runTask(orgId, 'bulk', {
      async run(tx) {
        const records = await tx.getMany(step.type, ids);
        if (records.length > 0) await step.erase(tx, records, userId);
      },
    });
  }
}

/** Deletes the password and network addresses of `email`, unless another account has claimed it since. */
async function deleteEmailRows({ database }: Engine, email: string): Promise<void> {
  if ((await findCredentials(database, email))?.orgId) return;
  await database.runInSystemScope(async ({ db }) => {
    await db.deleteFrom('signInAttempts').where('emailHash', '=', hashEmail(email)).execute();
    await db.deleteFrom('credentials').where('email', '=', email).where('orgId', 'is', null).execute();
  });
}

async function anonymizeUser({ features }: Engine, tx: Transaction, userId: string): Promise<void> {
  const { id, orgId, role } = await tx.require('user', userId);
  tx.update(
    'user',
    buildUser({ id, orgId, role, email: null, displayName: ERASED_NAME, active: false, departure: 'erased' }),
  );
  await tx.writeSql(async (connection) => {
    for (const { personalData } of features) await personalData?.eraseRows?.(connection, orgId, id);
  });
}

/**
 * Removal comes first, so that no new record names the user. The mark `erased` comes last,
 * so that an interrupted erasure leaves a removed user, whom the admin can erase again.
 */
export function createEraseUserEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(administrationEndpoints.eraseUser, async ({ viewer, params: { id } }) => {
    const { orgId } = viewer;
    const audit = { userId: viewer.userId, recordType: 'user', recordId: id } as const;
    const { email } = await engine.readRecord(viewer, 'user', id);
    await engine.writer.runTask(orgId, 'routine', {
      audit: { ...audit, command: 'users.requestErasure' },
      run: (tx) => removeUser(engine, tx, viewer, id),
    });
    for (const step of engine.features.flatMap(({ personalData }) => personalData?.erasureSteps ?? []))
      await runStep(engine, orgId, id, step);
    if (email) await deleteEmailRows(engine, email);
    await engine.writer.runTask(orgId, 'routine', {
      audit: { ...audit, command: 'users.erase' },
      run: (tx) => anonymizeUser(engine, tx, id),
    });
  });
}
