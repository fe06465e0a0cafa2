import { Button, Select, Textarea } from '@mantine/core';
import { useSubjectSearch } from '@safety/client/emergencies/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { emergencyCommands, MAX_NOTE_LENGTH, openingSchema } from '@safety/core/emergencies/commands';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { joinParts } from '@safety/core/formatting';
import { MAX_SEARCH_LENGTH } from '@safety/core/search';
import { UserSearch } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { ErrorNotice } from '../ui/notice';
import { useEditor, type EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';

function OpenEmergencyDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const [search, setSearch] = useState('');
  const { query, subjects } = useSubjectSearch(search);
  const form = useSchemaForm({
    schema: openingSchema,
    initialValues: { subjectId: null, note: '' },
    submit: (body) => session.executeCommand(emergencyCommands.openEmergency, { params: { id }, body }),
    successMessage: 'The emergency is open.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  const title = t(handlingMessages.openForSomeone);
  return (
    <FormDialog title={title} form={form} submitLabel={title} onClose={onClose}>
      <Select
        label="Person"
        description={t(handlingMessages.openHint)}
        placeholder="Type to search"
        searchable
        maxLength={MAX_SEARCH_LENGTH}
        data={subjects.map(({ userId, name, teamNames }) => ({
          value: userId,
          label: joinParts([name, teamNames]),
        }))}
        filter={({ options }) => options}
        nothingFoundMessage={query.isSuccess && 'No match'}
        // Only typing searches. `onSearchChange` would also search for the chosen option's label.
        onInput={({ currentTarget }) => setSearch(currentTarget.value)}
        data-autofocus
        {...getInputProps('subjectId')}
      />
      <ErrorNotice error={query.error} />
      <Textarea
        label={t(handlingMessages.whatHappened)}
        description={t(handlingMessages.whatHappenedHint)}
        rows={4}
        maxLength={MAX_NOTE_LENGTH}
        {...getInputProps('note')}
      />
    </FormDialog>
  );
}

export function OpenEmergencyButton(): ReactNode {
  const editor = useEditor();
  return (
    <>
      <Button
        variant="outline"
        color="danger"
        leftSection={<UserSearch size={18} aria-hidden />}
        onClick={editor.openNew}
      >
        {t(handlingMessages.openForSomeone)}
      </Button>
      {editor.props && <OpenEmergencyDialog {...editor.props} />}
    </>
  );
}
