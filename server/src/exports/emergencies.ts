import { KIND_NAMES, messages, OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { emergencyQuerySchema, HISTORY_ROLES } from '@safety/core/history/endpoints';
import type { EmergencySummary } from '@safety/core/history/reports';
import { getTranslator } from '@safety/core/i18n';
import { SECOND_MS } from '@safety/core/time';
import { capitalize } from 'es-toolkit';
import { listEmergencies } from '../history/list-emergencies';
import { streamCsv, type CsvColumn } from './csv';
import { defineExport, timeZoneField } from './export-route';
import { readPages } from './pages';

const t = getTranslator('en');

function formatOutcome({ supersededById, outcome }: EmergencySummary): string | null {
  return supersededById ? t(messages.superseded) : outcome && t(OUTCOME_NAMES[outcome]);
}

const COLUMNS: CsvColumn<EmergencySummary>[] = [
  { header: 'Opened', getTimestamp: ({ openedAt }) => openedAt },
  { header: 'Person', getValue: ({ subjectName }) => subjectName },
  { header: 'Kind', getValue: ({ kind }) => t(KIND_NAMES[kind]) },
  { header: 'Drill', getValue: ({ drill }) => drill },
  {
    header: 'State',
    getValue: ({ state, supersededById }) => (supersededById ? 'Superseded' : capitalize(state)),
  },
  { header: 'Acknowledged by', getValue: ({ acknowledgedByName }) => acknowledgedByName },
  {
    header: 'Seconds to acknowledge',
    getValue: ({ timeToAcknowledgeMs }) => timeToAcknowledgeMs && Math.round(timeToAcknowledgeMs / SECOND_MS),
  },
  { header: 'Closed', getTimestamp: ({ closedAt }) => closedAt },
  { header: 'Outcome', getValue: formatOutcome },
  { header: 'Emergency id', getValue: ({ id }) => id },
  { header: 'Superseded by id', getValue: ({ supersededById }) => supersededById },
];

export const emergencyExport = defineExport({
  kind: 'emergencies',
  taskName: 'exports.emergencies',
  format: 'csv',
  summary: 'Export the emergencies that alerted the caller or concern people they manage',
  roles: HISTORY_ROLES,
  query: emergencyQuerySchema.extend(timeZoneField),
  streamText: (runRead, query) =>
    streamCsv(COLUMNS, readPages(runRead, listEmergencies, query), query.timeZone),
});
