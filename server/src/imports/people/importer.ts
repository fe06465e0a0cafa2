import { normalizePhoneNumber } from '@safety/core/accounts/phone-numbers';
import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import type { ImportEntry } from '../../formats/import-entry';
import { readRowEntries } from '../../formats/sheets/data-rows';
import { readTableEntries, type Table } from '../../formats/sheets/find-table';
import { getNameKey } from '../../formats/values/text';
import { recallMapping } from '../history/earlier-imports';
import type { ImportContext, Importer } from '../importer';
import { PERSON_FIELDS } from './fields';
import { planPeople } from './plan-people';
import { readPerson, type ImportedPerson } from './read-person';

async function* readPeople(
  table: Table,
  fileName: string,
  context: ImportContext,
): AsyncGenerator<ImportEntry<ImportedPerson>[]> {
  yield [{ format: `Staff list (${table.sheet.syntax})` }];
  const mapping = yield* recallMapping({ kind: 'people', fileName, table, fields: PERSON_FIELDS }, context);
  if (!mapping.hasField('userName') && !mapping.hasField('mobilePhone'))
    mapping.assertAnyField('the email address or the phone number', 'email', 'phone');
  yield mapping.listNotes();
  // Entra's template heads one column "Block sign in (Yes/No) [accountEnabled]", where "No" means enabled.
  const overrides = mapping.getColumn('status') === mapping.getColumn('blocked') ? { status: '' } : {};
  yield* readRowEntries(table, (cells, notes) =>
    readPerson({ ...mapping.readValues(cells), ...overrides }, notes),
  );
}

export const peopleImporter: Importer<ImportedPerson> = {
  optionNames: ['columns', 'worksheet', 'assignManagers'],
  // A changed name or team also rewrites the person's other records.
  chunkSize: 50,
  maxItemCount: IMPORT_LIMITS.people,
  readEntries: (file, context) =>
    readTableEntries(file, Object.values(PERSON_FIELDS), context.options, (table) =>
      readPeople(table, file.name, context),
    ),
  planItems: planPeople,
  describeItem: ({ displayName = '', email = '', phoneText = '', teamNames, role = '' }) => ({
    Name: displayName,
    Email: email,
    Phone: normalizePhoneNumber(phoneText) ?? phoneText,
    Teams: teamNames.join('; '),
    Role: role,
  }),
  getKey: ({ email, phoneText = '', displayName = '' }) =>
    email
      ? { label: 'email address', value: email }
      : { label: 'name and phone number', value: phoneText.replace(/\D/g, '') + getNameKey(displayName) },
};
