import { emailSchema } from '@safety/core/accounts/commands';
import { nameSchema, phoneNumberSchema } from '@safety/core/fields';
import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { ROLES, type Role } from '@safety/core/viewer';
import { compact, uniqBy } from 'es-toolkit';
import type { ImportEntry } from '../../formats/import-entry';
import { createEntry, parseValue, quoteValue, RowError } from '../../formats/row-error';
import { readTableEntries, type Table } from '../../formats/sheets/find-table';
import { MappedTable, type RowValues } from '../../formats/sheets/mapped-table';
import { cleanName, foldText, getNameKey, normalizeDigits, omitPlaceholder } from '../../formats/values/text';
import type { ImportContext, Importer } from '../importer';
import { PERSON_FIELDS, type PersonField } from './fields';
import { planPeople, type ImportedPerson } from './plan-people';

type Values = RowValues<PersonField>;

const AFFIRMATIVE = /^(?:yes|y|true|1|oui|s[ií])$/i;
const INACTIVE_STATUS =
  /^(?:no|n|false|0|inactive|disabled|blocked|suspended|archived|deactivated|deprovisioned|terminated)$/i;

function isDisabled({ blocked, status }: Values): boolean {
  // Entra's template heads one column "Block sign in (Yes/No) [accountEnabled]", where "No" means enabled.
  return blocked ? AFFIRMATIVE.test(blocked) : INACTIVE_STATUS.test(status);
}

function readEmail(values: Values): string {
  const text = values.email || values.userName;
  if (!text) throw new RowError('The row has no email address.');
  const address = /<([^<>]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
  return parseValue(emailSchema, address.normalize(), `${quoteValue(text)} is not an email address.`);
}

function readDisplayName({ displayName, firstName, lastName }: Values): string | undefined {
  // Beside a surname column and no other, "Name" holds the first name.
  const isFullName = displayName && (firstName || foldText(displayName).includes(foldText(lastName)));
  const name = cleanName(isFullName ? displayName : `${firstName || displayName} ${lastName}`);
  return name ? parseValue(nameSchema, name, `The name ${quoteValue(name)} is too long.`) : undefined;
}

/** A person is still worth adding without a phone number, so an unreadable one is only noted. */
function readPhone(values: Values, notes: string[]): string | undefined {
  const text = normalizeDigits(omitPlaceholder(values.mobilePhone) || omitPlaceholder(values.phone)).replace(
    /^'/,
    '',
  );
  const phone = text ? phoneNumberSchema.safeParse(text).data : undefined;
  if (text && !phone) {
    notes.push(
      /\dE\+?\d+$/i.test(text)
        ? 'A phone number that a spreadsheet has rounded, like 2.547E+11, is left out. Format the column as text.'
        : 'A phone number that cannot be read is left out. Write one number, like +254 700 123456.',
    );
  }
  if (phone && !phone.startsWith('+'))
    notes.push('A phone number has no "+" and country code, so text messages may not reach it.');
  return phone;
}

function readRole(text: string, notes: string[]): Role | undefined {
  const role = ROLES.find((candidate) => candidate === text.toLowerCase());
  if (text && !role)
    notes.push(`A role other than ${ROLES.join(', ')} is ignored. A new person then becomes a worker.`);
  if (role && role !== 'worker') notes.push(`The file grants the role ${role}.`);
  return role;
}

function readPerson(values: Values, notes: string[]): ImportedPerson {
  const email = readEmail(values);
  const displayName = readDisplayName(values);
  if (!displayName) notes.push('A new person without a name is named after their email address.');
  const teamNames = uniqBy(compact(omitPlaceholder(values.team).split(';').map(cleanName)), getNameKey);
  return {
    email,
    displayName,
    phone: readPhone(values, notes),
    role: readRole(values.role, notes),
    teamNames: teamNames.map((name) =>
      parseValue(nameSchema, name, `The team name ${quoteValue(name)} is too long.`),
    ),
  };
}

async function* readPeople(
  rawTable: Table,
  { options }: ImportContext,
): AsyncGenerator<ImportEntry<ImportedPerson>> {
  const table = new MappedTable(rawTable, PERSON_FIELDS, options.columns);
  yield { format: `Staff list (${rawTable.sheet.syntax})`, mapping: table.getMapping() };
  if (!table.hasField('email') && !table.hasField('userName'))
    throw table.createMissingColumnProblem('the email address', 'email');
  yield* table.listUnusedColumnNotes();
  for await (const row of table.readRows()) {
    if ('reason' in row) yield row;
    else if (isDisabled(row.values))
      yield {
        row: row.row,
        reason:
          'The account is blocked or inactive in the file. An import deactivates nobody: do that on the People page.',
      };
    else yield createEntry(row.row, (notes) => readPerson(row.values, notes));
  }
}

export const peopleImporter: Importer<ImportedPerson> = {
  // A changed name or team also rewrites the person's other records.
  chunkSize: 50,
  maxItemCount: IMPORT_LIMITS.people,
  readEntries: (file, context) =>
    readTableEntries(file, Object.values(PERSON_FIELDS), context.options, (table) =>
      readPeople(table, context),
    ),
  planItems: planPeople,
  describeItem: ({ displayName = '', email, phone = '', teamNames, role = '' }) => ({
    Name: displayName,
    Email: email,
    Phone: phone,
    Teams: teamNames.join('; '),
    Role: role,
  }),
  getKey: ({ email }) => ({ label: 'email address', value: email }),
};
