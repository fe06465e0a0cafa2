import { formatAuditAction } from '@safety/core/audit-labels';
import { auditQuerySchema } from '@safety/core/history/endpoints';
import type { AuditEntry } from '@safety/core/history/reports';
import { listAuditEntries } from '../history/list-audit-entries';
import { streamCsv, type CsvColumn } from './csv';
import { defineExport, timeZoneField } from './export-route';
import { readPages } from './pages';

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

export const auditLogExport = defineExport({
  kind: 'audit-log',
  taskName: 'exports.auditLog',
  format: 'csv',
  summary: 'Export the audit log',
  roles: ['admin'],
  query: auditQuerySchema.extend(timeZoneField),
  streamText: (runRead, query) =>
    streamCsv(COLUMNS, readPages(runRead, listAuditEntries, query), query.timeZone),
});
