import { isPending } from '@safety/client/outbox/outbox-entry';
import { useSession } from '@safety/client/react/session-hooks';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../shell/notices';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

function useArePhotosBlocked(): boolean {
  return useStore(
    useSession().outbox.state,
    ({ isServerStorageFull, entries }) =>
      isServerStorageFull && entries.some((entry) => isPending(entry) && entry.lane === 'photos'),
  );
}

export function StorageFullNotice(): ReactNode {
  const t = useTranslate();
  return useArePhotosBlocked() && <Notice tone="caution" title={t(incidentRefusals.storageFull)} />;
}

/** For a screen outside the tabs, which shows no notices. */
export function StorageFullBanner(): ReactNode {
  const t = useTranslate();
  if (!useArePhotosBlocked()) return null;
  return <Banner tone="caution" title={t(incidentRefusals.storageFull)} message={t(messages.photosKept)} />;
}
