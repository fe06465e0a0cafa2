import { incidentCommands } from '@safety/core/incidents/commands';
import { reportInputSchema } from '@safety/core/incidents/reports';
import { differenceBy } from 'es-toolkit';
import type { OutboxEntry, RefusedEntry } from '../outbox/outbox-entry';
import type { Session } from '../session';
import { deleteDraft, REPORT_DRAFTS, saveDraft, type DraftPhoto, type ReportDraft } from './drafts';
import { toReportInput, toReportValues } from './report-values';

// A report moves between drafts and the outbox. Each move writes the destination before it clears
// the source, so a kill at any point loses nothing.

const { reportIncident, addPhoto, deleteIncident } = incidentCommands;

export interface QueuedPhoto extends DraftPhoto {
  entry: OutboxEntry;
}

export function listQueuedPhotos(entries: OutboxEntry[], incidentId: string): QueuedPhoto[] {
  return entries.flatMap((entry) => {
    const { recordId, params, fileUri } = entry;
    return recordId === incidentId && params.photoId && fileUri
      ? [{ id: params.photoId, uri: fileUri, entry }]
      : [];
  });
}

function isReportQueued({ outbox }: Session, incidentId: string): boolean {
  return outbox.state
    .getState()
    .entries.some(
      ({ command, recordId, state }) =>
        command === reportIncident.name && recordId === incidentId && state !== 'refused',
    );
}

/** Queues the parts of `draft` that are not queued yet, then deletes it. */
export async function submitDraft(session: Session, { id, values, photos }: ReportDraft): Promise<void> {
  const { outbox } = session;
  if (!isReportQueued(session, id))
    await outbox.enqueue(reportIncident, { params: { id }, body: toReportInput(values) });
  const queuedPhotos = listQueuedPhotos(outbox.state.getState().entries, id);
  const unqueuedPhotos = differenceBy(photos, queuedPhotos, (photo) => photo.id);
  await Promise.all(
    unqueuedPhotos.map((photo) =>
      outbox.enqueue(addPhoto, { params: { id, photoId: photo.id }, body: undefined, fileUri: photo.uri }),
    ),
  );
  await deleteDraft(session, id);
}

/**
 * The deletion is sent even for a pending report, which the server has if only its reply was lost.
 * Queued photos wait behind it, and are discarded only once the server has agreed.
 */
export async function deleteReport({ outbox }: Session, id: string): Promise<void> {
  await outbox.removeEntries(
    ({ command, recordId, state }) => recordId === id && state !== 'accepted' && command !== addPhoto.name,
  );
  await outbox.enqueue(deleteIncident, { params: { id }, body: undefined });
}

function isConfirmedDeletion(entry: OutboxEntry): boolean {
  const isAlreadyDeleted = entry.state === 'refused' && entry.problem.code === 'not_found';
  return entry.command === deleteIncident.name && (entry.state === 'accepted' || isAlreadyDeleted);
}

async function restoreDraft(
  session: Session,
  { recordId: id, body, issuedAt, problem }: RefusedEntry,
): Promise<void> {
  const { outbox } = session;
  await saveDraft(session, {
    id,
    values: toReportValues({ occurredAt: issuedAt, ...reportInputSchema.parse(body) }),
    photos: listQueuedPhotos(outbox.state.getState().entries, id).map(({ entry, ...photo }) => photo),
    refusal: problem,
  });
  await outbox.removeEntries(({ recordId }) => recordId === id);
}

/** Finishes interrupted submissions, then follows the server's answers to reports and deletions until unsubscribed. */
export function watchQueuedReports(session: Session, onDraftRestored: () => void): () => void {
  const { outbox, localValues, ports } = session;
  const handledEntries = new WeakSet<OutboxEntry>();

  function handleAnswers(): void {
    for (const entry of outbox.state.getState().entries) {
      if (entry.state === 'pending' || handledEntries.has(entry)) continue;
      handledEntries.add(entry);
      if (entry.state === 'refused' && entry.command === reportIncident.name)
        restoreDraft(session, entry).then(onDraftRestored, ports.reportError);
      if (isConfirmedDeletion(entry)) {
        outbox
          .removeEntries(({ recordId, state }) => recordId === entry.recordId && state !== 'accepted')
          .catch(ports.reportError);
      }
    }
  }

  for (const draft of localValues.get(REPORT_DRAFTS))
    if (isReportQueued(session, draft.id)) submitDraft(session, draft).catch(ports.reportError);
  handleAnswers();
  return outbox.state.subscribe(handleAnswers);
}
