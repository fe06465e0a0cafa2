import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import { formatWelfareFlag } from '@safety/core/emergencies/welfare-flags';
import { idSchema } from '@safety/core/fields';
import { musterQuerySchema } from '@safety/core/history/endpoints';
import type { MusterMember, MusterReport } from '@safety/core/history/reports';
import { getTranslator } from '@safety/core/i18n';
import { findEffectiveAnswer } from '@safety/core/musters/answers';
import { boardGroupLabels, requestKindLabels } from '@safety/core/musters/messages';
import type { Answer, TeamRequest } from '@safety/core/musters/records';
import { formatAnswerLabel, getAssemblyPointName } from '@safety/core/musters/wording';
import { partition } from 'es-toolkit';
import type { z } from 'zod';
import { listMusters } from '../history/list-musters';
import { readMusterReport } from '../history/muster-report';
import { streamCsv, type CsvColumn } from './csv';
import { defineExport, timeZoneField } from './export-route';
import { readPages, type RunRead } from './pages';

const t = getTranslator('en');

const musterExportQuerySchema = musterQuerySchema.extend({
  requestId: idSchema.optional().describe('Exports this one request, whatever the other filters'),
});
type MusterExportQuery = z.output<typeof musterExportQuerySchema>;

/** One person on one request's board. */
interface BoardRow {
  request: TeamRequest;
  name: string;
  status: string;
  userId?: string;
  answer?: Partial<Answer>;
  lateAnswer?: Answer;
  alarm?: MusterMember['alarm'];
}

const COLUMNS: CsvColumn<BoardRow>[] = [
  { header: 'Started', getTimestamp: ({ request }) => request.createdAt },
  { header: 'Kind', getValue: ({ request }) => t(requestKindLabels[request.kind]) },
  { header: 'Drill', getValue: ({ request }) => request.drill },
  { header: 'Message', getValue: ({ request }) => request.message },
  { header: 'Started by', getValue: ({ request }) => request.createdByName },
  { header: 'Closed', getTimestamp: ({ request }) => request.closedAt },
  { header: 'Person', getValue: ({ name }) => name },
  { header: 'Status', getValue: ({ status }) => status },
  { header: 'Answered', getTimestamp: ({ answer }) => answer?.at },
  {
    header: 'Assembly point',
    getValue: ({ request, answer }) => getAssemblyPointName(request, answer?.assemblyPointId ?? null),
  },
  { header: 'Marked by', getValue: ({ answer }) => answer?.markedByName },
  { header: 'Reason', getValue: ({ answer }) => answer?.reason },
  { header: 'Late answer', getValue: ({ lateAnswer }) => lateAnswer && formatAnswerLabel(lateAnswer, t) },
  { header: 'Late answer given', getTimestamp: ({ lateAnswer }) => lateAnswer?.at },
  { header: 'Request id', getValue: ({ request }) => request.id },
  { header: 'Person id', getValue: ({ userId }) => userId },
  { header: 'Late reason', getValue: ({ lateAnswer }) => lateAnswer?.reason },
  { header: 'Emergency', getValue: ({ alarm }) => alarm && formatWelfareFlag(alarm, t) },
];

function listBoardRows({ request, members, visitors }: MusterReport): BoardRow[] {
  const memberRows = members.map(({ userId, name, group, answers, alarm }) => {
    const [lateAnswer, answer] = partition(answers, ({ late }) => late).map(findEffectiveAnswer);
    return { request, userId, name, status: t(boardGroupLabels[group]), answer, lateAnswer, alarm };
  });
  const visitorRows = visitors.map(({ name, late, at, assemblyPointId }) => ({
    request,
    name,
    status: late ? 'Visitor, added after closing' : 'Visitor',
    answer: { at, assemblyPointId },
  }));
  return [...memberRows, ...visitorRows];
}

/** Holds one board in memory at a time. */
async function* readBoards(
  runRead: RunRead,
  { requestId, ...query }: MusterExportQuery,
): AsyncGenerator<BoardRow[]> {
  const pages = requestId ? [[{ id: requestId }]] : readPages(runRead, listMusters, query);
  for await (const requests of pages) {
    for (const { id } of requests)
      yield listBoardRows(await runRead((connection, viewer) => readMusterReport(connection, viewer, id)));
  }
}

export const musterExport = defineExport({
  kind: 'musters',
  taskName: 'exports.musters',
  format: 'csv',
  summary:
    'Export the musters and check-in requests of the teams that the caller manages, one row per person',
  roles: TEAM_MANAGER_ROLES,
  query: musterExportQuerySchema.extend(timeZoneField),
  streamText: (runRead, query) => streamCsv(COLUMNS, readBoards(runRead, query), query.timeZone),
});
