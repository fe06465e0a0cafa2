import { Button, FileButton } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { formatCasePhotoUrl } from '@safety/core/cases/commands';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@safety/core/incidents/photos';
import { Problem } from '@safety/core/problem';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { fetchAuthorized } from '../../shell/fetch-authorized';
import { notifyError } from '../../ui/feedback';

export function AddPhotoButton({ caseId }: { caseId: string }): ReactNode {
  const { api } = useSession();
  const resetInputRef = useRef<() => void>(null);
  const [idNamespace] = useState(() => createUuid());
  const upload = useMutation({
    async mutationFn(file: File) {
      if (file.size > MAX_PHOTO_BYTES)
        throw new Problem('too_large', `A photo can be at most ${MAX_PHOTO_MEGABYTES} MB.`);
      // The id follows from the file, so choosing it again after a lost reply adds it once.
      const photoId = deriveUuid([file.name, file.size, file.lastModified].join(), idNamespace);
      await fetchAuthorized(api, formatCasePhotoUrl(caseId, photoId), { method: 'PUT', body: file });
    },
    onError: notifyError,
    onSettled: () => resetInputRef.current?.(),
  });
  return (
    <FileButton
      accept="image/jpeg,image/png,image/webp"
      resetRef={resetInputRef}
      onChange={(file) => file && upload.mutate(file)}
    >
      {(buttonProps) => (
        <Button variant="default" loading={upload.isPending} {...buttonProps}>
          Add a photo
        </Button>
      )}
    </FileButton>
  );
}
