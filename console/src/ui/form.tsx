import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from './dialog';
import { ErrorNotice } from './notice';
import type { SchemaForm } from './use-schema-form';

interface FormProps<Values> {
  form: SchemaForm<Values>;
  /** The buttons. */
  footer: ReactNode;
  children: ReactNode;
}

export function Form<Values>({ form, footer, children }: FormProps<Values>): ReactNode {
  return (
    <form noValidate onSubmit={form.handleSubmit}>
      <Stack>
        {children}
        <ErrorNotice error={form.error} />
        {footer}
      </Stack>
    </form>
  );
}

interface FormDialogProps<Values> {
  title: string;
  width?: number;
  form: SchemaForm<Values>;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. It asks before it discards anything that the user typed. */
export function FormDialog<Values>({
  title,
  width,
  form,
  submitLabel,
  onClose,
  children,
}: FormDialogProps<Values>): ReactNode {
  const [isCloseRequested, closeRequest] = useDisclosure();
  const blocker = useBlocker(() => form.fields.isDirty());
  useBeforeUnload((event) => {
    if (form.fields.isDirty()) event.preventDefault();
  });
  const requestClose = (): void => (form.fields.isDirty() ? closeRequest.open() : onClose());

  function keepEditing(): void {
    closeRequest.close();
    blocker.reset?.();
  }

  function discardChanges(): void {
    blocker.proceed?.();
    onClose();
  }

  const footer =
    isCloseRequested || blocker.state === 'blocked' ? (
      <Group key="discard" role="alert" justify="flex-end" gap="xs">
        <Text fw={700} me="auto">
          Discard your changes?
        </Text>
        <Button variant="default" onClick={keepEditing} autoFocus>
          Keep editing
        </Button>
        <Button color="danger" onClick={discardChanges}>
          Discard
        </Button>
      </Group>
    ) : (
      <Group key="submit" justify="flex-end" gap="xs">
        <Button variant="default" onClick={requestClose}>
          Cancel
        </Button>
        <Button type="submit" loading={form.isSubmitting}>
          {submitLabel}
        </Button>
      </Group>
    );

  return (
    <Dialog title={title} width={width} onClose={requestClose}>
      <Form form={form} footer={footer}>
        {children}
      </Form>
    </Dialog>
  );
}
