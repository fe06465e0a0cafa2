import { formatAuditAction } from '@safety/core/audit-labels';
import type { AuditQuery } from '@safety/core/history/endpoints';
import type { AuditEntry } from '@safety/core/history/reports';
import { listAuditEntries } from '../history/list-audit-entries';
import { streamCsv, type CsvColumn } from './csv';
import { readPages, type RunRead } from './pages';

const COLUMNS: CsvColumn<AuditEntry>[] = [
  { header: 'Received', getTimestamp: ({ receivedAt }) => receivedAt },
  { header: 'Done', getTimestamp: ({ issuedAt }) => issuedAt },
  { header: 'Person', getValue: ({ userName }) => userName ?? 'Operator' },
  { header: 'Action', getValue: formatAuditAction },
  { header: 'Outcome', getValue: ({ outcome }) => outcome },
  { header: 'Command', getValue: ({ command }) => command },
  { header: 'Record type', getValue: ({ recordType }) => recordType },
  { header: 'Record id', getValue: ({ recordId }) => recordId },
  { header: 'Person id', getValue: ({ userId }) => userId },
];

export function streamAuditCsv(
  runRead: RunRead,
  query: AuditQuery,
  timeZone: string,
): AsyncGenerator<string> {
  return streamCsv(COLUMNS, readPages(runRead, listAuditEntries, query), timeZone);
}
