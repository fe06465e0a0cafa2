import { Button, Text, Textarea } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident } from '@safety/core/incidents/records';
import { canApplyDecision, decisionSchema } from '@safety/core/incidents/review';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { useState, type ReactNode } from 'react';
import { confirmAction } from '../ui/confirm';
import { FormDialog } from '../ui/form';
import { useSchemaForm } from '../ui/use-schema-form';

const REASON_DIALOG_WORDING = {
  rejected: {
    title: 'Reject this report?',
    consequence: 'It will not be published. This cannot be undone.',
    submitLabel: 'Reject',
    successMessage: 'Report rejected.',
  },
  retracted: {
    title: 'Retract this incident?',
    consequence: 'It leaves every map and feed, and everyone who was alerted is told. This cannot be undone.',
    submitLabel: 'Retract',
    successMessage: 'Incident retracted.',
  },
};

interface ReasonDialogProps {
  id: string;
  status: keyof typeof REASON_DIALOG_WORDING;
  onClose: () => void;
}

function ReasonDialog({ id, status, onClose }: ReasonDialogProps): ReactNode {
  const session = useSession();
  const { title, consequence, submitLabel, successMessage } = REASON_DIALOG_WORDING[status];
  const form = useSchemaForm({
    schema: decisionSchema,
    initialValues: { status, reason: '' },
    submit: (body) => session.executeCommand(incidentCommands.reviewIncident, { params: { id }, body }),
    successMessage,
    onSuccess: onClose,
  });
  return (
    <FormDialog title={title} form={form} submitLabel={submitLabel} onClose={onClose}>
      <Text>{consequence}</Text>
      <Textarea
        label="Reason (optional)"
        description="The reporter and managers can read it."
        rows={3}
        data-autofocus
        {...form.fields.getInputProps('reason')}
      />
    </FormDialog>
  );
}

/** The buttons for the decisions that a manager can still make. */
export function ReviewActions({ incident }: { incident: Incident }): ReactNode {
  const { id } = incident;
  const session = useSession();
  const [dialogStatus, setDialogStatus] = useState<ReasonDialogProps['status'] | null>(null);

  function confirmVerification(): void {
    confirmAction({
      title: 'Verify this report?',
      message: 'It appears on everyone’s map and feed, and people nearby are alerted if it is recent.',
      confirmLabel: 'Verify',
      tone: 'accent',
      successMessage: 'Report verified.',
      onConfirm: () =>
        session.executeCommand(incidentCommands.reviewIncident, {
          params: { id },
          body: { status: 'verified' },
        }),
    });
  }

  return (
    <>
      {(['rejected', 'retracted'] as const)
        .filter((status) => canApplyDecision(incident, status))
        .map((status) => (
          <Button key={status} variant="outline" color="danger" onClick={() => setDialogStatus(status)}>
            {REASON_DIALOG_WORDING[status].submitLabel}
          </Button>
        ))}
      {canApplyDecision(incident, 'verified') && (
        <Button disabled={isUnplaced(incident)} onClick={confirmVerification}>
          Verify
        </Button>
      )}
      {dialogStatus && <ReasonDialog id={id} status={dialogStatus} onClose={() => setDialogStatus(null)} />}
    </>
  );
}
