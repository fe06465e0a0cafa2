import { Box, Button, Text, Textarea } from '@mantine/core';
import { useServerTime } from '@safety/client/react/use-server-time';
import { MAX_NOTE_LENGTH, noteUpdateSchema } from '@safety/core/emergencies/commands';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { formatTimeInBothZones } from '@safety/core/emergencies/local-time';
import type { EmergencyDetails } from '@safety/core/emergencies/records';
import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import { formatTimelineEntry } from '@safety/core/emergencies/wording';
import type { ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { formatter, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { useEditor, type EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import classes from './timeline-panel.module.css';
import { useSendUpdate } from './use-send-update';

const ROUTINE_EVENTS: TimelineEntry['event'][] = ['alerted', 'deliveries', 'reached', 'reminded'];

function NoteDialog({ id: emergencyId, onClose }: EditorProps): ReactNode {
  const form = useSchemaForm({
    schema: noteUpdateSchema,
    initialValues: { note: '' },
    toInput: ({ note }) => ({ action: 'note', note }),
    submit: useSendUpdate(emergencyId),
    onSuccess: onClose,
  });
  const title = t(handlingMessages.addNote);
  return (
    <FormDialog title={title} form={form} submitLabel={title} onClose={onClose}>
      <Textarea
        label="Note"
        description="Everyone who was alerted can read it, and it stays in the record."
        rows={4}
        maxLength={MAX_NOTE_LENGTH}
        data-autofocus
        {...form.fields.getInputProps('note')}
      />
    </FormDialog>
  );
}

interface TimelineRowProps extends Pick<EmergencyDetails, 'timeZone'> {
  entry: TimelineEntry;
  now: number;
}

function TimelineRow({ entry, timeZone, now }: TimelineRowProps): ReactNode {
  const time = formatTimeInBothZones(entry.at, now, timeZone, { t, formatter });
  const receivedTime = formatTimeInBothZones(entry.receivedAt, now, timeZone, { t, formatter });
  const hasFailed = entry.deliveries?.some(({ result }) => result !== 'sent');
  return (
    <li className={classes.entry}>
      <Text component="time" dateTime={entry.at} c="dimmed">
        {time}
      </Text>
      <Box miw={0}>
        <Text fw={ROUTINE_EVENTS.includes(entry.event) ? 400 : 700} c={hasFailed ? 'caution' : undefined}>
          {formatTimelineEntry(entry, t)}
        </Text>
        {entry.note && <Text className={classes.note}>{entry.note}</Text>}
        {receivedTime !== time && (
          <Text size="sm" c="dimmed">
            {t(handlingMessages.receivedLater, { time, receivedTime })}
          </Text>
        )}
      </Box>
    </li>
  );
}

export function TimelinePanel({ emergency }: { emergency: EmergencyDetails }): ReactNode {
  const { id, timeline, timeZone } = emergency;
  const now = useServerTime();
  const noteEditor = useEditor();
  const noteButton = (
    <Button variant="default" onClick={() => noteEditor.openExisting(id)}>
      {t(handlingMessages.addNote)}
    </Button>
  );
  return (
    <Panel title={t(handlingMessages.timeline)} actions={noteButton} isFlush>
      <ol reversed className={classes.timeline}>
        {timeline
          .map((entry, index) => <TimelineRow key={index} entry={entry} timeZone={timeZone} now={now} />)
          .reverse()}
      </ol>
      {noteEditor.props && <NoteDialog {...noteEditor.props} />}
    </Panel>
  );
}
