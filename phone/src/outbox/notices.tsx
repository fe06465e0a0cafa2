import { useIsOffline } from '@safety/client/react/session-hooks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Notice } from '../shell/notices';
import { useTranslate } from '../ui/locale';
import { useDropForbiddenWrites, useRefusedEntries, useSetAsideEntries } from './hooks';
import { messages } from './messages';
import { findSetAsideTitle } from './set-aside-title';

export function OfflineNotice(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  return isOffline && <Notice tone="caution" icon={CloudOff} title={t(messages.offline)} />;
}

export function RefusedWritesNotice(): ReactNode {
  const t = useTranslate();
  const count = useRefusedEntries().length;
  useDropForbiddenWrites();
  if (count === 0) return null;
  return <Notice tone="caution" title={t(messages.refusedCount, { count })} route={{ screen: 'Outbox' }} />;
}

export function SetAsideWritesNotice(): ReactNode {
  const t = useTranslate();
  const entries = useSetAsideEntries();
  if (entries.length === 0) return null;
  const title = t(findSetAsideTitle(entries) ?? messages.setAsideCount, { count: entries.length });
  return <Notice tone="caution" title={title} route={{ screen: 'Outbox' }} />;
}
