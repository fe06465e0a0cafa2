import { Button, Select } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { caseCommands } from '@safety/core/cases/commands';
import type { ReportHandler } from '@safety/core/cases/records';
import { HANDLER_REMOVAL_WARNING } from '@safety/core/cases/wording';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { AddButton } from '../ui/buttons';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { confirmAction } from '../ui/confirm';
import { FormDialog } from '../ui/form';
import { compareText } from '../ui/format';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { chosenPersonSchema, getPickerProps } from '../ui/picker-props';
import { EmptyState, LoadingState } from '../ui/states';
import { useSchemaForm } from '../ui/use-schema-form';

function AddHandlerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const handlerIds = useRecords('reportHandler').map(({ id }) => id);
  const users = useRecords('user').filter(({ id, active }) => active && !handlerIds.includes(id));
  const form = useSchemaForm({
    schema: z.object({ id: chosenPersonSchema }),
    initialValues: { id: null },
    submit: (params) => session.executeCommand(caseCommands.addHandler, { params, body: {} }),
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Name a handler" form={form} submitLabel="Add" onClose={onClose}>
      <Select
        label="Person"
        description="Everyone sees their name on the form. They get no earlier report unless one of its handlers adds them."
        {...getPickerProps(users, ({ displayName }) => displayName)}
        {...form.fields.getInputProps('id')}
      />
    </FormDialog>
  );
}

function HandlerList({ handlers }: { handlers: ReportHandler[] }): ReactNode {
  const session = useSession();

  function confirmRemoval({ id, name }: ReportHandler): void {
    confirmAction({
      title: handlers.length === 1 ? `Remove the last handler: ${name}` : `Remove ${name} as a handler`,
      message: HANDLER_REMOVAL_WARNING,
      confirmLabel: 'Remove',
      onConfirm: () =>
        session.executeCommand(caseCommands.removeHandler, { params: { id }, body: undefined }),
    });
  }

  if (handlers.length === 0) {
    return (
      <EmptyState icon={Lock} title="Nobody can receive a confidential report">
        Name at least two people, so that a report about one of them can go to the other.
      </EmptyState>
    );
  }
  return (
    <Checklist>
      {handlers.map((handler) => (
        <ChecklistRow key={handler.id} label={handler.name}>
          <Button
            variant="default"
            aria-label={`Remove ${handler.name}`}
            onClick={() => confirmRemoval(handler)}
          >
            Remove
          </Button>
        </ChecklistRow>
      ))}
    </Checklist>
  );
}

export function HandlersPage(): ReactNode {
  const hasSynced = useHasSynced('essentials');
  const [isAdding, addDialog] = useDisclosure();
  const handlers = useRecords('reportHandler').toSorted((first, second) =>
    compareText(first.name, second.name),
  );
  return (
    <Page
      title="Confidential reports"
      description="A report of harassment, abuse or misconduct goes only to the handlers named here, less any whom the reporter excludes. Nobody else can see it or tell that it exists, admins included."
      width="narrow"
    >
      {handlers.length === 1 && (
        <Notice tone="caution">Name a second handler, for a report by or about the first.</Notice>
      )}
      <Panel
        title="Handlers"
        actions={<AddButton onClick={addDialog.open}>Name a handler</AddButton>}
        isFlush
      >
        {hasSynced ? <HandlerList handlers={handlers} /> : <LoadingState />}
      </Panel>
      {isAdding && <AddHandlerDialog onClose={addDialog.close} />}
    </Page>
  );
}
