import { Button } from '@mantine/core';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { sosCommands } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import { useMutation } from '@tanstack/react-query';
import { Hourglass, Siren } from 'lucide-react';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { OwnPinInput, useHasPins } from '../../emergencies/pin-input';
import { Annunciator } from '../../ui/annunciator';
import { confirmAction } from '../../ui/confirm';
import { notifyError, notifySuccess } from '../../ui/feedback';
import { FormDialog } from '../../ui/form';
import { useEditor, type EditorProps } from '../../ui/use-editor';
import { useSchemaForm } from '../../ui/use-schema-form';

function useOwnOpenDrill(): Sos | undefined {
  const user = useUser();
  return useRecords('sos').find(
    ({ userId, drill, state }) => userId === user.id && drill && state !== 'resolved',
  );
}

function DrillStatus({ drill: { progress } }: { drill: Sos }): ReactNode {
  if (progress?.acknowledgedByName)
    return (
      <>
        <Annunciator tone="safe" label="Acknowledged" /> by {progress.acknowledgedByName}
      </>
    );
  const alertedCount = progress?.alertedUserIds.length ?? 0;
  if (alertedCount === 0) return <Annunciator tone="caution" label="Nobody alerted" isSolid />;
  return <Annunciator tone="caution" icon={Hourglass} label={`${alertedCount} alerted, no answer yet`} />;
}

function EndDrillDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const form = useSchemaForm({
    schema: sosCommands.updateSos.body,
    initialValues: { pin: '' },
    toInput: ({ pin }) => ({ action: 'resolve', pin }),
    submit: (body) => session.executeCommand(sosCommands.updateSos, { params: { id }, body }),
    successMessage: 'Drill ended.',
    onSuccess: onClose,
  });
  return (
    <FormDialog title="End the drill" form={form} submitLabel="End drill" onClose={onClose}>
      <OwnPinInput data-autofocus {...form.fields.getInputProps('pin')} />
    </FormDialog>
  );
}

export function DrillControls(): ReactNode {
  const hasPins = useHasPins();
  const pinDialog = useEditor();
  const session = useSession();
  const drill = useOwnOpenDrill();
  const ending = useMutation({
    mutationFn: (id: string) =>
      session.executeCommand(sosCommands.updateSos, { params: { id }, body: { action: 'resolve' } }),
    onSuccess: () => notifySuccess('Drill ended.'),
    onError: notifyError,
  });

  function confirmDrill(): void {
    const params = { id: createUuid() };
    confirmAction({
      title: 'Send a drill SOS?',
      message:
        'Every responder is alerted now, in your name and marked as a drill. It escalates like a real SOS until someone acknowledges it or you end it.',
      confirmLabel: 'Send drill',
      tone: 'accent',
      onConfirm: () => session.executeCommand(sosCommands.raiseSos, { params, body: { drill: true } }),
    });
  }

  if (!drill) {
    return (
      <Button leftSection={<Siren size={18} aria-hidden />} onClick={confirmDrill}>
        Send a drill SOS
      </Button>
    );
  }
  return (
    <>
      <div role="status">
        <DrillStatus drill={drill} />
      </div>
      <Button
        variant="default"
        loading={ending.isPending}
        onClick={() => (hasPins ? pinDialog.openExisting(drill.id) : ending.mutate(drill.id))}
      >
        End drill
      </Button>
      {pinDialog.props && <EndDrillDialog {...pinDialog.props} />}
    </>
  );
}
