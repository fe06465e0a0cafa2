import { findPhoneCountry, normalizePhoneNumber } from '@safety/core/accounts/phone-numbers';
import type { User } from '@safety/core/accounts/records';
import { compact, isEqual, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { saveUser } from '../../accounts/users';
import type { Engine } from '../../engine/engine';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';
import {
  compareWithStored,
  type ImportPlan,
  type RecordDescription,
  type RowOutcome,
} from '../../formats/import-plan';
import { catchRowError } from '../../formats/row-error';
import { ImportedValues } from '../history/imported-values';
import type { ImportContext } from '../importer';
import { planPerson, type PeopleState, type PersonPlan, type PersonRow } from './plan-person';
import type { ImportedPerson } from './read-person';
import { TeamDirectory } from './team-directory';
import { UserDirectory } from './user-directory';

/** Reads each phone number in the country of the row's teams, or else of the person's present teams. */
async function readContacts(
  tx: ReadTransaction,
  people: ImportedPerson[],
  teams: TeamDirectory,
): Promise<PersonRow[]> {
  const org = await tx.require('org', tx.orgId);
  const emails = compact(people.map(({ email }) => email));
  const members = await tx.find('user', (query) =>
    query.where(sql<boolean>`id = ANY(ARRAY(SELECT user_id FROM credentials WHERE email = ANY(${emails})))`),
  );
  return people.map((person) => {
    const { email = null, phoneText = '', teamNames } = person;
    const ownTeams = [
      ...compact(teamNames.map((name) => teams.findByName(name))),
      ...teams.getTeams(members.find((member) => member.email === email)?.teamIds ?? []),
    ];
    const phone = normalizePhoneNumber(phoneText, findPhoneCountry(ownTeams, org));
    const displayName = person.displayName ?? email?.replace(/@.*/, '') ?? '';
    return { person, contact: { email, phone, displayName } };
  });
}

/** Another organization's addresses are outside the scope of this one's transaction. */
async function listTakenEmails({ database }: Engine, people: ImportedPerson[]): Promise<string[]> {
  const emails = compact(people.map(({ email }) => email));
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
  const rows = users.flatMap(({ id, orgId, email }) => (email ? [{ email, orgId, userId: id }] : []));
  if (rows.length === 0) return;
  const emails = rows.map(({ email }) => email);
  await tx.writeSql(async ({ db }) => {
    await db.deleteFrom('credentials').where('email', 'in', emails).where('orgId', 'is', null).execute();
    await db.insertInto('credentials').values(rows).execute();
  });
}

async function applyPlans(
  tx: Transaction,
  plans: PersonPlan[],
  { teams, importedValues }: PeopleState,
): Promise<void> {
  await claimEmails(
    tx,
    plans.flatMap(({ current, user }) => (current ? [] : [user])),
  );
  await importedValues.saveChanges(tx);
  const teamIds = uniq(plans.flatMap(({ user }) => user.teamIds));
  await tx.getMany('team', teamIds);
  for (const team of teams.getTeams(teamIds)) tx.upsert('team', team);
  for (const { current, user, managedTeamIds } of plans) {
    if (!current) tx.insert('user', user);
    else if (!isEqual(current, user)) await saveUser(tx, user);
    if (managedTeamIds.length > 0) tx.markAccessChanged([user.id]);
  }
}

function describeUser(user: User, teams: TeamDirectory, managedTeamIds: string[]): RecordDescription {
  const listTeamNames = (ids: string[]): string =>
    teams
      .getTeams(ids)
      .map(({ name }) => name)
      .join('; ');
  return {
    Name: user.displayName,
    Email: user.email ?? '',
    Phone: user.phone ?? '',
    Teams: listTeamNames(user.teamIds),
    Role: user.role,
    'Becomes manager of': listTeamNames(managedTeamIds),
  };
}

function getOutcome({ current, user, managedTeamIds }: PersonPlan): RowOutcome {
  return current && managedTeamIds.length > 0 ? 'updated' : compareWithStored(current, user);
}

export async function planPeople(
  tx: ReadTransaction,
  people: ImportedPerson[],
  context: ImportContext,
): Promise<ImportPlan> {
  const teams = await TeamDirectory.load(
    tx,
    people.flatMap(({ teamNames }) => teamNames),
  );
  const rows = await readContacts(tx, people, teams);
  const users = await UserDirectory.load(
    tx,
    rows.map(({ contact }) => contact),
  );
  const importedValues = await ImportedValues.load(tx, users.listIds());
  const state = {
    context,
    users,
    teams,
    importedValues,
    takenEmails: await listTakenEmails(context.engine, people),
  };
  const plans = rows.map((row) => catchRowError(() => planPerson(row, state)));
  return {
    outcomes: plans.map((plan) => ('reason' in plan ? plan : getOutcome(plan))),
    notes: plans.flatMap((plan, index) =>
      'notes' in plan ? plan.notes.map((note) => ({ index, ...note })) : [],
    ),
    createdIds: [],
    describeUpdate(index) {
      const plan = plans[index];
      if (!plan || 'reason' in plan || !plan.current) return undefined;
      return {
        before: describeUser(plan.current, teams, []),
        after: describeUser(plan.user, teams, plan.managedTeamIds),
      };
    },
    apply: (writeTx) =>
      applyPlans(
        writeTx,
        plans.filter((plan) => 'user' in plan),
        state,
      ),
  };
}
