import { Button, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { joinParts } from '@safety/core/formatting';
import { musterCommands } from '@safety/core/musters/commands';
import { boardMessages, requestMessages } from '@safety/core/musters/messages';
import type { TeamRequest, Visitor } from '@safety/core/musters/records';
import { getAssemblyPointName } from '@safety/core/musters/wording';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/buttons';
import { ChecklistRow } from '../../ui/checklist';
import { confirmAction } from '../../ui/confirm';
import { FormDialog } from '../../ui/form';
import { formatter, t } from '../../ui/format';
import { ListPanel } from '../../ui/list-panel';
import { useEditor, type EditorProps } from '../../ui/use-editor';
import { convertBlankToNull, useSchemaForm } from '../../ui/use-schema-form';
import type { BoardProps } from './board-props';
import { PointSelect } from './point-select';

function VisitorDialog({
  id: visitorId,
  request,
  onClose,
}: EditorProps & { request: TeamRequest }): ReactNode {
  const session = useSession();
  const form = useSchemaForm({
    schema: musterCommands.addVisitor.body,
    initialValues: { name: '', assemblyPointId: '' },
    toInput: ({ name, assemblyPointId }) => ({ name, assemblyPointId: convertBlankToNull(assemblyPointId) }),
    submit: (body) =>
      session.executeCommand(musterCommands.addVisitor, { params: { id: request.id, visitorId }, body }),
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  const title = t(boardMessages.addVisitor);
  return (
    <FormDialog title={title} form={form} submitLabel={title} onClose={onClose}>
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      <PointSelect request={request} {...getInputProps('assemblyPointId')} />
    </FormDialog>
  );
}

export function VisitorsPanel({ request, board }: BoardProps): ReactNode {
  const session = useSession();
  const editor = useEditor();

  function confirmRemoval({ id: visitorId, name }: Visitor): void {
    const params = { id: request.id, visitorId };
    confirmAction({
      title: `${t(boardMessages.removeVisitor, { name })}?`,
      message: 'They will no longer be counted as present.',
      confirmLabel: 'Remove',
      onConfirm: () => session.executeCommand(musterCommands.removeVisitor, { params, body: undefined }),
    });
  }

  const renderVisitor = (visitor: Visitor): ReactNode => (
    <ChecklistRow
      key={visitor.id}
      label={visitor.name}
      description={joinParts([
        formatter.formatTime(visitor.at),
        getAssemblyPointName(request, visitor.assemblyPointId),
        visitor.late && t(boardMessages.late),
      ])}
    >
      {!request.closedAt && (
        <IconButton
          icon={X}
          label={t(boardMessages.removeVisitor, { name: visitor.name })}
          onClick={() => confirmRemoval(visitor)}
        />
      )}
    </ChecklistRow>
  );
  const addButton = (
    <Button variant="default" onClick={editor.openNew}>
      {t(boardMessages.addVisitor)}
    </Button>
  );
  return (
    <>
      <ListPanel
        title={t(boardMessages.visitors)}
        actions={addButton}
        items={[...board.visitors, ...board.lateVisitors]}
        renderItem={renderVisitor}
        syncStage="people"
        emptyText={t(requestMessages.visitorHint)}
      />
      {editor.props && <VisitorDialog request={request} {...editor.props} />}
    </>
  );
}
