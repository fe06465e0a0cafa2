import { Button, Group } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import { personStatusNames } from '@safety/core/cases/messages';
import type { PersonView } from '@safety/core/cases/views';
import { PERSON_STATUS_TONES } from '@safety/core/cases/wording';
import { Pencil, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { IconButton } from '../../ui/buttons';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { confirmAction } from '../../ui/confirm';
import { formatDateTime, t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { useEditor } from '../../ui/use-editor';
import { PersonDialog } from './person-dialog';
import type { CaseProps } from './props';

export function PeoplePanel({ details }: CaseProps): ReactNode {
  const { people } = details;
  const session = useSession();
  const editor = useEditor();

  function confirmRemoval({ id: personId, name }: PersonView): void {
    confirmAction({
      title: `Remove ${name} from the people affected`,
      message: 'For someone who was listed by mistake. The log keeps their earlier statuses.',
      confirmLabel: 'Remove',
      onConfirm: () =>
        session.executeCommand(caseCommands.removePerson, {
          params: { id: details.id, personId },
          body: undefined,
        }),
    });
  }

  const addButton = (
    <Button variant="default" onClick={editor.openNew}>
      Add a person
    </Button>
  );
  return (
    <>
      <Panel
        title="People affected"
        description={people.length === 0 && 'None listed.'}
        actions={addButton}
        isFlush
      >
        {people.length > 0 && (
          <Checklist>
            {people.map((person) => (
              <ChecklistRow
                key={person.id}
                label={person.name}
                description={person.statusAt && `Status set ${formatDateTime(person.statusAt)}`}
              >
                <Group gap="xs">
                  <Annunciator
                    tone={PERSON_STATUS_TONES[person.status]}
                    label={t(personStatusNames[person.status])}
                  />
                  <Group gap={0} className="screen-only">
                    <IconButton
                      icon={Pencil}
                      label={`Set the status of ${person.name}`}
                      onClick={() => editor.openExisting(person.id)}
                    />
                    <IconButton
                      icon={X}
                      label={`Remove ${person.name} from the list`}
                      onClick={() => confirmRemoval(person)}
                    />
                  </Group>
                </Group>
              </ChecklistRow>
            ))}
          </Checklist>
        )}
      </Panel>
      {editor.props && <PersonDialog details={details} {...editor.props} />}
    </>
  );
}
