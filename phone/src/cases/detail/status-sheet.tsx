import { caseCommands } from '@safety/core/cases/commands';
import { PERSON_STATUSES } from '@safety/core/cases/events';
import { personStatusNames } from '@safety/core/cases/messages';
import type { PersonView } from '@safety/core/cases/views';
import { useState, type ReactNode } from 'react';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { RadioRow } from '../../ui/choice-rows';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { messages } from '../messages';

interface StatusSheetProps {
  caseId: string;
  person: Omit<PersonView, 'statusAt'>;
  onClose: () => void;
}

/** Saving is a second tap, because a slip onto "Died" would stay in the log. */
export function StatusSheet({ caseId, person, onClose }: StatusSheetProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const [status, setStatus] = useState(PERSON_STATUSES.find((option) => option === person.status));

  async function saveStatus(): Promise<void> {
    const params = { id: caseId, personId: person.id };
    if (await send(caseCommands.savePerson, { params, body: { name: person.name, status } })) onClose();
  }

  const footer = (
    <Button
      label={t(commonMessages.save)}
      isDisabled={!status || status === person.status}
      onPress={() => void saveStatus()}
    />
  );
  return (
    <Sheet isOpen title={person.name} onClose={onClose} footer={footer}>
      <RowGroup role="radiogroup" aria-label={t(messages.status)}>
        {PERSON_STATUSES.map((option) => (
          <RadioRow
            key={option}
            title={t(personStatusNames[option])}
            isChecked={option === status}
            onSelect={() => setStatus(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
