import { emailSchema } from '@safety/core/accounts/commands';
import { nameSchema } from '@safety/core/fields';
import { ROLES, type Role } from '@safety/core/viewer';
import { compact, uniqBy } from 'es-toolkit';
import { parseValue, quoteValue, RowError } from '../../formats/row-error';
import type { RowValues } from '../../formats/sheets/field-mapping';
import {
  cleanName,
  foldText,
  getNameKey,
  normalizeDigits,
  normalizeName,
  omitPlaceholder,
} from '../../formats/values/text';
import { isNo, isYes } from '../../formats/values/yes-no';
import type { PersonField } from './fields';

type Values = RowValues<PersonField>;

/** A field that the file leaves empty is undefined, and keeps its current value. */
export interface ImportedPerson {
  email?: string;
  displayName?: string;
  /** As typed. Reading a national number takes the country of the person's teams. */
  phoneText?: string;
  role?: Role;
  /** Added to the person's current teams. */
  teamNames: string[];
}

const ACTIVE_STATUS = /^(?:active|enabled|current|employed|actif|activee|activ[ao]|habilitad[ao]|نشط|مفعل)$/;
/** Before a second number, but not inside one such as "+49 30/1234567". */
const SECOND_NUMBER = /^((?:\D*\d){8}.*?)(?:[/,;|\n]| (?:or|ou|o) )(?:\D*\d){8}/s;
const MAX_PHONE_LENGTH = 100;
const MAX_TEAM_NAMES = 100;

/** Only a word that is known to mean so counts as active. */
function assertActive({ blocked, status }: Values): void {
  const isActiveStatus = isYes(status) || ACTIVE_STATUS.test(normalizeName(status));
  const [text] = compact([!isNo(blocked) && blocked, !isActiveStatus && status]);
  if (text)
    throw new RowError(
      `The file does not show this account as active: it says ${quoteValue(text)}. An import deactivates nobody: do that on the People page.`,
    );
}

/** A user name that is no address is left out, so that the person can still be added by their phone number. */
function readEmail({ email, userName }: Values): string | undefined {
  const text = omitPlaceholder(email) || (userName.includes('@') ? userName : '');
  if (!text) return undefined;
  const address = /<([^<>]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
  return parseValue(emailSchema, address.normalize(), `${quoteValue(text)} is not an email address.`);
}

function readDisplayName({ displayName, firstName, lastName }: Values): string | undefined {
  // Beside a surname column and no other, "Name" holds the first name.
  const isFullName = displayName && (firstName || foldText(displayName).includes(foldText(lastName)));
  const name = cleanName(isFullName ? displayName : `${firstName || displayName} ${lastName}`);
  return name ? parseValue(nameSchema, name, `The name ${quoteValue(name)} is too long.`) : undefined;
}

function readPhoneText({ mobilePhone, phone }: Values, notes: string[]): string | undefined {
  const cell = (omitPlaceholder(mobilePhone) || omitPlaceholder(phone)).slice(0, MAX_PHONE_LENGTH);
  const text = normalizeDigits(cell).replace(/^'/, '');
  const firstNumber = SECOND_NUMBER.exec(text)?.[1];
  if (firstNumber) notes.push('Of several phone numbers, the first is used.');
  return (firstNumber ?? text).trim() || undefined;
}

function readRole(text: string, notes: string[]): Role | undefined {
  const role = ROLES.find((candidate) => candidate === text.toLowerCase());
  if (text && !role)
    notes.push(`A role other than ${ROLES.join(', ')} is ignored. A new person then becomes a worker.`);
  return role;
}

export function readPerson(values: Values, notes: string[]): ImportedPerson {
  assertActive(values);
  const email = readEmail(values);
  const phoneText = readPhoneText(values, notes);
  const displayName = readDisplayName(values);
  if (!email && !phoneText) throw new RowError('The row has neither an email address nor a phone number.');
  if (!email && !displayName) throw new RowError('A person without an email address needs a name.');
  if (!displayName) notes.push('A new person without a name is named after their email address.');
  const teamNames = uniqBy(compact(omitPlaceholder(values.team).split(';').map(cleanName)), getNameKey);
  if (teamNames.length > MAX_TEAM_NAMES)
    throw new RowError(`The row names more than ${MAX_TEAM_NAMES} teams.`);
  return {
    email,
    displayName,
    phoneText,
    role: readRole(values.role, notes),
    teamNames: teamNames.map((name) =>
      parseValue(nameSchema, name, `The team name ${quoteValue(name)} is too long.`),
    ),
  };
}
