import { Button, Stack, Textarea } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';

/** A link or secret to copy. */
export function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  const clipboard = useClipboard();
  const Icon = clipboard.copied ? Check : Copy;
  return (
    <Stack gap="xs" align="flex-start">
      <Textarea
        label={label}
        value={value}
        error={clipboard.error && 'The browser refused to copy. Select the text and copy it yourself.'}
        onFocus={(event) => event.currentTarget.select()}
        classNames={{ input: 'monospace' }}
        w="100%"
        readOnly
        autosize
      />
      <Button
        variant="outline"
        leftSection={<Icon size={18} aria-hidden />}
        onClick={() => clipboard.copy(value)}
        data-autofocus
      >
        {clipboard.copied ? 'Copied' : 'Copy'}
      </Button>
    </Stack>
  );
}
