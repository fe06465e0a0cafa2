import { hash } from 'node:crypto';
import type { Incident } from '@safety/core/incidents/records';
import { sortBy, unionBy } from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { compareWithStored, type RowOutcome } from '../../formats/import-plan';
import { findCountryCode, findLocality } from '../../geography/geography';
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
    Partial<
      Pick<
        Incident,
        | 'area'
        | 'inForceUntil'
        | 'reason'
        | 'updates'
        | 'reportedAt'
        | 'countryCode'
        | 'impact'
        | 'injuredCount'
      >
    > {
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
  tx: ReadTransaction,
  imported: ImportedIncident,
  location = locateIncident(imported),
): Incident {
  // Spreading `imported` into a record of this size would take several times as long.
  return {
    id: imported.id,
    orgId: tx.orgId,
    categoryId: imported.categoryId,
    severity: imported.severity,
    title: imported.title,
    notes: imported.notes,
    parties: imported.parties,
    lat: imported.lat,
    lng: imported.lng,
    countryCode: location.countryCode,
    locality: location.locality,
    occurredAt: imported.occurredAt,
    status: imported.status,
    source: imported.source,
    reportedAt: imported.reportedAt ?? tx.timestamp,
    reporterId: null,
    reporterName: null,
    hideReporter: false,
    photoUrls: [],
    impact: imported.impact ?? null,
    injuredCount: imported.injuredCount ?? 0,
    decidedAt: null,
    reason: imported.reason ?? null,
    decisions: [],
    versions: [],
    updates: imported.updates ?? [],
    area: imported.area ?? null,
    inForceUntil: imported.inForceUntil ?? null,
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

function compareWithFieldReport(report: Incident, imported: ImportedIncident): RowOutcome {
  return CONTENT_FIELDS.every((field) => isEqual(report[field], imported[field]))
    ? 'unchanged'
    : {
        reason:
          'This row differs from the field report with the same id. An import never changes a field report.',
      };
}

/**
 * The incident as importing leaves it; undefined if there is nothing to write.
 * A caller that has looked up `location` outside the lock passes it.
 */
export function planIncident(
  tx: ReadTransaction,
  existing: Incident | undefined,
  imported: ImportedIncident,
  location?: IncidentLocation,
): { outcome: RowOutcome; incident?: Incident } {
  if (existing && !existing.source) return { outcome: compareWithFieldReport(existing, imported) };
  const incident = existing
    ? mergeIncident(existing, keepCorrectedFields(existing, imported))
    : createIncident(tx, imported, location);
  return { outcome: compareWithStored(existing, incident), incident };
}
