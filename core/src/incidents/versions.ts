import { pick } from 'es-toolkit';
import { pickEditedFields } from '../edits';
import type { Viewer } from '../viewer';
import { incidentContentSchema, type Author, type Incident, type IncidentVersion } from './records';

export const MAX_VERSION_COUNT = 50;

const CONTENT_FIELDS = incidentContentSchema.keyof().options;

interface Signature {
  at: string;
  author: Author;
}

/** Adds to `corrected` a version with what differs from `previous`. The first correction also stores the original. */
export function appendVersion(previous: Incident, corrected: Incident, signature: Signature): Incident {
  const changes = pickEditedFields(previous, pick(corrected, CONTENT_FIELDS));
  if (Object.keys(changes).length === 0) return corrected;
  const hasMoved = 'lat' in changes || 'lng' in changes;
  const fields = hasMoved ? { ...changes, ...pick(corrected, ['lat', 'lng']) } : changes;
  const original: IncidentVersion = {
    at: previous.reportedAt,
    author: null,
    fields: pick(previous, CONTENT_FIELDS),
    redaction: null,
  };
  const earlierVersions = previous.versions.length > 0 ? previous.versions : [original];
  return { ...corrected, versions: [...earlierVersions, { ...signature, fields, redaction: null }] };
}

/**
 * Whether `viewer`, who can read `incident.versions`, may redact one that a later one has replaced.
 * Only its author or an admin may, so a manager cannot destroy a reporter's words.
 */
export function canRedactVersion(
  { versions, reporterId }: Incident,
  index: number,
  viewer: Pick<Viewer, 'userId' | 'role'>,
): boolean {
  const authorId = index === 0 ? reporterId : versions[index]?.author?.userId;
  return index < versions.length - 1 && (viewer.role === 'admin' || viewer.userId === authorId);
}

/** A version keeps its first redaction. */
export function redactVersion(incident: Incident, index: number, { at, author }: Signature): Incident {
  // Naming whoever may redact the original would name a hidden reporter.
  const isReporter = index === 0 && author.userId === incident.reporterId;
  const redaction = { at, author: isReporter ? null : author };
  const versions = incident.versions.map((version, versionIndex) =>
    versionIndex === index && !version.redaction ? { ...version, fields: {}, redaction } : version,
  );
  return { ...incident, versions };
}
