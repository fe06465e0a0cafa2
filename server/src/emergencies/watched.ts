import type { EmergencyKind } from '@safety/core/emergencies/causes';
import type { WatchedEmergency } from '@safety/core/emergencies/endpoints';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Viewer } from '@safety/core/viewer';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import { matchOthersEmergencies, matchRecipient } from './conditions';

/** These have no SOS, timer, answer or journey that would sync their progress to a team's managers. */
const SOURCELESS_KINDS: EmergencyKind[] = ['duress', 'wrong_pins', 'staff'];

/**
 * Those of `SOURCELESS_KINDS` in the viewer's teams. Someone who oversees all teams also gets every
 * emergency outside any team, which includes those of unassigned trackers.
 */
export async function readWatchedEmergencies(
  { db }: Connection,
  { orgId, userId, managedTeamIds, oversees, frozenView }: Viewer,
): Promise<WatchedEmergency[]> {
  if (oversees !== 'all' && managedTeamIds.length === 0) return [];
  if (frozenView) return (frozenView.records.watchedEmergencies ?? []) as WatchedEmergency[];
  const teamIds = sql`ARRAY(SELECT team_id FROM team_members WHERE org_id = ${orgId} AND user_id = ANY(
    CASE subject_type WHEN 'journey' THEN traveller_ids ELSE ARRAY[subject_id] END))`;
  const isInTeam = sql<boolean>`${teamIds} <> '{}'`;
  const emergencies = await db
    .selectFrom('emergencies')
    .select([
      'id',
      'kind',
      'drill',
      'subjectId',
      'subjectName',
      'openedAt',
      'state',
      'acknowledgement',
      'lastHolder',
    ])
    .select(isInTeam.as('isInTeam'))
    .where('orgId', '=', orgId)
    .where('deadlineAt', 'is not', null)
    .where(matchOthersEmergencies(userId))
    .where(sql<boolean>`NOT ${matchRecipient(userId)}`)
    .where(
      sql<boolean>`(kind = ANY(${SOURCELESS_KINDS}) AND ${teamIds} && ${managedTeamIds}
        OR ${oversees === 'all'} AND NOT ${isInTeam})`,
    )
    .execute();
  return listOpenEmergencies(emergencies).map((emergency) => ({
    ...pick(emergency, ['id', 'kind', 'drill', 'subjectId', 'subjectName', 'openedAt', 'isInTeam']),
    holderName: emergency.acknowledgement?.name ?? null,
    hasLostAcknowledgement: !emergency.acknowledgement && emergency.lastHolder !== null,
  }));
}
