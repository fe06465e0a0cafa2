import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { difference } from 'es-toolkit';
import { prepareStatement, type Connection } from '../../database/connection';
import type { Engine } from '../../engine/engine';
import type { LoopDefinition } from '../../engine/loop';
import { observeRecords, type Observer } from '../../engine/writes/handlers';
import type { PhotoFiles, StoredPhoto } from './photo-files';

/** Far longer than any upload takes from writing its files to committing. */
const CHECK_DELAY_MS = 30 * MINUTE_MS;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const CHECKS_PER_TRANSACTION = 100;

const SCHEDULE_CHECK = prepareStatement(`
  INSERT INTO photo_checks (org_id, url, incident_id, due_at) VALUES ($1, $2, $3, $4)
  ON CONFLICT (org_id, url) DO UPDATE SET due_at = excluded.due_at`);

const TAKE_DUE_CHECKS = prepareStatement<StoredPhoto & { isOrphan: boolean }>(`
  DELETE FROM photo_checks WHERE (org_id, url) IN (
    SELECT org_id, url FROM photo_checks WHERE due_at <= $1 LIMIT ${CHECKS_PER_TRANSACTION} FOR UPDATE SKIP LOCKED
  ) RETURNING org_id AS "orgId", incident_id AS "incidentId", url, NOT EXISTS (
    SELECT FROM incidents
    WHERE incidents.org_id = photo_checks.org_id AND incidents.id = incident_id AND url = ANY(photo_urls)
  ) AS "isOrphan"`);

/**
 * Files and rows cannot change atomically. A check recorded before the files change lets any process
 * delete them later if their incident does not list them. Files without a check are never deleted,
 * so restoring an older database destroys no photo.
 */
export async function scheduleOrphanCheck(
  connection: Connection,
  photo: StoredPhoto,
  now: number,
): Promise<void> {
  const { orgId, url, incidentId } = photo;
  await connection.execute(SCHEDULE_CHECK, [orgId, url, incidentId, toTimestamp(now + CHECK_DELAY_MS)]);
}

export function createPhotoDeletionObserver(files: PhotoFiles): Observer {
  return observeRecords('incident', async (tx, changes) => {
    for (const { id, previous, current } of changes) {
      if (!previous) continue;
      for (const url of difference(previous.photoUrls, current?.photoUrls ?? [])) {
        const photo = { orgId: tx.orgId, incidentId: id, url };
        await tx.writeSql((connection) => scheduleOrphanCheck(connection, photo, tx.now));
        tx.runAfterCommit(() => files.remove(photo));
      }
    }
  });
}

export function createOrphanCleanupLoop({ database, clock }: Engine, files: PhotoFiles): LoopDefinition {
  /** The transaction's row locks make a retried upload wait until its old files are gone. */
  async function runDueChecks(connection: Connection): Promise<number> {
    await connection.executeScript('BEGIN');
    const checks = await connection.execute(TAKE_DUE_CHECKS, [toTimestamp(clock.getTime())]);
    for (const photo of checks) if (photo.isOrphan) await files.remove(photo);
    await connection.executeScript('COMMIT');
    return checks.length;
  }

  return {
    name: 'orphan photo cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    async runPass() {
      let checkCount;
      do checkCount = await database.runInSystemScope(runDueChecks);
      while (checkCount >= CHECKS_PER_TRANSACTION);
    },
  };
}
