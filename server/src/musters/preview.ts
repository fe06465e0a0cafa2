import { listAudienceTeamIds, type Audience } from '@safety/core/musters/audience';
import { musterEndpoints, type Reach } from '@safety/core/musters/endpoints';
import { musterRefusals } from '@safety/core/musters/refusals';
import { isPressing } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { isSubset } from 'es-toolkit';
import { getAddress, type AddressedUser } from '../channels/personal-channel';
import { readUsableChannels, type CoverChannel } from '../channels/reachability';
import { prepareStatement, type Connection } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { listAudienceIds } from './audience';

/** An open app makes contact more often than this. */
const OPEN_APP_CONTACT_MS = 2 * MINUTE_MS;

type Recipient = AddressedUser & { isSignedIn: boolean; isAppOpen: boolean };

const READ_RECIPIENTS = prepareStatement<Recipient>(`
  SELECT push_id AS "pushId", phone, email, phone_lost_at AS "phoneLostAt", is_number_lost AS "isNumberLost",
    EXISTS (SELECT FROM sessions WHERE org_id = $1 AND user_id = users.id AND NOT is_lost AND NOT is_restricted) AS "isSignedIn",
    EXISTS (SELECT FROM presence WHERE org_id = $1 AND user_id = users.id AND last_contact_at > $3) AS "isAppOpen"
  FROM unnest($2::uuid[]) AS requested(id),
    LATERAL (SELECT * FROM users WHERE org_id = $1 AND id = requested.id AND active LIMIT 1) AS users`);

const COUNT_TEAMLESS = prepareStatement<{ count: number }>(
  "SELECT count(*) FROM users WHERE org_id = $1 AND id <> $2 AND active AND team_ids = '{}'",
);

/** Nobody oversees these people, although someone who oversees all teams would expect an area to include them. */
async function countTeamless(connection: Connection, viewer: Viewer, { area }: Audience): Promise<number> {
  if (!area || viewer.oversees !== 'all') return 0;
  const [row] = await connection.execute(COUNT_TEAMLESS, [viewer.orgId, viewer.userId]);
  return row?.count ?? 0;
}

function countReach(
  recipients: Recipient[],
  usableChannels: CoverChannel[],
  isTexted: (recipient: Recipient) => boolean,
): Omit<Reach, 'teamlessCount'> {
  const isReachable = (recipient: Recipient): boolean =>
    (recipient.isSignedIn && recipient.isAppOpen) ||
    (usableChannels.includes('push') && getAddress(recipient, 'push') !== null) ||
    (usableChannels.includes('sms') && isTexted(recipient));
  return {
    recipientCount: recipients.length,
    unreachableCount: recipients.filter((recipient) => !isReachable(recipient)).length,
    textCount: recipients.filter(isTexted).length,
  };
}

export function createPreviewEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(musterEndpoints.previewRequest, async ({ viewer, body }) => {
    const { orgId, managedTeamIds } = viewer;
    const teamIds = listAudienceTeamIds(body, managedTeamIds);
    if (teamIds.length === 0 || !isSubset(managedTeamIds, teamIds))
      throw new Problem('forbidden', musterRefusals.teamNotManaged);

    const now = engine.clock.getTime();
    const [org] = await engine.loadRecords(orgId, 'org', [orgId]);
    const isTexted = (recipient: Recipient): boolean =>
      org?.hasSmsGateway === true &&
      getAddress(recipient, 'sms') !== null &&
      (isPressing(body) || !recipient.isSignedIn);
    return engine.database.runInOrgScope(orgId, async (connection) => {
      const userIds = await listAudienceIds(connection, viewer, body, now);
      const [teamlessCount, recipients, usableChannels] = await Promise.all([
        countTeamless(connection, viewer, body),
        connection.execute(READ_RECIPIENTS, [orgId, userIds, toTimestamp(now - OPEN_APP_CONTACT_MS)]),
        readUsableChannels(connection, orgId, {
          hasChannel: engine.hasChannel,
          secrets: engine.secrets,
          now,
        }),
      ]);
      return { ...countReach(recipients, usableChannels, isTexted), teamlessCount };
    });
  });
}
