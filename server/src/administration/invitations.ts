import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { Problem } from '@safety/core/problem';
import { toTimestamp } from '@safety/core/time';
import { chunk } from 'es-toolkit';
import { readSsoOnlyDomains } from '../accounts/required-sso';
import { prepareStatement } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import type { TaskAudit } from '../engine/writes/jobs';
import type { Transaction } from '../engine/writes/transaction';
import { getLinkOrigin } from '../http/link-origin';
import { createLink } from './password-links';

/** Bounds how long an SOS can wait behind one transaction of invitations. */
const INVITATIONS_PER_JOB = 50;

const LIST_UNINVITED_USERS = prepareStatement<{ id: string }>(`
  SELECT id FROM users WHERE org_id = $1 AND active AND phone_lost_at IS NULL AND split_part(email, '@', 2) <> ALL ($3::text[])
  INTERSECT SELECT user_id FROM credentials WHERE org_id = $1 AND password_hash IS NULL
  EXCEPT SELECT user_id FROM password_links WHERE org_id = $1 AND expires_at > $2`);

async function inviteUsers(tx: Transaction, userIds: string[], origin: string): Promise<number> {
  const activeUsers = (await tx.getMany('user', userIds)).filter(({ active }) => active);
  for (const { id } of activeUsers) await createLink(tx, id, origin);
  return activeUsers.length;
}

export function createInvitationsEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(administrationEndpoints.sendInvitations, async ({ viewer, request }) => {
    const { orgId, userId } = viewer;
    if (!engine.hasChannel('email')) {
      throw new Problem(
        'conflict',
        'This server sends no email. Ask its operator to set SMTP_URL, or create each link on the person’s page.',
      );
    }
    const origin = getLinkOrigin(engine, request);
    const ssoOnlyDomains = await readSsoOnlyDomains(engine.database, orgId);
    const users = await engine.database.runInOrgScope(orgId, (connection) =>
      connection.execute(LIST_UNINVITED_USERS, [orgId, toTimestamp(engine.clock.getTime()), ssoOnlyDomains]),
    );
    const userIds = users.map(({ id }) => id);
    let count = 0;
    for (const jobUserIds of chunk(userIds, INVITATIONS_PER_JOB)) {
      const audit: TaskAudit = {
        userId,
        command: 'passwordLinks.invite',
        recordType: 'org',
        recordId: orgId,
      };
      count += await engine.writer.runTask(orgId, 'bulk', {
        audit: count === 0 ? audit : undefined,
        run: (tx) => inviteUsers(tx, jobUserIds, origin),
      });
    }
    return { count };
  });
}
