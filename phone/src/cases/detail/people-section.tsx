import { selectWrites } from '@safety/client/cases/queued-writes';
import { caseCommands } from '@safety/core/cases/commands';
import { personStatusNames } from '@safety/core/cases/messages';
import type { PersonView } from '@safety/core/cases/views';
import { PERSON_STATUS_TONES } from '@safety/core/cases/wording';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { UnsentAnnunciator } from '../../outbox/unsent-annunciator';
import { Annunciator } from '../../ui/annunciator';
import { useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Inline } from '../../ui/stack';
import { messages } from '../messages';
import { AddPersonSheet } from './add-person-sheet';
import type { CaseSectionProps } from './section-props';
import { StatusSheet } from './status-sheet';

type ListedPerson = Omit<PersonView, 'statusAt'> & { isUnsent?: boolean };

/** The server's list, with this phone's queued additions and statuses. */
function listPeople({ details, writes }: CaseSectionProps): ListedPerson[] {
  const peopleById = new Map<string, ListedPerson>(details.people.map((person) => [person.id, person]));
  for (const { entry, params, body } of selectWrites(writes, caseCommands.savePerson)) {
    if (entry.state === 'refused') continue;
    const id = params.personId;
    peopleById.set(id, {
      id,
      name: '',
      status: 'unknown',
      ...peopleById.get(id),
      ...body,
      isUnsent: entry.state === 'pending',
    });
  }
  return [...peopleById.values()];
}

export function PeopleSection(props: CaseSectionProps): ReactNode {
  const caseId = props.details.id;
  const t = useTranslate();
  const [editedPerson, setEditedPerson] = useState<ListedPerson | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title={t(messages.people)}>
      <RowGroup>
        {listPeople(props).map((person) => (
          <Row key={person.id} title={person.name} onPress={() => setEditedPerson(person)}>
            <Inline>
              <Annunciator
                tone={person.isUnsent ? 'neutral' : PERSON_STATUS_TONES[person.status]}
                label={t(personStatusNames[person.status])}
              />
              {person.isUnsent && <UnsentAnnunciator />}
            </Inline>
          </Row>
        ))}
        <Row
          icon={UserPlus}
          iconColor="accent"
          title={t(messages.addPerson)}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {editedPerson && (
        <StatusSheet caseId={caseId} person={editedPerson} onClose={() => setEditedPerson(null)} />
      )}
      {isAdding && <AddPersonSheet caseId={caseId} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
