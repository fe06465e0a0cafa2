import { Box, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands, formatCasePhotoUrl } from '@safety/core/cases/commands';
import { isRedactable } from '@safety/core/cases/events';
import type { CaseLogEntry } from '@safety/core/cases/views';
import { formatEntry } from '@safety/core/cases/wording';
import { Eraser } from 'lucide-react';
import type { ReactNode } from 'react';
import { PhotoGallery } from '../../incidents/photo-gallery';
import { SecondaryLine, TypedText } from '../../lists/cells';
import { formatLateArrival } from '../../lists/format';
import { IconButton } from '../../ui/buttons';
import { confirmAction } from '../../ui/confirm';
import { formatDateTime, t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { RowTable, type Column } from '../../ui/table/row-table';
import { AddPhotoButton } from './add-photo-button';
import { EntryButton } from './entry-button';
import type { CaseProps } from './props';

interface EntryProps {
  caseId: string;
  entry: CaseLogEntry;
}

function AuthorCell({ entry }: { entry: CaseLogEntry }): ReactNode {
  return (
    <>
      {formatEntry(entry, t, formatDateTime).authorName}
      <SecondaryLine>{formatDateTime(entry.at)}</SecondaryLine>
    </>
  );
}

function EntryCell({ caseId, entry }: EntryProps): ReactNode {
  const { summary, text, warnings } = formatEntry(entry, t, formatDateTime);
  const lateArrival = formatLateArrival(entry.at, entry.receivedAt);
  return (
    <>
      <Text size="sm" fw={700}>
        {summary}
      </Text>
      {text && <TypedText>{text}</TypedText>}
      {entry.event.type === 'photo' && !entry.redaction && (
        <Box maw={220} mt="xxs">
          <PhotoGallery photoUrls={[formatCasePhotoUrl(caseId, entry.id)]} />
        </Box>
      )}
      {warnings.map((warning) => (
        <Text key={warning} size="sm" c="caution">
          {warning}
        </Text>
      ))}
      {lateArrival && <SecondaryLine>{lateArrival}</SecondaryLine>}
    </>
  );
}

function RedactButton({ caseId, entry }: EntryProps): ReactNode {
  const session = useSession();
  if (entry.redaction || !isRedactable(entry.event)) return null;

  function confirmRedaction(): void {
    confirmAction({
      title: `Redact the entry of ${formatDateTime(entry.at)}`,
      message:
        'Its text or photo is destroyed for everyone, and cannot be restored. The log keeps who wrote it and when, and that you redacted it.',
      confirmLabel: 'Redact',
      onConfirm: () =>
        session.executeCommand(caseCommands.redactEntry, {
          params: { id: caseId, entryId: entry.id },
          body: {},
        }),
    });
  }

  return <IconButton icon={Eraser} label="Redact" onClick={confirmRedaction} />;
}

export function LogPanel({ details: { id: caseId, entries, reporter } }: CaseProps): ReactNode {
  const columns: Column<CaseLogEntry>[] = [
    { header: 'Who and when', width: 190, renderCell: (entry) => <AuthorCell entry={entry} /> },
    { header: 'Entry', renderCell: (entry) => <EntryCell caseId={caseId} entry={entry} /> },
    {
      header: 'Redact',
      isActions: true,
      renderCell: (entry) => <RedactButton caseId={caseId} entry={entry} />,
    },
  ];
  const actions = (
    <>
      {reporter && <EntryButton caseId={caseId} type="message" />}
      <AddPhotoButton caseId={caseId} />
      <EntryButton caseId={caseId} type="note" />
    </>
  );
  return (
    <Panel title="Log" description="Newest first." actions={actions} isFlush>
      <RowTable label="Entries" columns={columns} rows={entries.toReversed()} getRowKey={({ id }) => id} />
    </Panel>
  );
}
