import { findCurrentRecipient } from '@safety/core/emergencies/records';
import { lostPhoneCommands } from '@safety/core/lost-phones/commands';
import { lostPhoneRefusals } from '@safety/core/lost-phones/messages';
import type { User } from '@safety/core/accounts/records';
import { Problem } from '@safety/core/problem';
import { managesAnyTeam, type Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import { detachSessions } from '../accounts/sessions';
import { deletePasswordLink } from '../administration/password-links';
import { matchOthersEmergencies } from '../emergencies/conditions';
import { handleCommand } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';

/** That of the person's journey counts, and so does one that closed while the write was queued. */
async function holdsEmergency(
  tx: ReadTransaction,
  viewer: Viewer,
  subjectId: string,
  issuedAt: string,
): Promise<boolean> {
  const emergencies = await tx.find('emergency', (query) =>
    query
      .where(sql<boolean>`NOT ${matchOthersEmergencies(subjectId)}`)
      .where('drill', '=', false)
      .where((where) => where('closedAt', 'is', null).or('closedAt', '>', issuedAt)),
  );
  return emergencies.some((emergency) => findCurrentRecipient(emergency, viewer.userId));
}

async function requireOwner(
  tx: ReadTransaction,
  viewer: Viewer,
  userId: string,
  issuedAt: string,
): Promise<User> {
  const user = await tx.require('user', userId);
  const isAllowed =
    viewer.role === 'admin' ||
    managesAnyTeam(viewer, user.teamIds) ||
    (await holdsEmergency(tx, viewer, userId, issuedAt));
  if (!isAllowed) throw new Problem('forbidden', lostPhoneRefusals.notAllowed);
  return user;
}

/** Spares the caller's own session, and a replacement phone that signed in while the write was queued. */
async function markSessionsLost(
  tx: Transaction,
  viewer: Viewer,
  userId: string,
  issuedAt: string,
): Promise<void> {
  const sessions = await tx.writeSql(({ db }) =>
    db
      .updateTable('sessions')
      // A restricted session cannot sync, and so would keep other people's data while it is tracked.
      .set({ isLost: true, isRestricted: false })
      .where((where) => where.and({ orgId: tx.orgId, userId }))
      .where('id', '<>', viewer.sessionId)
      .where('createdAt', '<=', issuedAt)
      .returning('id')
      .execute(),
  );
  await detachSessions(
    tx,
    userId,
    sessions.map(({ id }) => id),
  );
}

export const markLost = handleCommand(lostPhoneCommands.markLost, {
  async run(tx, { viewer, params, issuedAt }) {
    const user = await requireOwner(tx, viewer, params.id, issuedAt);
    if (user.departure) return;
    tx.update('user', { ...user, phoneLostAt: user.phoneLostAt ?? issuedAt });
    await markSessionsLost(tx, viewer, user.id, issuedAt);
    await deletePasswordLink(tx, user.id);
  },
});

export const clearMark = handleCommand(lostPhoneCommands.clearMark, {
  async run(tx, { viewer, params, issuedAt }) {
    const user = await requireOwner(tx, viewer, params.id, issuedAt);
    // Whoever took the phone may have the password too. An admin is exempt, since there may be no other.
    if (user.id === viewer.userId && viewer.role !== 'admin')
      throw new Problem('forbidden', lostPhoneRefusals.ownMark);
    // A mark that was made after this write was queued is about another loss.
    if (user.phoneLostAt && user.phoneLostAt <= issuedAt) tx.update('user', { ...user, phoneLostAt: null });
  },
});
