import { administrationEndpoints, type SetupProgress } from '@safety/core/administration/endpoints';
import { prepareStatement } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { createNotFoundProblem } from '../engine/writes/transaction';

const READ_SETUP_PROGRESS = prepareStatement<SetupProgress>(`
  WITH own_teams AS (SELECT id, manager_ids, responder_ids FROM teams WHERE org_id = $1),
    active_users AS NOT MATERIALIZED (SELECT id, role, team_ids FROM users WHERE org_id = $1 AND active),
    responders AS (
      SELECT id FROM active_users WHERE role = 'responder' OR id IN (SELECT unnest(responder_ids) FROM own_teams)
    )
  SELECT emergency_number IS NOT NULL AS "hasEmergencyNumber",
    EXISTS (SELECT FROM responders) AS "hasResponder",
    EXISTS (SELECT FROM active_users WHERE id IN (SELECT unnest(manager_ids) FROM own_teams)) AS "hasManagedTeam",
    EXISTS (SELECT FROM active_users WHERE team_ids <> '{}') AS "hasTeamMember",
    EXISTS (
      SELECT FROM sessions WHERE org_id = $1 AND NOT is_lost AND NOT is_restricted
        AND user_id IN (SELECT id FROM responders)
    ) AS "hasSignedInResponder",
    EXISTS (SELECT FROM sos WHERE org_id = $1 AND drill AND ack_by IS NOT NULL) AS "hasAcknowledgedDrill"
  FROM orgs WHERE org_id = $1`);

export function createSetupProgressEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(administrationEndpoints.getSetupProgress, async ({ viewer: { orgId } }) => {
    const [progress] = await engine.database.runInOrgScope(orgId, (connection) =>
      connection.execute(READ_SETUP_PROGRESS, [orgId]),
    );
    if (!progress) throw createNotFoundProblem('org');
    return progress;
  });
}
