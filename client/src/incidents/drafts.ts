import type { Refusal } from '@safety/core/problem';
import { toTimestamp } from '@safety/core/time';
import { isEqual } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { LocalValue } from '../local-values';
import type { Session } from '../session';
import { createEmptyValues, type ReportValues } from './report-values';

export interface DraftPhoto {
  id: string;
  /** A file in the app's own storage. */
  uri: string;
}

export interface ReportDraft {
  /** Becomes the incident's id, so submitting a draft twice creates one incident. */
  id: string;
  values: ReportValues;
  photos: DraftPhoto[];
  /** The server's explanation, if this draft is a report that it refused. */
  refusal: Refusal | null;
}

/** Most recently saved first. */
export const REPORT_DRAFTS: LocalValue<ReportDraft[]> = {
  key: 'incidents.drafts',
  defaultValue: [],
  survivesSignOut: true,
};

export function createEmptyDraft(id: string, occurredAt: string): ReportDraft {
  return { id, values: createEmptyValues(occurredAt), photos: [], refusal: null };
}

/** The time and an untyped position do not count, because the app fills them in. */
function isDraftEmpty({ values, photos }: ReportDraft): boolean {
  return photos.length === 0 && isEqual({ ...values, point: null }, createEmptyValues(values.occurredAt));
}

export function findDraft({ localValues }: Session, draftId: string): ReportDraft | undefined {
  return localValues.get(REPORT_DRAFTS).find(({ id }) => id === draftId);
}

/** The draft with `draftId`, by default the latest that was never submitted. If there is none, a new one. */
export function openDraft(session: Session, draftId?: string): ReportDraft {
  const latestDraft = session.localValues.get(REPORT_DRAFTS).find(({ refusal }) => refusal === null);
  const id = draftId ?? latestDraft?.id ?? createUuid();
  return findDraft(session, id) ?? createEmptyDraft(id, toTimestamp(session.getServerTime()));
}

function listOtherDrafts({ localValues }: Session, draftId: string): ReportDraft[] {
  return localValues.get(REPORT_DRAFTS).filter(({ id }) => id !== draftId);
}

/** Saving an empty draft deletes it. */
export function saveDraft(session: Session, draft: ReportDraft): Promise<void> {
  if (isDraftEmpty(draft)) return deleteDraft(session, draft.id);
  return session.localValues.set(REPORT_DRAFTS, [draft, ...listOtherDrafts(session, draft.id)]);
}

export function deleteDraft(session: Session, draftId: string): Promise<void> {
  return session.localValues.set(REPORT_DRAFTS, listOtherDrafts(session, draftId));
}
