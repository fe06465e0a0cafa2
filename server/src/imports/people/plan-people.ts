import { randomUUID } from 'node:crypto';
import { userInputSchema } from '@safety/core/accounts/commands';
import type { Team, User } from '@safety/core/accounts/records';
import type { Role } from '@safety/core/viewer';
import { isEqual, union } from 'es-toolkit';
import { sql } from 'kysely';
import { buildUser, saveUser } from '../../accounts/users';
import type { Engine } from '../../engine/engine';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';
import { compareWithStored, type ImportPlan } from '../../formats/import-plan';
import { getNameKey } from '../../formats/values/text';
import type { ImportContext } from '../importer';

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

async function planEachPerson(tx: ReadTransaction, people: ImportedPerson[]): Promise<Plan[]> {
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
      phoneCountry: null,
    };
    teamsByName.set(getNameKey(name), team);
    return team;
  }
  return people.map((person) =>
    planPerson(orgId, person, usersByEmail.get(person.email), person.teamNames.map(resolveTeam)),
  );
}

/** Another organization's addresses are outside the scope of this one's transaction. */
async function listTakenEmails({ database }: Engine, users: User[]): Promise<string[]> {
  const emails = users.flatMap(({ email }) => email ?? []);
  const rows = await database.runInSystemScope(({ db }) =>
    db
      .selectFrom('credentials')
      .select('email')
      .where(sql<boolean>`email = ANY(${emails})`)
      .where('orgId', 'is not', null)
      .execute(),
  );
  return rows.map(({ email }) => email);
}

/** `claimEmail` for many new users at once. */
async function claimEmails(tx: Transaction, users: User[]): Promise<void> {
  if (users.length === 0) return;
  const emails = users.flatMap(({ email }) => email ?? []);
  await tx.writeSql(async ({ db }) => {
    await db.deleteFrom('credentials').where('email', 'in', emails).where('orgId', 'is', null).execute();
    await db
      .insertInto('credentials')
      .values(users.flatMap(({ id, orgId, email }) => (email ? [{ email, orgId, userId: id }] : [])))
      .execute();
  });
}

const listNewUsers = (plans: Plan[]): User[] =>
  plans.flatMap((plan) => ('user' in plan && !plan.current ? [plan.user] : []));

async function applyPlans(tx: Transaction, plans: Plan[]): Promise<void> {
  await claimEmails(tx, listNewUsers(plans));
  const acceptedPlans = plans.filter((plan) => 'user' in plan);
  await tx.getMany(
    'team',
    acceptedPlans.flatMap(({ user }) => user.teamIds),
  );
  for (const { current, user, teams } of acceptedPlans) {
    for (const team of teams) tx.upsert('team', team);
    if (!current) tx.insert('user', user);
    else if (!isEqual(current, user)) await saveUser(tx, user);
  }
}

export async function planPeople(
  tx: ReadTransaction,
  people: ImportedPerson[],
  { engine }: ImportContext,
): Promise<ImportPlan> {
  const candidates = await planEachPerson(tx, people);
  const takenEmails = await listTakenEmails(engine, listNewUsers(candidates));
  const plans = candidates.map((plan): Plan =>
    'user' in plan && takenEmails.some((email) => email === plan.user.email)
      ? { reason: 'Another account already uses this email address.' }
      : plan,
  );
  return {
    outcomes: plans.map((plan) => ('reason' in plan ? plan : compareWithStored(plan.current, plan.user))),
    apply: (writeTx) => applyPlans(writeTx, plans),
  };
}
