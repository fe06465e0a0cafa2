import type { User } from '@safety/core/accounts/records';
import { emptySchema } from '@safety/core/fields';
import type { PageRequest, ResultPage } from '@safety/core/history/endpoints';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import { createPage, matchAll } from '../history/query-parts';
import { streamCsv, type CsvColumn } from './csv';
import { defineExport } from './export-route';
import { readPages } from './pages';

const USER_FIELDS = ['id', 'displayName', 'email', 'phone', 'role', 'active', 'language'] as const;

type PersonRow = Pick<User, (typeof USER_FIELDS)[number]> & { teamNames: string[] };

/** The people import recognizes these headers. */
const COLUMNS: CsvColumn<PersonRow>[] = [
  { header: 'Name', getValue: ({ displayName }) => displayName },
  { header: 'Email', getValue: ({ email }) => email },
  { header: 'Phone', getValue: ({ phone }) => phone },
  { header: 'Role', getValue: ({ role }) => role },
  { header: 'Teams', getValue: ({ teamNames }) => teamNames.join('; ') },
  { header: 'Active', getValue: ({ active }) => active },
  { header: 'Language', getValue: ({ language }) => language },
  { header: 'Person id', getValue: ({ id }) => id },
];

async function listPeople(
  connection: Connection,
  viewer: Viewer,
  _query: undefined,
  { limit, cursor }: PageRequest,
): Promise<ResultPage<PersonRow>> {
  const users = connection.selectVisible(viewer, 'user');
  const teamNames = sql<string[]>`ARRAY(
    SELECT name FROM teams WHERE teams.org_id = users.org_id AND teams.id = ANY(users.team_ids) ORDER BY name)`;
  const rows = await users
    .select([...USER_FIELDS, teamNames.as('teamNames')])
    .where('departure', 'is', null)
    .where(
      matchAll([
        cursor && sql`(display_name, id) > ${users.select(['displayName', 'id']).where('id', '=', cursor)}`,
      ]),
    )
    .orderBy('displayName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit);
}

export const peopleExport = defineExport({
  kind: 'people',
  taskName: 'exports.people',
  format: 'csv',
  summary: 'Export the people of the organization, except those who have been removed',
  roles: ['admin'],
  query: emptySchema,
  streamText: (runRead) => streamCsv(COLUMNS, readPages(runRead, listPeople, undefined), 'UTC'),
});
