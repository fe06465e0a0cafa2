import { caseKindNames } from '@safety/core/cases/messages';
import type { Case } from '@safety/core/cases/records';
import type { CaseDetails, CaseSummary } from '@safety/core/cases/views';
import type { Viewer } from '@safety/core/viewer';
import { orderBy } from 'es-toolkit';
import type { Connection } from '../../database/connection';
import { createNotFoundProblem } from '../../engine/writes/transaction';
import { isMember, readAsMember, readVisibleLog, readVisibleState } from '../access';
import { readLogNames, readPeople, type GetPerson } from './names';
import { presentPeople } from './people';
import { presentLog } from './present-log';
import { listReads } from './readers';

/** Until it is renamed, a confidential report has a title in its reporter's language. */
function translateTitle({ kind, title }: Case, { language }: Viewer): string {
  const defaultTitles = caseKindNames.confidential;
  const isDefault = kind === 'confidential' && Object.values<unknown>(defaultTitles).includes(title);
  return isDefault ? defaultTitles[language] : title;
}

export function summarizeCase(record: Case, viewer: Viewer, getPerson: GetPerson): CaseSummary {
  const { id, kind, memberIds, openedAt, updatedAt, reporterId } = record;
  return {
    id,
    memberIds,
    kind,
    title: translateTitle(record, viewer),
    openedAt,
    updatedAt,
    reporter: reporterId ? getPerson(reporterId) : null,
    isClosed: record.closure !== null,
    linkIds: record.links.map((link) => link.id),
    openActionCount: record.actions.filter(({ doneAt }) => !doneAt).length,
  };
}

export async function listCases(connection: Connection, viewer: Viewer): Promise<CaseSummary[]> {
  const storedCases = await connection.selectVisible(viewer, 'case').selectAll().execute();
  const records = await Promise.all(
    storedCases.map((stored) => readVisibleState(connection, viewer, stored)),
  );
  const reporterIds = records.map(({ reporterId }) => reporterId);
  const getPerson = await readPeople(connection, viewer.orgId, reporterIds);
  const summaries = records
    .filter((record) => isMember(record, viewer.userId))
    .map((record) => summarizeCase(record, viewer, getPerson));
  return orderBy(summaries, ['isClosed', 'updatedAt', 'id'], ['asc', 'desc', 'asc']);
}

export async function readCase(
  connection: Connection,
  viewer: Viewer,
  id: string,
  readAt: string,
): Promise<CaseDetails> {
  const { record, entries } = await readVisibleLog(
    connection,
    viewer,
    await readAsMember(connection, viewer, id),
  );
  if (!isMember(record, viewer.userId)) throw createNotFoundProblem('case');
  const [names, reads] = await Promise.all([
    readLogNames(connection, viewer.orgId, entries),
    listReads(connection, viewer, id),
  ]);
  const { getPerson, getLinkLabel } = names;
  const otherReads = reads.filter(({ userId }) => userId !== viewer.userId);

  return {
    ...summarizeCase(record, viewer, getPerson),
    members: record.memberIds.map(getPerson),
    excluded: record.excludedIds.map(getPerson),
    readers: [...otherReads, { userId: viewer.userId, readAt }].map((read) => ({
      ...read,
      ...getPerson(read.userId),
    })),
    links: record.links.map((link) => ({ ...link, label: getLinkLabel(link.id) })),
    people: await presentPeople(connection, viewer, record, getPerson),
    actions: record.actions.map(({ createdAt, ...action }) => ({
      ...action,
      owner: action.ownerId ? getPerson(action.ownerId) : null,
    })),
    closure: record.closure,
    entries: presentLog(entries, names),
    readAt,
  };
}
