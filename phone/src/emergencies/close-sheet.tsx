import { useRecord } from '@safety/client/react/record-hooks';
import { findOpenTimerCause, listOutcomes, type EmergencyOutcome } from '@safety/core/emergencies/causes';
import { MAX_NOTE_LENGTH } from '@safety/core/emergencies/commands';
import { OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import type { Emergency } from '@safety/core/emergencies/records';
import { formatCloseLabel } from '@safety/core/emergencies/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { RadioRow, SwitchRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { useEmergencyUpdates } from './hooks';
import { messages, UPDATE_NAMES } from './messages';
import { usePinPrompt } from './pins/use-pin-prompt';

interface CloseSheetProps {
  emergency: Emergency;
  isOpen: boolean;
  onClose: () => void;
}

export function CloseSheet({ emergency, isOpen, onClose }: CloseSheetProps): ReactNode {
  const t = useTranslate();
  const { sendUpdate } = useEmergencyUpdates(emergency.id);
  const [outcome, setOutcome] = useState<EmergencyOutcome | null>(emergency.drill ? 'drill' : null);
  const [note, setNote] = useState('');

  const [endsTimer, setEndsTimer] = useState(false);
  const { requestPin, pinPrompt } = usePinPrompt();
  const missedTimer = useRecord('safetyTimer', findOpenTimerCause(emergency)?.refId);

  async function closeEmergency(): Promise<void> {
    if (!outcome) return;
    const closure = {
      outcome,
      note: note.trim() || undefined,
      endsTimer: missedTimer?.repeats ? endsTimer : undefined,
      causeCount: emergency.causes.length,
    };
    const proof = await requestPin(emergency.id);
    if (proof && (await sendUpdate({ action: 'close', ...closure, ...proof }))) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(messages.close)}
      onClose={onClose}
      footer={
        <Button
          label={formatCloseLabel(outcome, t)}
          isDisabled={!outcome}
          onPress={() => void closeEmergency()}
        />
      }
    >
      {missedTimer?.repeats && (
        <RowGroup>
          <SwitchRow
            title={t(messages.endTimer)}
            subtitle={t(messages.endTimerHint)}
            isChecked={endsTimer || outcome === 'died'}
            onChange={setEndsTimer}
          />
        </RowGroup>
      )}
      <RowGroup role="radiogroup" aria-label={t(UPDATE_NAMES.close)}>
        {listOutcomes(emergency.kind).map((option) => (
          <RadioRow
            key={option}
            title={t(OUTCOME_NAMES[option])}
            isChecked={option === outcome}
            onSelect={() => setOutcome(option)}
          />
        ))}
      </RowGroup>

      <TextField
        multiline
        label={t(messages.optionalNote)}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      {pinPrompt}
    </Sheet>
  );
}
