import { NO_POSITION } from '@safety/core/emergencies/records';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import type { EmergencyReport } from '@safety/core/history/reports';
import { listTravellerNames } from '@safety/core/journeys/progress';
import { managesAnyTeam, type Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import { matchEmergencyAlerts } from '../emergencies/alerts';
import { readEmergencyDetails } from '../emergencies/read-details';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { readEmergencySummaries } from './list-emergencies';

/** Once the emergency is closed, only the subject's or travellers' managers get its position. */
export async function readEmergencyReport(
  connection: Connection,
  viewer: Viewer,
  id: string,
): Promise<EmergencyReport> {
  const { db } = connection;
  const query = connection.selectVisible(viewer, 'emergency').where('id', '=', id);
  const [[summary], emergency] = await Promise.all([
    readEmergencySummaries(connection, query),
    query.selectAll().executeTakeFirst(),
  ]);
  if (!summary || !emergency) throw createNotFoundProblem('emergency');

  const [subjects, journey, alerts] = await Promise.all([
    connection
      .selectVisible(viewer, 'user')
      .select('teamIds')
      .where(sql<boolean>`id = ANY(${listSubjectUserIds(emergency)})`)
      .execute(),
    db
      .selectFrom('journeys')
      .selectAll()
      .where('orgId', '=', viewer.orgId)
      .where('id', '=', emergency.subjectId)
      .executeTakeFirst(),
    db
      .selectFrom('alerts')
      .selectAll()
      .where('orgId', '=', viewer.orgId)
      .where(matchEmergencyAlerts(emergency))
      .orderBy('createdAt')
      .orderBy(sql`kind = 'all_clear'`)
      .execute(),
  ]);
  const isManager = subjects.some(({ teamIds }) => managesAnyTeam(viewer, teamIds));
  return {
    summary,
    emergency: await readEmergencyDetails(
      connection,
      isManager || !emergency.closedAt ? emergency : { ...emergency, ...NO_POSITION },
    ),
    alerts,
    travellerNames: journey ? listTravellerNames(journey) : [],
  };
}
