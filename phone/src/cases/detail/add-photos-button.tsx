import type { DraftPhoto } from '@safety/client/incidents/drafts';
import { caseCommands } from '@safety/core/cases/commands';
import { useState, useTransition, type ReactNode } from 'react';
import { PhotosField } from '../../incidents/report/photos-field';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { confirmDiscard } from '../../ui/confirmation';
import { useTranslate } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { messages } from '../messages';

export function AddPhotosButton({ caseId }: { caseId: string }): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="outline" label={t(messages.addPhotos)} onPress={() => setIsOpen(true)} />
      {isOpen && <PhotosSheet caseId={caseId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PhotosSheet({ caseId, onClose }: { caseId: string; onClose: () => void }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);
  const [isSubmitting, startSubmission] = useTransition();

  async function queuePhotos(): Promise<void> {
    for (const { id: photoId, uri } of photos) {
      const isQueued = await send(caseCommands.addPhoto, {
        params: { id: caseId, photoId },
        body: undefined,
        fileUri: uri,
      });
      if (!isQueued) return;
    }
    onClose();
  }

  async function confirmClosing(): Promise<void> {
    if (photos.length === 0 || (await confirmDiscard(t))) onClose();
  }

  const footer = (
    <Button
      label={t(messages.addToLog)}
      isDisabled={photos.length === 0}
      isBusy={isSubmitting}
      onPress={() => startSubmission(queuePhotos)}
    />
  );
  return (
    <Sheet isOpen title={t(messages.addPhotos)} onClose={() => void confirmClosing()} footer={footer}>
      <PhotosField photos={photos} onChange={setPhotos} />
    </Sheet>
  );
}
