import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import type { Tone } from '@safety/core/palette';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { compareText } from './format';
import { notifySuccess } from './feedback';
import { ErrorNotice, Notice } from './notice';

const MODAL_ID = 'confirmation';

export interface Confirmation {
  title: string;
  /** The consequences. */
  message: ReactNode;
  /** A consequence that is particular to this target, shown as a caution. */
  warning?: string;
  confirmLabel: string;
  tone?: Tone;
  /** What the user must type first, for an action that cannot be undone. */
  requiredText?: string;
  successMessage?: string;
  /** If it rejects, the dialog stays open and shows why. */
  onConfirm: () => Promise<unknown>;
}

function ConfirmationBody({
  message,
  warning,
  confirmLabel,
  tone = 'danger',
  requiredText = '',
  successMessage,
  onConfirm,
}: Confirmation): ReactNode {
  const [typedText, setTypedText] = useInputState('');
  const action = useMutation({
    mutationFn: onConfirm,
    onSuccess() {
      modals.close(MODAL_ID);
      if (successMessage) notifySuccess(successMessage);
    },
  });
  return (
    <Stack>
      {warning && <Notice tone="caution">{warning}</Notice>}
      <Text>{message}</Text>
      {requiredText && (
        <TextInput
          label={`Type “${requiredText}” to confirm`}
          value={typedText}
          onChange={setTypedText}
          autoComplete="off"
          data-autofocus
        />
      )}
      <ErrorNotice error={action.error} />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={() => modals.close(MODAL_ID)} data-autofocus>
          Cancel
        </Button>
        <Button
          color={tone}
          disabled={compareText(typedText.trim(), requiredText) !== 0}
          loading={action.isPending}
          onClick={() => action.mutate()}
        >
          {confirmLabel}
        </Button>
      </Group>
    </Stack>
  );
}

export function confirmAction(confirmation: Confirmation): void {
  modals.open({
    modalId: MODAL_ID,
    title: confirmation.title,
    children: <ConfirmationBody {...confirmation} />,
  });
}
