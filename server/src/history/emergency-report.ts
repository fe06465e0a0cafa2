import type { EmergencyReport } from '@safety/core/history/reports';
import { redactRecord } from '@safety/core/records';
import { managesAnyTeam, type Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { buildEmergencyCondition } from './emergency-condition';
import { readEmergencySummaries } from './list-emergencies';
import { matchAll } from './query-parts';

/** Once the emergency is closed, only the subject's managers get its position. */
export async function readEmergencyReport(
  connection: Connection,
  viewer: Viewer,
  id: string,
): Promise<EmergencyReport> {
  const { db } = connection;
  const condition = matchAll([buildEmergencyCondition(viewer), sql`id = ${id}`]);
  const [[summary], emergency] = await Promise.all([
    readEmergencySummaries(connection, condition),
    db.selectFrom('emergencies').selectAll().where(condition).executeTakeFirst(),
  ]);
  if (!summary || !emergency) throw createNotFoundProblem('emergency');

  const [subject, alerts] = await Promise.all([
    db
      .selectFrom('users')
      .select('teamIds')
      .where('orgId', '=', viewer.orgId)
      .where('id', '=', emergency.subjectId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('alerts')
      .selectAll()
      .where('orgId', '=', viewer.orgId)
      .where('refId', '=', emergency.refId)
      .where('emergencyId', '=', id)
      .orderBy('createdAt')
      .orderBy(sql`kind = 'all_clear'`)
      .execute(),
  ]);
  const isManager = managesAnyTeam(viewer, subject.teamIds);
  return { summary, emergency: isManager ? emergency : redactRecord(viewer, 'emergency', emergency), alerts };
}
