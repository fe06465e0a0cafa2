import { listAudienceTeamIds } from '@safety/core/musters/audience';
import { musterEndpoints, type Reach } from '@safety/core/musters/endpoints';
import { musterRefusals } from '@safety/core/musters/refusals';
import { isPressing } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { isSubset } from 'es-toolkit';
import { getAddress, type AddressedUser } from '../channels/personal-channel';
import { readUsableChannels, type CoverChannel } from '../channels/reachability';
import { prepareStatement } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { listAudienceIds } from './audience';

/** An open app makes contact more often than this. */
const OPEN_APP_CONTACT_MS = 2 * MINUTE_MS;

type Recipient = AddressedUser & { isSignedIn: boolean; isAppOpen: boolean };

const READ_RECIPIENTS = prepareStatement<Recipient>(`
  SELECT push_id AS "pushId", phone, email, phone_lost_at AS "phoneLostAt", is_number_lost AS "isNumberLost",
    EXISTS (SELECT FROM sessions WHERE org_id = $1 AND user_id = users.id AND NOT is_lost) AS "isSignedIn",
    EXISTS (SELECT FROM presence WHERE org_id = $1 AND user_id = users.id AND last_contact_at > $3) AS "isAppOpen"
  FROM unnest($2::uuid[]) AS requested(id),
    LATERAL (SELECT * FROM users WHERE org_id = $1 AND id = requested.id AND active LIMIT 1) AS users`);

function countReach(
  recipients: Recipient[],
  usableChannels: CoverChannel[],
  isTexted: (recipient: Recipient) => boolean,
): Reach {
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
      const [recipients, usableChannels] = await Promise.all([
        connection.execute(READ_RECIPIENTS, [orgId, userIds, toTimestamp(now - OPEN_APP_CONTACT_MS)]),
        readUsableChannels(connection, orgId, {
          hasChannel: engine.hasChannel,
          secrets: engine.secrets,
          now,
        }),
      ]);
      return countReach(recipients, usableChannels, isTexted);
    });
  });
}
