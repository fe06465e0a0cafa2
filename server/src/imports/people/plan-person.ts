import { randomUUID } from 'node:crypto';
import { teamInputSchema, userInputSchema } from '@safety/core/accounts/commands';
import { normalizePhoneNumber } from '@safety/core/accounts/phone-numbers';
import type { Team, User } from '@safety/core/accounts/records';
import type { ImportOffer } from '@safety/core/imports/report';
import type { Role } from '@safety/core/viewer';
import { compact, union } from 'es-toolkit';
import { buildUser } from '../../accounts/users';
import { quoteValue, RowError } from '../../formats/row-error';
import { getNameKey } from '../../formats/values/text';
import type { ImportedValues } from '../history/imported-values';
import type { ImportContext } from '../importer';
import type { Contact } from './aliases';
import type { ImportedPerson } from './read-person';
import type { TeamDirectory } from './team-directory';
import type { UserDirectory } from './user-directory';

/** Each can do all that the one before it can. */
const ROLE_ORDER: Role[] = ['worker', 'responder', 'manager', 'admin'];

export interface PersonRow {
  person: ImportedPerson;
  contact: Contact;
}

export interface PeopleState {
  context: ImportContext;
  users: UserDirectory;
  teams: TeamDirectory;
  importedValues: ImportedValues;
  /** Those of the rows' addresses that some account has, in any organization. */
  takenEmails: string[];
}

export interface PersonPlan {
  current: User | undefined;
  user: User;
  /** The teams whose manager the user becomes. */
  managedTeamIds: string[];
  notes: { note: string; offer?: ImportOffer }[];
}

/** A person with an email address is still worth adding without a phone number. */
function checkPhone({ person: { phoneText }, contact }: PersonRow): PersonPlan['notes'] {
  if (!phoneText || contact.phone) return [];
  const [fault, advice] = /\dE\+?\d+$/i.test(phoneText)
    ? ['that a spreadsheet has rounded, like 2.547E+11,', 'Format the column as text.']
    : [
        'that cannot be read',
        'Write it like +254 700 123456, or set the country of phone numbers on the team or organization.',
      ];
  if (!contact.email)
    throw new RowError(
      `A phone number ${fault} is this person's only contact: ${quoteValue(phoneText)}. ${advice}`,
    );
  return [{ note: `A phone number ${fault} is left out. ${advice}` }];
}

function chooseRole(
  user: User,
  role: Role | undefined,
  { importedValues }: PeopleState,
  notes: PersonPlan['notes'],
): Role {
  if (!role || role === user.role) return user.role;
  if (user.role === 'admin')
    throw new RowError(
      'This person is an admin, and an import never demotes an admin. Change the role on the People page.',
    );
  const isPromotion = ROLE_ORDER.indexOf(role) > ROLE_ORDER.indexOf(user.role);
  if (isPromotion) notes.push({ note: `The file grants the role ${role}.` });
  // Without an earlier import to compare with, the file may be older than the promotion.
  if (isPromotion || importedValues.hasField(user.id, 'role')) return role;
  notes.push({ note: 'A role that was given here is not lowered. Change it on the People page.' });
  return user.role;
}

/** What `saveUser` would refuse, since applying a plan must not throw. */
function assertSavable(user: User, current: User | undefined, { takenEmails }: PeopleState): void {
  if (!userInputSchema.shape.teamIds.safeParse(user.teamIds).success)
    throw new RowError('This person would be in too many teams.');
  if (!user.email && user.role === 'admin') throw new RowError('An admin needs an email address.');
  if (user.email && user.email !== current?.email && takenEmails.includes(user.email))
    throw new RowError('Another account already uses this email address.');
}

function planManagedTeams(
  { role, teamNames }: ImportedPerson,
  user: User,
  { context, teams, importedValues }: PeopleState,
  notes: PersonPlan['notes'],
): string[] {
  const changes = importedValues.pickChanged(user.id, { managedTeams: teamNames.map(getNameKey).sort() });
  if (role !== 'manager' || user.role !== 'manager' || !user.active || !changes.managedTeams) return [];
  const managedTeams = compact(teamNames.map((name) => teams.findByName(name)))
    .filter(({ id, managerIds }) => user.teamIds.includes(id) && !managerIds.includes(user.id))
    .map((team): Team => ({ ...team, managerIds: [...team.managerIds, user.id] }))
    .filter(({ managerIds }) => teamInputSchema.shape.managerIds.safeParse(managerIds).success);
  const { assignManagers } = context.options;
  if (managedTeams.length > 0) {
    const note = assignManagers
      ? 'A manager becomes a manager of their teams, and so sees where their members are.'
      : 'A manager is only a member of their teams, and gets none of their alerts. You can make them the manager (--assign-managers on the command line).';
    notes.push({ note, offer: 'assignManagers' });
  }
  if (!assignManagers) return [];
  importedValues.stageValues(user.id, changes);
  return managedTeams.map((team) => teams.putTeam(team).id);
}

/** Applies the values that have changed in the file, and records the result in `state`. Throws a `RowError`. */
export function planPerson(row: PersonRow, state: PeopleState): PersonPlan {
  const { person, contact } = row;
  const { context, users, teams, importedValues } = state;
  const notes = checkPhone(row);
  const current = users.findUser(contact);
  if (current?.departure)
    throw new RowError(
      'This person was removed from the organization, and an import brings nobody back. If they have returned, add them on the People page.',
    );

  const base = current ?? buildUser({ ...contact, id: randomUUID(), orgId: context.orgId, role: 'worker' });
  const changes = importedValues.pickChanged(base.id, {
    email: person.email,
    displayName: person.displayName,
    phone: contact.phone ?? undefined,
    role: person.role,
    teams: person.teamNames.length > 0 ? person.teamNames.map(getNameKey).sort() : undefined,
  });
  const teamNames = changes.teams ? person.teamNames : [];
  const teamIds = teamNames.map((name) => (teams.findByName(name) ?? teams.draftTeam(name)).id);
  const isSameNumber = changes.phone === normalizePhoneNumber(base.phone ?? '');
  const user = {
    ...base,
    email: base.email ?? changes.email ?? null,
    displayName: changes.displayName ?? base.displayName,
    phone: isSameNumber ? base.phone : (changes.phone ?? base.phone),
    role: chooseRole(base, changes.role, state, notes),
    teamIds: union(base.teamIds, teamIds),
  };
  assertSavable(user, current, state);

  users.putUser(user);
  importedValues.stageValues(user.id, changes);
  return { current, user, notes, managedTeamIds: planManagedTeams(person, user, state, notes) };
}
