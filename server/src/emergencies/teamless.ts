import type { TeamlessEmergency } from '@safety/core/emergencies/endpoints';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Viewer } from '@safety/core/viewer';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import { matchOthersEmergencies } from './fellow-travellers';

/** No team's topic carries these to an overseer: those of people in no team, and of unassigned trackers. */
export async function readTeamlessEmergencies(
  { db }: Connection,
  { orgId, userId, oversees, frozenView }: Viewer,
): Promise<TeamlessEmergency[]> {
  if (oversees !== 'all') return [];
  if (frozenView) return (frozenView.records.teamlessEmergencies ?? []) as TeamlessEmergency[];
  const emergencies = await db
    .selectFrom('emergencies')
    .select(['id', 'kind', 'drill', 'subjectName', 'openedAt', 'state', 'acknowledgement', 'lastHolder'])
    .where('orgId', '=', orgId)
    .where('deadlineAt', 'is not', null)
    .where(matchOthersEmergencies(userId))
    .where(sql<boolean>`NOT recipients @> ${JSON.stringify([{ userId, removedAt: null }])}`)
    .where(
      sql<boolean>`NOT EXISTS (SELECT FROM team_members WHERE org_id = ${orgId} AND user_id = ANY(
        CASE subject_type WHEN 'journey' THEN traveller_ids ELSE ARRAY[subject_id] END))`,
    )
    .execute();
  return listOpenEmergencies(emergencies).map((emergency) => ({
    ...pick(emergency, ['id', 'kind', 'drill', 'subjectName', 'openedAt']),
    holderName: emergency.acknowledgement?.name ?? null,
    hasLostAcknowledgement: !emergency.acknowledgement && emergency.lastHolder !== null,
  }));
}
