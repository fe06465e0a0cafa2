import { Text, TextInput } from '@mantine/core';
import { useRecord } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import type { BoardMember } from '@safety/core/musters/board';
import { MAX_REASON_LENGTH, musterCommands } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import { getResponseId, type TeamRequest } from '@safety/core/musters/records';
import type { ReactNode } from 'react';
import { OwnPinInput } from '../../emergencies/pin-input';
import { FormDialog } from '../../ui/form';
import { t } from '../../ui/format';
import { convertBlankToNull, useSchemaForm } from '../../ui/use-schema-form';
import { PointSelect } from './point-select';

const markSchema = musterCommands.answerWithPin.body.refine(
  ({ seenHelpAt, reason }) => !seenHelpAt || Boolean(reason),
  {
    path: ['reason'],
    error: 'Enter a reason',
  },
);

interface MarkSafeDialogProps {
  request: TeamRequest;
  member: BoardMember;
  onClose: () => void;
}

export function MarkSafeDialog({
  request,
  member: { userId, name },
  onClose,
}: MarkSafeDialogProps): ReactNode {
  const session = useSession();
  const response = useRecord('response', getResponseId(request.id, userId));
  const seenHelpAt = response?.answer === 'help' ? response.at : undefined;
  const isOwnAnswer = userId === session.getUser().id;
  const form = useSchemaForm({
    schema: isOwnAnswer ? musterCommands.answerWithPin.body : markSchema,
    initialValues: { reason: '', assemblyPointId: '', pin: '' },
    toInput: ({ reason, assemblyPointId, pin }) => ({
      pin: pin || undefined,
      answer: 'ok',
      reason,
      seenHelpAt,
      assemblyPointId: convertBlankToNull(assemblyPointId),
    }),
    submit: (body) =>
      session.executeCommand(musterCommands.answerWithPin, { params: { id: request.id, userId }, body }),
    successMessage: `${name} is marked safe.`,
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog
      title={`Mark ${name} safe?`}
      form={form}
      submitLabel={t(boardMessages.markSafe)}
      onClose={onClose}
    >
      <Text>The record will show that you marked them safe.</Text>
      {seenHelpAt && !isOwnAnswer && (
        <TextInput
          label={t(boardMessages.reason)}
          description={t(boardMessages.reasonRequired, { name })}
          maxLength={MAX_REASON_LENGTH}
          autoComplete="off"
          data-autofocus
          {...getInputProps('reason')}
        />
      )}
      <PointSelect request={request} data-autofocus {...getInputProps('assemblyPointId')} />
      {(seenHelpAt !== undefined || isOwnAnswer) && <OwnPinInput {...getInputProps('pin')} />}
    </FormDialog>
  );
}
