import { useCandidates } from '@safety/client/cases/hooks';
import { caseCommands } from '@safety/core/cases/commands';
import { joinParts } from '@safety/core/formatting';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSend } from '../../shell/requests';
import { useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';
import { LoadState } from '../load-state';
import { messages } from '../messages';

export function AddPersonSheet({ caseId, onClose }: { caseId: string; onClose: () => void }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const [text, setText] = useState('');
  const [newPersonId] = useState(() => createUuid());
  const query = useCandidates(caseId, text);

  async function addPerson(personId: string, name: string): Promise<void> {
    if (await send(caseCommands.savePerson, { params: { id: caseId, personId }, body: { name } })) onClose();
  }

  return (
    <Sheet isOpen title={t(messages.addPerson)} onClose={onClose}>
      <SearchField label={t(messages.searchName)} value={text} onChangeText={setText} />
      <LoadState query={query} />
      <RowGroup>
        {query.data?.items.map(({ userId, name, teamNames }) => (
          <Row
            key={userId}
            title={name}
            subtitle={joinParts(teamNames) || undefined}
            onPress={() => void addPerson(userId, name)}
          />
        ))}
        {text.trim() !== '' && (
          <Row
            title={text}
            subtitle={t(messages.withoutAccount)}
            onPress={() => void addPerson(newPersonId, text)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
