import { MAX_NOTE_LENGTH } from '@safety/core/emergencies/commands';
import { OUTCOME_NAMES } from '@safety/core/emergencies/messages';
import { EMERGENCY_OUTCOMES, type Emergency, type EmergencyOutcome } from '@safety/core/emergencies/records';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { RadioRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { useEmergencyUpdates } from './hooks';
import { messages, UPDATE_NAMES } from './messages';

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

  async function closeEmergency(): Promise<void> {
    if (outcome && (await sendUpdate({ action: 'close', outcome, note: note.trim() || undefined })))
      onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(messages.close)}
      onClose={onClose}
      footer={
        <Button
          label={t(messages.sendAllClear)}
          isDisabled={!outcome}
          onPress={() => void closeEmergency()}
        />
      }
    >
      <RowGroup role="radiogroup" aria-label={t(UPDATE_NAMES.close)}>
        {EMERGENCY_OUTCOMES.map((option) => (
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
    </Sheet>
  );
}
