import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  findPhoneCountry,
  isSamePhoneNumber,
  normalizePhoneNumber,
  SHARED_SUFFIX_LENGTH,
} from '@safety/core/accounts/phone-numbers';
import type { User } from '@safety/core/accounts/records';
import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import type { Engine } from '../engine/engine';
import { defineGapKind } from '../engine/readiness-gaps';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';

const USERS_PER_JOB = 100;

const createUnreadableNumberGaps = defineGapKind('unreadable_phone_number', ({ id, name }) => ({
  description: `${name} has a phone number that cannot be read`,
  remedy: { label: 'Correct the number', path: `/people/${id}` },
}));

/** The user's number in E.164, read in the country of their teams or organization. Null if it is unreadable. */
export async function normalizeUserNumber(
  tx: ReadTransaction,
  { phone, teamIds }: User,
): Promise<string | null> {
  if (!phone) return null;
  const [teams, org] = await Promise.all([tx.getMany('team', teamIds), tx.require('org', tx.orgId)]);
  return normalizePhoneNumber(phone, findPhoneCountry(teams, org));
}

/** Everyone who has `number` and has not left the organization. */
export async function selectUsersByNumber(
  { db }: Connection,
  orgId: string,
  number: string,
): Promise<User[]> {
  const suffix = number.replace(/\D/g, '').slice(-SHARED_SUFFIX_LENGTH);
  if (suffix.length < SHARED_SUFFIX_LENGTH) return [];
  const candidates = await db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('departure', 'is', null)
    // A number that could not be normalized is still stored as it was typed.
    .where(sql<boolean>`translate(phone, ' ().-', '') LIKE ${`%${suffix}`}`)
    .orderBy('id')
    .execute();
  return candidates.filter(({ phone }) => phone && isSamePhoneNumber(phone, number));
}

/** The users whose number is not in E.164, in one organization or in all. */
async function listUnnormalizedUsers(
  { database }: Engine,
  orgId?: string,
): Promise<(Pick<User, 'orgId' | 'id' | 'active'> & { name: string; phone: string })[]> {
  const users = await database.runInSystemScope(({ db }) =>
    db
      .selectFrom('users')
      .select(['orgId', 'id', 'active', 'displayName as name', 'phone'])
      .$if(orgId !== undefined, (query) => query.where(sql<boolean>`org_id = ${orgId}`))
      .where('phone', 'is not', null)
      .$narrowType<{ phone: string }>()
      .orderBy('displayName')
      .execute(),
  );
  const unnormalizedUsers: typeof users = [];
  // Parsing every number of a large organization at once would hold up an SOS.
  for (const segment of chunk(users, USERS_PER_JOB)) {
    unnormalizedUsers.push(...segment.filter(({ phone }) => normalizePhoneNumber(phone) !== phone));
    await yieldToEventLoop();
  }
  return unnormalizedUsers;
}

/** Rewrites the numbers that release 1 stored as they were typed. An unreadable one stays, as a readiness gap. */
export async function normalizeStoredNumbers(engine: Engine, onlyOrgId?: string): Promise<void> {
  const usersByOrgId = groupBy(await listUnnormalizedUsers(engine, onlyOrgId), ({ orgId }) => orgId);
  for (const [orgId, users] of Object.entries(usersByOrgId)) {
    for (const userIds of chunk(
      users.map(({ id }) => id),
      USERS_PER_JOB,
    )) {
      await engine.writer.runTask(orgId, 'bulk', {
        async run(tx) {
          for (const user of await tx.getMany('user', userIds))
            tx.update('user', { ...user, phone: (await normalizeUserNumber(tx, user)) ?? user.phone });
        },
      });
    }
  }
}

/** A new default country can make stored national numbers readable. */
export function observePhoneCountries(engine: Engine): Observer[] {
  return (['org', 'team'] as const).map((type) =>
    observeRecords(type, (tx, changes) => {
      if (
        changes.some(
          ({ previous, current }) => current?.phoneCountry && current.phoneCountry !== previous?.phoneCountry,
        )
      )
        tx.runAfterCommit(() => normalizeStoredNumbers(engine, tx.orgId));
    }),
  );
}

export async function listUnreadableNumberGaps(engine: Engine, orgId: string): Promise<ReadinessGap[]> {
  return createUnreadableNumberGaps(
    (await listUnnormalizedUsers(engine, orgId)).filter(
      ({ active, phone }) => active && !normalizePhoneNumber(phone),
    ),
  );
}
