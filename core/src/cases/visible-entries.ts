import type { Viewer } from '../viewer';
import { redactEvent } from './events';
import type { CaseEntry } from './records';

/** Each applied redaction, by the id of the entry that it redacts. */
export function indexRedactions(entries: readonly CaseEntry[]): Map<string, CaseEntry> {
  return new Map(
    entries.flatMap((entry) =>
      entry.event.type === 'redacted' && !entry.isCoerced ? [[entry.event.entryId, entry] as const] : [],
    ),
  );
}

/**
 * The entries that `viewer` receives. Under duress those are the ones from before it, because colleagues
 * may have written about it since, and the viewer's own later ones, which must seem to have worked.
 */
export function selectVisibleEntries(
  entries: CaseEntry[],
  { userId, frozenView }: Pick<Viewer, 'userId' | 'frozenView'>,
): CaseEntry[] {
  if (!frozenView) return entries;
  const visibleEntries = entries
    .filter(({ receivedAt, authorId, isCoerced }) =>
      receivedAt < frozenView.frozenAt ? !isCoerced : authorId === userId,
    )
    .map((entry) => ({ ...entry, isCoerced: false }));
  const redactions = indexRedactions(visibleEntries);
  return visibleEntries.map((entry) =>
    redactions.has(entry.id) ? { ...entry, event: redactEvent(entry.event) } : entry,
  );
}
