import { useRecords } from '@safety/client/react/record-hooks';
import { useOutboxEntries } from '@safety/client/react/session-hooks';
import type { Person } from '@safety/core/emergencies/causes';
import { emergencyCommands, MAX_NOTE_LENGTH } from '@safety/core/emergencies/commands';
import { useEffect, useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { RefusedWrites } from '../../outbox/refused-writes';
import { useDiscardGuard } from '../../shell/navigation';
import { useSend } from '../../shell/requests';
import type { ScreenProps } from '../../shell/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { describeEmergencyWrite } from '../describe-write';
import { messages } from '../messages';
import { SubjectSearch } from './subject-search';

export function OpenEmergencyScreen({ route, navigation }: ScreenProps<'OpenEmergency'>): ReactNode {
  const t = useTranslate();
  const send = useSend();
  // One id for the life of the screen makes a double tap add one cause.
  const [id] = useState(() => createUuid());
  const [subject, setSubject] = useState<Person | undefined>(route.params?.subject);
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isQueued, setIsQueued] = useState(false);
  const hasNote = note.trim() !== '';
  useDiscardGuard(hasNote && !isQueued);

  // It joins any emergency that the person already has, which then has another id.
  const emergencyId = useRecords('emergency').find(({ causes }) =>
    causes.some((cause) => cause.id === id),
  )?.id;
  useEffect(() => {
    if (emergencyId && isQueued) navigation.replace('Emergency', { emergencyId });
  }, [navigation, emergencyId, isQueued]);

  async function openEmergency(subjectId: string): Promise<void> {
    setIsSubmitted(true);
    if (hasNote)
      setIsQueued(await send(emergencyCommands.openEmergency, { params: { id }, body: { subjectId, note } }));
  }

  if (!subject) return <SubjectSearch onChoose={setSubject} />;
  const footer = !isQueued && (
    <Button
      label={t(messages.openForSomeone)}
      tone="danger"
      onPress={() => void openEmergency(subject.userId)}
    />
  );
  return (
    <Screen footer={footer}>
      <Text role="heading" variant="title">
        {subject.name}
      </Text>
      {isQueued ? (
        <OpeningStatus id={id} />
      ) : (
        <>
          <TextField
            multiline
            label={t(messages.whatHappened)}
            hint={t(messages.whatHappenedHint)}
            error={isSubmitted && !hasNote ? t(messages.noteRequired) : undefined}
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
          <Text color="secondary">{t(messages.openHint)}</Text>
          <Button label={t(messages.changePerson)} variant="plain" onPress={() => setSubject(undefined)} />
        </>
      )}
    </Screen>
  );
}

function OpeningStatus({ id }: { id: string }): ReactNode {
  const t = useTranslate();
  const state = useOutboxEntries().find(({ recordId }) => recordId === id)?.state;
  // An entry leaves the outbox both when it has synced and when its refusal is dismissed.
  const [wasRefused, setWasRefused] = useState(false);
  if (state === 'refused' && !wasRefused) setWasRefused(true);

  if (wasRefused)
    return <RefusedWrites recordType="emergency" recordId={id} describeWrite={describeEmergencyWrite} />;
  if (state === undefined || state === 'accepted') return <Banner tone="accent" title={t(messages.opened)} />;
  return <Banner tone="caution" title={t(messages.openingUnsent)} message={t(messages.openingUnsentHint)} />;
}
