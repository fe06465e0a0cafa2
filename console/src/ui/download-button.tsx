import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { downloadFile } from '../shell/download-file';
import { notifyError } from './feedback';

interface DownloadButtonProps {
  /** A server path, with its query. */
  path: string;
  filename: string;
  children: string;
}

export function DownloadButton({ path, filename, children }: DownloadButtonProps): ReactNode {
  const { api } = useSession();
  const download = useMutation({ mutationFn: () => downloadFile(api, path, filename), onError: notifyError });
  return (
    <Button
      variant="default"
      leftSection={<Download size={18} aria-hidden />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {children}
    </Button>
  );
}
