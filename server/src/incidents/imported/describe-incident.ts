import { formatCoordinates } from '@safety/core/formatting';
import type { Incident } from '@safety/core/incidents/records';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { DateTime } from 'luxon';
import type { RecordDescription } from '../../formats/import-plan';
import type { ImportedIncident } from './plan-incident';

const formatUtcTime = (timestamp: string): string =>
  DateTime.fromISO(timestamp, { zone: 'utc', locale: 'en' }).toFormat('d MMM y, HH:mm');

/** The columns of an import's preview. */
export function summarizeIncident(
  incident: Pick<ImportedIncident, 'occurredAt' | 'title' | 'severity' | 'lat' | 'lng'> &
    Pick<Incident, 'source'>,
  categoryName: string,
): RecordDescription {
  return {
    'Date (UTC)': formatUtcTime(incident.occurredAt),
    Title: incident.title,
    Category: categoryName,
    Severity: String(incident.severity),
    Position: isUnplaced(incident) ? 'None' : formatCoordinates(incident),
  };
}

/** Everything that an import can change. */
export function describeIncident(incident: Incident, categoryName = ''): RecordDescription {
  return {
    ...summarizeIncident(incident, categoryName),
    Notes: incident.notes,
    Parties: incident.parties.join(', '),
    Status: incident.status,
    Link: incident.source?.url ?? '',
    Updates: String(incident.updates.length),
    Area: incident.area ? `${incident.area.flat().length} points` : '',
    'In force until (UTC)': incident.inForceUntil ? formatUtcTime(incident.inForceUntil) : '',
  };
}
