import type { Answer } from '@safety/core/musters/records';
import { difference, groupBy, intersection, union, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { observeRenames, type NamesByUserId } from '../accounts/renames';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { listMemberships } from './rosters';

/** Keeps an open request addressed to the people on its rosters who leave its teams. */
export const addressFormerMembers = observeRecords('user', async (tx, changes) => {
  const movedIds = changes
    .filter(
      ({ previous, current }) =>
        previous && current && difference(previous.teamIds, current.teamIds).length > 0,
    )
    .map(({ id }) => id);
  if (movedIds.length === 0) return;
  const membershipsByRequestId = groupBy(await listMemberships(tx, movedIds), ({ requestId }) => requestId);
  for (const request of await tx.getMany('request', Object.keys(membershipsByRequestId))) {
    if (request.closedAt) continue;
    const users = await tx.getMany(
      'user',
      membershipsByRequestId[request.id]?.map(({ userId }) => userId) ?? [],
    );
    const leaverIds = users
      .filter(({ teamIds }) => intersection(teamIds, request.teamIds).length === 0)
      .map(({ id }) => id);
    tx.update('request', { ...request, formerMemberIds: union(request.formerMemberIds, leaverIds) });
  }
});

async function renameSenders(tx: Transaction, names: NamesByUserId): Promise<void> {
  for (const request of await tx.find('request', (query) =>
    query.where('createdBy', 'in', [...names.keys()]),
  ))
    tx.update('request', {
      ...request,
      createdByName: names.get(request.createdBy) ?? request.createdByName,
    });
}

async function renameRosterMembers(tx: Transaction, names: NamesByUserId): Promise<void> {
  const memberships = await listMemberships(tx, [...names.keys()]);
  if (memberships.length === 0) return;
  const requestIds = uniq(memberships.map(({ requestId }) => requestId));
  for (const roster of await tx.find('roster', (query) => query.where('requestId', 'in', requestIds))) {
    const members = roster.members.map(({ userId, name }) => ({ userId, name: names.get(userId) ?? name }));
    tx.update('roster', { ...roster, members });
  }
}

async function renameMarkAuthors(tx: Transaction, names: NamesByUserId): Promise<void> {
  const patterns = [...names.keys()].map((markedBy) => JSON.stringify([{ markedBy }]));
  const responses = await tx.find('response', (query) =>
    query.where(sql<boolean>`history @> ANY(${patterns}::jsonb[])`),
  );
  const renameAuthor = <Value extends Answer>(answer: Value): Value => ({
    ...answer,
    markedByName: (answer.markedBy && names.get(answer.markedBy)) ?? answer.markedByName,
  });
  for (const response of responses)
    tx.update('response', { ...renameAuthor(response), history: response.history.map(renameAuthor) });
}

export const followRenames = observeRenames(async (tx, names) => {
  await renameSenders(tx, names);
  await renameRosterMembers(tx, names);
  await renameMarkAuthors(tx, names);
});
