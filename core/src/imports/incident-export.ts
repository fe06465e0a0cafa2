import { omit } from 'es-toolkit';
import type { Category, Incident } from '../incidents/records';

/** The columns of the incident export, in order. The importer recognizes the export by them. */
export const INCIDENT_EXPORT_COLUMNS = [
  'id',
  'occurredAt',
  'title',
  'category',
  'severity',
  'parties',
  'lat',
  'lng',
  'countryCode',
  'nearestTown',
  'notes',
  'status',
  'reason',
  'reportedAt',
  'reporterName',
  'sourceName',
  'sourceId',
  'sourceUrl',
  'inForceUntil',
  'categoryDefinition',
  'updates',
  'area',
  'impact',
  'injuredCount',
] as const;
export type IncidentExportColumn = (typeof INCIDENT_EXPORT_COLUMNS)[number];
export type IncidentExportRow = Record<IncidentExportColumn, string | number | null>;

export interface IncidentExportFeature {
  type: 'Feature';
  id: string;
  geometry: { type: 'Point'; coordinates: [lng: number, lat: number] };
  properties: Omit<IncidentExportRow, 'lat' | 'lng'>;
}

/** `incident` must already be redacted for the viewer. A CSV writer passes each string to `addFormulaGuard`. */
export function toIncidentExportRow(incident: Incident, category: Category): IncidentExportRow {
  return {
    id: incident.id,
    occurredAt: incident.occurredAt,
    title: incident.title,
    category: category.name,
    severity: incident.severity,
    parties: incident.parties.join(', '),
    lat: incident.lat,
    lng: incident.lng,
    countryCode: incident.countryCode,
    nearestTown: incident.locality?.town ?? null,
    notes: incident.notes,
    status: incident.status,
    reason: incident.reason,
    reportedAt: incident.reportedAt,
    reporterName: incident.reporterName,
    sourceName: incident.source?.name ?? null,
    sourceId: incident.source?.externalId ?? null,
    sourceUrl: incident.source?.url ?? null,
    inForceUntil: incident.inForceUntil,
    categoryDefinition: category.definition,
    updates: incident.updates.length > 0 ? JSON.stringify(incident.updates) : null,
    area: incident.area && JSON.stringify(incident.area),
    impact: incident.impact,
    injuredCount: incident.injuredCount,
  };
}

/** GeoJSON carries no formula guard. */
export function toIncidentExportFeature(incident: Incident, category: Category): IncidentExportFeature {
  return {
    type: 'Feature',
    id: incident.id,
    geometry: { type: 'Point', coordinates: [incident.lng, incident.lat] },
    properties: omit(toIncidentExportRow(incident, category), ['lat', 'lng']),
  };
}
