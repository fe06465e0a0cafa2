import { userInputSchema } from '@safety/core/accounts/commands';
import type { Team, User } from '@safety/core/accounts/records';
import type { Role } from '@safety/core/viewer';
import { isEqual, union } from 'es-toolkit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { buildUser, saveUser } from '../../accounts/users';
import type { Transaction } from '../../engine/writes/transaction';
import type { ImportContext, WriteOutcome } from '../importer';
import { getNameKey } from '../values/text';

/** A field that the file leaves empty is undefined, and keeps its current value. */
export interface ImportedPerson {
  email: string;
  displayName?: string;
  phone?: string;
  role?: Role;
  /** Added to the person's current teams. */
  teamNames: string[];
}

type Plan = { current?: User; user: User; teams: Team[] } | { reason: string };

function planPerson(orgId: string, person: ImportedPerson, current: User | undefined, teams: Team[]): Plan {
  if (current?.role === 'admin' && person.role && person.role !== 'admin')
    return {
      reason:
        'This person is an admin, and an import never demotes an admin. Change the role on the People page.',
    };
  const { email } = person;
  const base =
    current ??
    buildUser({ id: randomUUID(), orgId, email, displayName: email.replace(/@.*/, ''), role: 'worker' });
  const teamIds = union(
    base.teamIds,
    teams.map(({ id }) => id),
  );
  if (!userInputSchema.shape.teamIds.safeParse(teamIds).success)
    return { reason: 'This person would be in too many teams.' };
  const { displayName = base.displayName, phone = base.phone, role = base.role } = person;
  return { current, teams, user: { ...base, displayName, phone, role, teamIds } };
}

async function planPeople(tx: Transaction, people: ImportedPerson[]): Promise<Plan[]> {
  const { orgId } = tx;
  const emails = people.map(({ email }) => email);
  // Through `credentials`, whose primary key is the email address.
  const users = await tx.find('user', (query) =>
    query.where(sql<boolean>`id = ANY(ARRAY(SELECT user_id FROM credentials WHERE email = ANY(${emails})))`),
  );
  const usersByEmail = new Map(users.map((user) => [user.email, user]));
  const teamsByName = new Map(
    (await tx.find('team', (query) => query.orderBy('id'))).map((team) => [getNameKey(team.name), team]),
  );

  function resolveTeam(name: string): Team {
    const team = teamsByName.get(getNameKey(name)) ?? {
      id: randomUUID(),
      orgId,
      name,
      managerIds: [],
      responderIds: [],
      emergencyNumber: null,
    };
    teamsByName.set(getNameKey(name), team);
    return team;
  }
  return people.map((person) =>
    planPerson(orgId, person, usersByEmail.get(person.email), person.teamNames.map(resolveTeam)),
  );
}

/** `claimEmail` for many new users at once. Returns the addresses that no other organization holds. */
async function claimEmails(
  tx: Transaction,
  users: User[],
  { engine, dryRun }: ImportContext,
): Promise<string[]> {
  const emails = users.map(({ email }) => email);
  if (emails.length === 0) return [];
  if (dryRun) {
    const taken = await engine.database.runInSystemScope(({ db }) =>
      db
        .selectFrom('credentials')
        .select('email')
        .where('email', 'in', emails)
        .where('orgId', 'is not', null)
        .execute(),
    );
    return emails.filter((email) => !taken.some((row) => row.email === email));
  }
  const claimed = await tx.writeSql(async ({ db }) => {
    await db.deleteFrom('credentials').where('email', 'in', emails).where('orgId', 'is', null).execute();
    return db
      .insertInto('credentials')
      .values(users.map(({ id, orgId, email }) => ({ email, orgId, userId: id })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('email')
      .execute();
  });
  return claimed.map(({ email }) => email);
}

export async function writePeople(
  tx: Transaction,
  people: ImportedPerson[],
  context: ImportContext,
): Promise<WriteOutcome[]> {
  const plans = await planPeople(tx, people);
  const newUsers = plans.flatMap((plan) => ('user' in plan && !plan.current ? [plan.user] : []));
  const claimedEmails = await claimEmails(tx, newUsers, context);

  async function applyPlan(plan: Plan): Promise<WriteOutcome> {
    if ('reason' in plan) return plan;
    const { current, user, teams } = plan;
    if (!current && !claimedEmails.includes(user.email))
      return { reason: 'Another account already uses this email address.' };
    if (isEqual(current, user)) return 'unchanged';
    if (!context.dryRun) {
      for (const team of teams) tx.save('team', team);
      if (current) await saveUser(tx, user);
      else tx.save('user', user);
    }
    return current ? 'updated' : 'created';
  }

  const outcomes: WriteOutcome[] = [];
  for (const plan of plans) outcomes.push(await applyPlan(plan));
  return outcomes;
}
