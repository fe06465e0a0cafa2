import type { Incident } from '@safety/core/incidents/records';
import { sortBy, unionBy } from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import { hash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '../../engine/writes/transaction';
import { findCountryCode, findLocality } from '../../geography/geography';
import type { WriteOutcome } from '../importer';
import { keepCorrectedFields } from './corrections';

const CONTENT_FIELDS = [
  'categoryId',
  'severity',
  'title',
  'notes',
  'parties',
  'lat',
  'lng',
  'occurredAt',
] as const;

export interface ImportedIncident
  extends
    Pick<Incident, 'id' | 'status' | (typeof CONTENT_FIELDS)[number]>,
    Partial<Pick<Incident, 'area' | 'inForceUntil' | 'reason' | 'updates' | 'reportedAt' | 'countryCode'>> {
  source: NonNullable<Incident['source']>;
}

/** The same in every organization, so an exported incident still matches its source after it is imported elsewhere. */
export function getImportedIncidentId(source: { name: string; externalId: string }): string {
  // A one-shot hash in place of the random bytes takes a third of the time of a version 5 UUID.
  return createUuid({ random: Buffer.from(hash('sha256', `${source.name}\n${source.externalId}`), 'hex') });
}

export type IncidentLocation = Pick<Incident, 'countryCode' | 'locality'>;

export function locateIncident(imported: ImportedIncident): IncidentLocation {
  return {
    countryCode: imported.countryCode === undefined ? findCountryCode(imported) : imported.countryCode,
    locality: findLocality(imported),
  };
}

function createIncident(
  tx: Transaction,
  imported: ImportedIncident,
  location = locateIncident(imported),
): Incident {
  return {
    orgId: tx.orgId,
    reportedAt: tx.timestamp,
    reporterId: null,
    reporterName: null,
    hideReporter: false,
    photoUrls: [],
    reason: null,
    updates: [],
    area: null,
    inForceUntil: null,
    ...imported,
    ...location,
  };
}

/** A status only moves forward, so an import never undoes a manager's decision. */
function mergeIncident(existing: Incident, imported: ImportedIncident): Incident {
  const advancesStatus =
    existing.status === 'submitted' || (existing.status === 'verified' && imported.status === 'retracted');
  const { status, reason = null } = advancesStatus ? imported : existing;
  const hasMoved = imported.lat !== existing.lat || imported.lng !== existing.lng;
  return {
    ...existing,
    ...imported,
    ...(hasMoved && locateIncident(imported)),
    source: { ...imported.source, ...existing.source, url: imported.source.url },
    status,
    reason,
    updates: sortBy(
      unionBy(existing.updates, imported.updates ?? [], ({ id }) => id),
      ['at'],
    ),
  };
}

function compareWithFieldReport(report: Incident, imported: ImportedIncident): WriteOutcome {
  return CONTENT_FIELDS.every((field) => isEqual(report[field], imported[field]))
    ? 'unchanged'
    : {
        reason:
          'This row differs from the field report with the same id. An import never changes a field report.',
      };
}

/** Creates or updates incidents by id, looking up country and locality. Returns the outcomes in order. */
export async function upsertIncidents(
  tx: Transaction,
  incidents: ImportedIncident[],
  { dryRun }: { dryRun: boolean },
  /** In the order of `incidents`, from a caller that has looked them up outside the lock. */
  locations: IncidentLocation[] = [],
): Promise<WriteOutcome[]> {
  await tx.getMany(
    'incident',
    incidents.map(({ id }) => id),
  );
  return incidents.map((imported, index) => {
    const existing = tx.records.get('incident', imported.id);
    if (!existing) {
      if (!dryRun) tx.save('incident', createIncident(tx, imported, locations[index]));
      return 'created';
    }
    if (!existing.source) return compareWithFieldReport(existing, imported);
    const merged = mergeIncident(existing, keepCorrectedFields(existing, imported));
    if (!dryRun) tx.save('incident', merged);
    return isEqual(merged, existing) ? 'unchanged' : 'updated';
  });
}
