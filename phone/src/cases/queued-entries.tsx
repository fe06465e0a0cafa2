import { selectWrites } from '@safety/client/cases/queued-writes';
import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { caseCommands } from '@safety/core/cases/commands';
import { eventNames } from '@safety/core/cases/messages';
import type { CaseLogEntry } from '@safety/core/cases/views';
import { formatRefusal } from '@safety/core/problem';
import type { ReactNode } from 'react';
import { DismissButton } from '../outbox/dismiss-button';
import { UnsentAnnunciator } from '../outbox/unsent-annunciator';
import { Banner } from '../ui/banner';
import { useFormatter, useTranslate } from '../ui/locale';
import { EntryPanel } from './entry-panel';

/** A refused entry keeps its text on screen, where it can be copied, until it is dismissed. */
export function QueuedEntryPanel({ entry, text }: { entry: OutboxEntry; text: string }): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  return (
    <EntryPanel byline={formatDateTime(entry.issuedAt)} text={text}>
      {entry.state === 'pending' && <UnsentAnnunciator />}
      {entry.state === 'refused' && (
        <Banner tone="danger" title={formatRefusal(entry.problem, t)}>
          <DismissButton entry={entry} />
        </Banner>
      )}
    </EntryPanel>
  );
}

interface QueuedEntriesProps {
  writes: OutboxEntry[];
  loadedEntries?: CaseLogEntry[];
}

/** The notes, messages and photos among `writes` that the server's log does not show yet. */
export function QueuedEntries({ writes, loadedEntries = [] }: QueuedEntriesProps): ReactNode {
  const t = useTranslate();
  const texts = selectWrites(writes, caseCommands.addEntry).map(({ entry, params, body }) => ({
    id: params.entryId,
    entry,
    text: body.text,
  }));
  const photos = selectWrites(writes, caseCommands.addPhoto).map(({ entry, params }) => ({
    id: params.photoId,
    entry,
    text: t(eventNames.photo),
  }));
  return [...texts, ...photos]
    .filter(({ id }) => !loadedEntries.some((loadedEntry) => loadedEntry.id === id))
    .map(({ id, ...props }) => <QueuedEntryPanel key={id} {...props} />);
}
