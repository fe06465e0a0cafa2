import { Problem } from '@safety/core/problem';
import type { Clock } from '@safety/core/time';
import type { Role, Viewer } from '@safety/core/viewer';
import { formatOpaqueArray, prepareStatement, type Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import { createCoalescer } from '../coalescer';
import { assertLostPhoneAccess, type LostPhoneAccess } from './lost-phones';
import { assertNotExpired, type Claims } from './tokens';

export type ViewersBySessionId = Map<string, Viewer>;

/** By default, an expired session and a lost phone are both refused. */
interface AuthenticationOptions {
  allowsExpiredSession?: boolean;
  lostPhoneAccess?: LostPhoneAccess;
}

export type Authenticate = (claims: Claims, options?: AuthenticationOptions) => Promise<Viewer>;

// A lost phone's session outlasts deactivation, so that its SOS arrives and it learns that it must wipe itself.
// LATERAL with LIMIT keeps these as index lookups even while a new table has no statistics.
const LOAD_VIEWERS = prepareStatement<Viewer>(`
  SELECT $1::uuid AS "orgId", users.id AS "userId", requested.id AS "sessionId",
    users.display_name AS "displayName", users.role, users.language, users.team_ids AS "teamIds", users.oversees,
    CASE WHEN users.role = 'worker' THEN '{}'
      ELSE ARRAY(SELECT id FROM teams WHERE org_id = $1 AND users.id = ANY(manager_ids || overseer_ids) ORDER BY id)
    END AS "managedTeamIds",
    sessions.is_restricted AS "isRestricted", frozen.sync_generation AS "syncGeneration",
    CASE WHEN NOT sessions.is_lost THEN NULL
      WHEN (SELECT true FROM emergencies
        WHERE subject_id = users.id AND org_id = $1 AND NOT drill AND closed_at IS NULL) THEN 'tracked'
      WHEN (SELECT true FROM emergencies WHERE org_id = $1 AND closed_at IS NULL AND traveller_ids <> '{}'
        AND users.id = ANY(traveller_ids) LIMIT 1) THEN 'tracked'
      ELSE 'revoked'
    END AS "lostPhone",
    CASE WHEN frozen.frozen_at IS NOT NULL THEN json_build_object(
      'frozenAt', to_char(frozen.frozen_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), 'records', frozen.records
    ) END AS "frozenView"
  FROM unnest(${formatOpaqueArray('$2')}) AS requested(id),
    LATERAL (SELECT user_id, is_lost, is_restricted FROM sessions WHERE org_id = $1 AND id = requested.id LIMIT 1) AS sessions,
    LATERAL (SELECT * FROM users WHERE org_id = $1 AND id = sessions.user_id LIMIT 1) AS users
  LEFT JOIN LATERAL (SELECT * FROM frozen_views WHERE org_id = $1 AND id = users.id LIMIT 1) AS frozen ON true
  WHERE users.active OR sessions.is_lost`);

export async function loadViewers(
  connection: Connection,
  orgId: string,
  sessionIds: string[],
): Promise<ViewersBySessionId> {
  const viewers = sessionIds.length > 0 ? await connection.execute(LOAD_VIEWERS, [orgId, sessionIds]) : [];
  return new Map(viewers.map((viewer) => [viewer.sessionId, viewer]));
}

export function requireViewer(viewers: ViewersBySessionId, claims: Claims): Viewer {
  const viewer = viewers.get(claims.sessionId);
  if (!viewer) throw new Problem('session_revoked', 'This device has been signed out.');
  return viewer;
}

export function assertRole(viewer: Viewer, roles: readonly Role[]): void {
  if (!roles.includes(viewer.role))
    throw new Problem('forbidden', `This needs the role ${roles.join(' or ')}.`);
}

/** Authenticates reads and sockets. Commands are authenticated inside their batch, under the lock. */
export function createAuthenticator(database: Database, clock: Clock): Authenticate {
  const loadViewersTogether = createCoalescer(
    (orgId, sessionIds: string[]) =>
      database.runInOrgScope(orgId, (connection) => loadViewers(connection, orgId, sessionIds)),
    { waitsForEndOfTurn: true },
  );
  return async (claims, { allowsExpiredSession = false, lostPhoneAccess = 'never' } = {}) => {
    const viewer = requireViewer(await loadViewersTogether(claims.orgId, claims.sessionId), claims);
    assertLostPhoneAccess(viewer, lostPhoneAccess);
    assertNotExpired(claims, viewer, clock.getTime(), allowsExpiredSession);
    return viewer;
  };
}
