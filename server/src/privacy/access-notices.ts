import { randomUUID } from 'node:crypto';
import { isSamePhoneNumber } from '@safety/core/accounts/phone-numbers';
import type { User } from '@safety/core/accounts/records';
import type { AccessNotice, AccountChange } from '@safety/core/privacy/records';
import { chunk, difference, differenceBy, groupBy, union, uniq, without } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import type { BatchCache, ReadTransaction, Transaction } from '../engine/writes/transaction';
import {
  GRANT_SOURCE_TYPES,
  listGrants,
  listGrantsOver,
  listReaders,
  listUserIds,
  toReader,
  type Grant,
} from './grants';

/** People share a record, so that telling thousands writes dozens of rows. Each of them loads all of its ids. */
const SUBJECTS_PER_NOTICE = 100;

interface Subject {
  id: string;
  teamIds: string[];
  /** Left out if they have not changed. */
  previousTeamIds?: string[];
}

const READ_SUBJECTS = prepareStatement<Subject>(`
  SELECT id, team_ids AS "teamIds" FROM users WHERE org_id = $1 AND active AND ($2 OR team_ids && $3::uuid[])`);

// A presence row outlasts the sessions, which an admin can end.
const READ_KNOWN_USERS = prepareStatement<{ id: string }>(`
  SELECT id FROM unnest($2::uuid[]) AS subjects(id)
  WHERE (SELECT true FROM presence WHERE org_id = $1 AND user_id = subjects.id)
    OR (SELECT true FROM sessions WHERE org_id = $1 AND user_id = subjects.id LIMIT 1)`);

const ALL_GRANTS: BatchCache<Grant[]> = {
  dependsOn: GRANT_SOURCE_TYPES,
  async load(tx) {
    const grants: Grant[][] = [];
    for (const type of GRANT_SOURCE_TYPES)
      grants.push((await tx.find(type)).flatMap((record) => listGrants(type, record)));
    return grants.flat();
  },
};

const getGrantKey = ({ readerKey, teamId }: Grant): string => `${readerKey} ${teamId ?? ''}`;

/** The people whose positions `grants` cover. */
async function readSubjects(tx: ReadTransaction, grants: Grant[]): Promise<Subject[]> {
  if (grants.length === 0) return [];
  const teamIds = uniq(grants.map(({ teamId }) => teamId));
  const values = [tx.orgId, teamIds.includes(null), without(teamIds, null)];
  return tx.readSql((connection) => connection.execute(READ_SUBJECTS, values));
}

/** Leaves out people who have never signed in or been heard from. They find their first readers on their list. */
async function saveNotices(
  tx: Transaction,
  subjectIds: string[],
  content: Pick<AccessNotice, 'readers' | 'accountChange' | 'changedBy'>,
): Promise<void> {
  const knownUsers = await tx.readSql((connection) =>
    connection.execute(READ_KNOWN_USERS, [tx.orgId, subjectIds]),
  );
  for (const ids of chunk(
    knownUsers.map(({ id }) => id),
    SUBJECTS_PER_NOTICE,
  ))
    tx.insert('accessNotice', {
      id: randomUUID(),
      orgId: tx.orgId,
      at: tx.timestamp,
      subjectIds: ids,
      ...content,
    });
}

/** Tells each of `subjects` of the readers whom they did not have before. */
async function announceNewReaders(
  tx: Transaction,
  subjects: Subject[],
  grants: { before: Grant[]; after: Grant[] },
): Promise<void> {
  const readerIds = new Set(listUserIds(grants.after));
  await tx.getMany('user', [...readerIds]);
  // People in the same teams gain the same readers, unless they are one themselves.
  const groups = groupBy(subjects, ({ id, teamIds, previousTeamIds }) =>
    JSON.stringify([teamIds, previousTeamIds, readerIds.has(id) && id]),
  );
  for (const group of Object.values(groups)) {
    const [first] = group;
    if (!first) continue;
    const gainedGrants = differenceBy(
      listGrantsOver(grants.after, first.teamIds).filter(({ readerId }) => readerId !== first.id),
      listGrantsOver(grants.before, first.previousTeamIds ?? first.teamIds),
      ({ readerKey }) => readerKey,
    );
    const readers = listReaders(gainedGrants, (id) => tx.getLoaded('user', id));
    if (readers.length > 0)
      await saveNotices(
        tx,
        group.map(({ id }) => id),
        { readers, accountChange: null, changedBy: null },
      );
  }
}

/** `addedGrants` have just taken effect, in place of `removedGrants`. */
async function announceGrants(tx: Transaction, addedGrants: Grant[], removedGrants: Grant[]): Promise<void> {
  const subjects = await readSubjects(tx, addedGrants);
  if (subjects.length === 0) return;
  const after = await tx.getCached(ALL_GRANTS);
  const before = [...differenceBy(after, addedGrants, getGrantKey), ...removedGrants];
  await announceNewReaders(tx, subjects, { before, after });
}

async function listGrantsHeldBy(tx: ReadTransaction, userIds: string[]): Promise<Grant[]> {
  if (userIds.length === 0) return [];
  return (await tx.getCached(ALL_GRANTS)).filter(({ readerId }) => userIds.includes(readerId));
}

/**
 * Call it before a change that would let someone else sign in as `userId`. It tells that user, and everyone
 * whose position their account can read.
 */
export async function announceAccountChange(
  tx: Transaction,
  { userId, actorId, change }: { userId: string; actorId: string | null; change: AccountChange },
): Promise<void> {
  if (actorId === userId) return;
  const user = await tx.require('user', userId);
  const actor = actorId ? await tx.require('user', actorId) : null;
  const memberIds = (await readSubjects(tx, await listGrantsHeldBy(tx, [userId]))).map(({ id }) => id);
  await saveNotices(
    tx,
    union(memberIds, [userId]).filter((id) => id !== actorId),
    {
      readers: [toReader(user)],
      accountChange: change,
      changedBy: actor && toReader(actor),
    },
  );
}

/** Tells `subjectId` of those of `readerIds` who have no standing right to read their position. */
export async function announceReaders(
  tx: Transaction,
  subjectId: string,
  readerIds: string[],
): Promise<void> {
  if (readerIds.length === 0) return;
  const { teamIds } = await tx.require('user', subjectId);
  const knownIds = listUserIds(listGrantsOver(await tx.getCached(ALL_GRANTS), teamIds));
  const readers = (await tx.getMany('user', difference(readerIds, knownIds))).map(toReader);
  if (readers.length > 0)
    await saveNotices(tx, [subjectId], { readers, accountChange: null, changedBy: null });
}

const observeSources = GRANT_SOURCE_TYPES.map((type) =>
  observeRecords(type, (tx, changes) => {
    const before = changes.flatMap(({ previous }) => listGrants(type, previous));
    const after = changes.flatMap(({ current }) => listGrants(type, current));
    return announceGrants(
      tx,
      differenceBy(after, before, getGrantKey),
      differenceBy(before, after, getGrantKey),
    );
  }),
);

function hasOtherNumber({ phone: previous }: User, { phone: current }: User): boolean {
  if (!current || current === previous) return false;
  return !previous || !isSamePhoneNumber(previous, current);
}

const observeUsers = observeRecords('user', async (tx, changes) => {
  const updates = changes.flatMap(({ previous, current }) =>
    previous && current ? [{ previous, current }] : [],
  );

  const movedSubjects = updates
    .filter(({ previous, current }) => difference(current.teamIds, previous.teamIds).length > 0)
    .map(({ previous, current: { id, teamIds } }) => ({ id, teamIds, previousTeamIds: previous.teamIds }));
  if (movedSubjects.length > 0) {
    const grants = await tx.getCached(ALL_GRANTS);
    await announceNewReaders(tx, movedSubjects, { before: grants, after: grants });
  }

  const reactivatedIds = updates
    .filter(({ previous, current }) => current.active && !previous.active)
    .map(({ current }) => current.id);
  if (reactivatedIds.length > 0) await announceGrants(tx, await listGrantsHeldBy(tx, reactivatedIds), []);

  for (const { previous, current } of updates) {
    // A password link then goes to the new address.
    if (current.email && current.email !== previous.email)
      await announceAccountChange(tx, { userId: current.id, actorId: null, change: 'email' });
    // Alarms are then texted to the new number, from which a text can also check in or acknowledge.
    if (hasOtherNumber(previous, current))
      await announceAccountChange(tx, { userId: current.id, actorId: null, change: 'phone' });
  }
});

export const accessObservers: Observer[] = [...observeSources, observeUsers];
