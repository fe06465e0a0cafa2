import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { CopyField } from './copy-field';
import { Dialog } from './dialog';
import { Notice } from './notice';

interface SecretDialogProps {
  title: string;
  label: string;
  secret: string;
  onClose: () => void;
  /** What to do with the secret. */
  children: ReactNode;
}

/** Shows a value that the server never returns again. */
export function SecretDialog({ title, label, secret, onClose, children }: SecretDialogProps): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack>
        <Text>{children}</Text>
        <CopyField label={label} value={secret} />
        <Notice tone="caution">Keep it private. It is shown only this once.</Notice>
        <Group justify="flex-end">
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
