import { MAX_NOTE_LENGTH } from '@safety/core/emergencies/commands';
import { formatTimeInBothZones } from '@safety/core/emergencies/local-time';
import type { EmergencyDetails } from '@safety/core/emergencies/records';
import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import { formatTimelineEntry } from '@safety/core/emergencies/wording';
import { useState, type ReactNode } from 'react';
import { useDiscardGuard } from '../shell/navigation';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { useEmergencyUpdates } from './hooks';
import { messages, UPDATE_NAMES } from './messages';

const COLLAPSED_ENTRY_COUNT = 8;

export function TimelineSection({ emergency, now }: { emergency: EmergencyDetails; now: number }): ReactNode {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const { timeline, timeZone } = emergency;
  const entries = [...timeline]
    .reverse()
    .filter(({ note }, index) => isExpanded || index < COLLAPSED_ENTRY_COUNT || note !== undefined);
  return (
    <Section title={t(messages.timeline)}>
      <NoteForm emergencyId={emergency.id} />
      <RowGroup>
        {entries.map((entry, index) => (
          <TimelineRow key={index} entry={entry} timeZone={timeZone} now={now} />
        ))}
      </RowGroup>
      {entries.length < timeline.length && (
        <Button
          label={t(messages.showAllEntries, { count: timeline.length })}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

interface TimelineRowProps extends Pick<EmergencyDetails, 'timeZone'> {
  entry: TimelineEntry;
  now: number;
}

function TimelineRow({ entry, timeZone, now }: TimelineRowProps): ReactNode {
  const t = useTranslate();
  const formatter = useFormatter();
  const time = formatTimeInBothZones(entry.at, now, timeZone, { t, formatter });
  const receivedTime = formatTimeInBothZones(entry.receivedAt, now, timeZone, { t, formatter });
  return (
    <Row
      title={formatTimelineEntry(entry, t)}
      subtitle={time === receivedTime ? time : t(messages.receivedLater, { time, receivedTime })}
    >
      {entry.note !== undefined && <Text selectable>{entry.note}</Text>}
    </Row>
  );
}

function NoteForm({ emergencyId }: { emergencyId: string }): ReactNode {
  const t = useTranslate();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergencyId);
  const [note, setNote] = useState('');
  const hasText = note.trim() !== '';
  useDiscardGuard(hasText);

  async function addNote(): Promise<void> {
    if (await sendUpdate({ action: 'note', note })) setNote('');
  }

  const label = t(UPDATE_NAMES.note);
  return (
    <>
      <TextField
        multiline
        label={label}
        hint={isUnsent('note') ? t(messages.unsentWrite, { name: label }) : undefined}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <Button
        label={t(messages.addNote)}
        variant="outline"
        isDisabled={!hasText}
        onPress={() => void addNote()}
      />
    </>
  );
}
