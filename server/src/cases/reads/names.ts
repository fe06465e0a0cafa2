import { REDACTED_TEXT, type CaseEvent } from '@safety/core/cases/events';
import type { CaseEntry } from '@safety/core/cases/records';
import type { Person } from '@safety/core/emergencies/causes';
import { compact, uniq } from 'es-toolkit';
import { prepareStatement, type Connection } from '../../database/connection';

interface NameRow {
  id: string;
  name: string;
}

export type GetPerson = (userId: string) => Person;

/** The current names of what a log refers to by id. */
export interface LogNames {
  getPerson: GetPerson;
  getLinkLabel: (linkId: string) => string;
}

const READ_USER_NAMES = prepareStatement<NameRow>(
  'SELECT id, display_name AS name FROM users WHERE org_id = $1 AND id = ANY($2)',
);

// A link shares this much and no more: no reporter, position, phone number or kind of alarm.
const READ_LINK_LABELS = prepareStatement<NameRow>(`
  SELECT id, title AS name FROM incidents WHERE org_id = $1 AND id = ANY($2)
  UNION ALL SELECT id, subject_name FROM emergencies WHERE org_id = $1 AND id = ANY($2)`);

/** A record that has been deleted reads like redacted text. */
function createNameGetter(rows: NameRow[]): (id: string) => string {
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? REDACTED_TEXT;
}

export async function readPeople(
  connection: Connection,
  orgId: string,
  userIds: (string | null | undefined)[],
): Promise<GetPerson> {
  const getName = createNameGetter(
    await connection.execute(READ_USER_NAMES, [orgId, uniq(compact(userIds))]),
  );
  return (userId) => ({ userId, name: getName(userId) });
}

function listUserIds(event: CaseEvent): (string | undefined)[] {
  if (event.type === 'addressed') return [...event.handlerIds, ...event.excludedIds];
  if ('userId' in event) return [event.userId];
  if ('personId' in event) return [event.personId];
  return 'ownerId' in event ? [event.ownerId] : [];
}

export async function readLogNames(
  connection: Connection,
  orgId: string,
  entries: CaseEntry[],
): Promise<LogNames> {
  const userIds = entries.flatMap(({ authorId, event }) => [authorId, ...listUserIds(event)]);
  const linkIds = entries.flatMap(({ event }) => ('link' in event ? event.link.id : []));
  const [getPerson, labelRows] = await Promise.all([
    readPeople(connection, orgId, userIds),
    connection.execute(READ_LINK_LABELS, [orgId, linkIds]),
  ]);
  return { getPerson, getLinkLabel: createNameGetter(labelRows) };
}
