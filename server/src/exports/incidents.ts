import { EXPORT_FORMATS } from '@safety/core/exports/formats';
import {
  INCIDENT_EXPORT_COLUMNS,
  toIncidentExportFeature,
  toIncidentExportRow,
} from '@safety/core/imports/incident-export';
import { incidentQuerySchema, type IncidentQuery } from '@safety/core/incidents/endpoints';
import type { Category, Incident } from '@safety/core/incidents/records';
import { ROLES } from '@safety/core/viewer';
import { invariant, keyBy } from 'es-toolkit';
import { listIncidents, type PageRequest } from '../incidents/list-incidents';
import { formatCsvHeader, formatCsvRows } from './csv';
import { defineExport } from './export-route';
import { EXPORT_PAGE_SIZE, type RunRead } from './pages';

async function* readIncidentPages<Item>(
  runRead: RunRead,
  query: IncidentQuery,
  toItem: (incident: Incident, category: Category) => Item,
): AsyncGenerator<Item[]> {
  const request: PageRequest = { limit: EXPORT_PAGE_SIZE };
  do {
    const { items, hasMore, categories } = await runRead(async (connection, viewer) => ({
      ...(await listIncidents(connection, viewer, query, request)),
      categories: await connection.selectVisible(viewer, 'category').selectAll().execute(),
    }));
    const categoriesById = keyBy(categories, ({ id }) => id);
    yield items.map((incident) => {
      const category = categoriesById[incident.categoryId];
      invariant(category, `Category ${incident.categoryId} of incident ${incident.id} does not exist`);
      return toItem(incident, category);
    });
    request.after = hasMore ? items.at(-1) : undefined;
  } while (request.after);
}

async function* streamIncidentCsv(runRead: RunRead, query: IncidentQuery): AsyncGenerator<string> {
  yield formatCsvHeader(INCIDENT_EXPORT_COLUMNS);
  for await (const rows of readIncidentPages(runRead, query, toIncidentExportRow))
    yield formatCsvRows(rows.map((row) => INCIDENT_EXPORT_COLUMNS.map((column) => row[column])));
}

async function* streamIncidentGeoJson(runRead: RunRead, query: IncidentQuery): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '';
  for await (const features of readIncidentPages(runRead, query, toIncidentExportFeature)) {
    if (features.length === 0) continue;
    yield separator + features.map((feature) => `\n${JSON.stringify(feature)}`).join(',');
    separator = ',';
  }
  yield '\n]}\n';
}

export const INCIDENT_EXPORTERS = { csv: streamIncidentCsv, geojson: streamIncidentGeoJson };

export const incidentExports = EXPORT_FORMATS.incidents.map((format) =>
  defineExport({
    kind: 'incidents',
    taskName: 'exports.incidents',
    format,
    summary: 'Export the incidents that the caller may see',
    roles: ROLES,
    query: incidentQuerySchema,
    streamText: INCIDENT_EXPORTERS[format],
  }),
);
