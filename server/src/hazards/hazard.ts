import { httpUrlSchema } from '@safety/core/fields';
import type { Incident } from '@safety/core/incidents/records';
import { MAX_NOTES_LENGTH, MIN_TITLE_LENGTH } from '@safety/core/incidents/reports';
import { compact, uniq } from 'es-toolkit';
import { truncateText } from '../formats/truncate-text';
import type { DefaultCategoryKey } from '../incidents/categories';
import { fitTitleAndNotes } from '../incidents/imported/fit-text';

export interface Hazard extends Pick<
  Incident,
  'title' | 'notes' | 'severity' | 'lat' | 'lng' | 'area' | 'occurredAt' | 'inForceUntil'
> {
  category: DefaultCategoryKey;
  source: NonNullable<Incident['source']>;
  /** For a hazard without a position, the country that its area codes name. */
  countryCode?: string;
}

/** A source's statement about a hazard. Messages that share an id or a reference form one chain. */
export interface HazardMessage {
  id: string;
  /** The ids of the messages that this one replaces. */
  referencedIds: string[];
  sentAt: string;
  /** Equal for one sender's CAP alerts about the same event in the same area. */
  seriesId?: string;
  /** Null for a cancellation. */
  hazard: Hazard | null;
}

/** An index entry that points to a CAP alert. `version` changes whenever the entry does. */
export interface AlertLink {
  url: string;
  version: string;
}

export type HazardEntry =
  | { message: HazardMessage; notes?: string[] }
  | { link: AlertLink }
  /** Rejected as faulty. If its header could be read, `messageIds` are its own and those that it references. */
  | { reason: string; messageIds?: string[] }
  /** Left out on purpose. */
  | { note: string };

export function isAllClear({ hazard, sentAt }: HazardMessage): boolean {
  return typeof hazard?.inForceUntil === 'string' && hazard.inForceUntil <= sentAt;
}

export const sourceUrlSchema = httpUrlSchema.nullable().catch(null);

export function buildHazardText(
  title: string,
  paragraphs: (string | null | undefined | false)[],
): Pick<Hazard, 'title' | 'notes'> {
  const text = fitTitleAndNotes(
    title.length < MIN_TITLE_LENGTH ? `Hazard ${title}` : title,
    uniq(compact(paragraphs)).join('\n\n'),
  );
  return { ...text, notes: truncateText(text.notes, MAX_NOTES_LENGTH) };
}
