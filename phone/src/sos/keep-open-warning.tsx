import { useIsOffline, useOutboxEntries } from '@safety/client/react/session-hooks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFeatureContext } from '../shell/hooks';
import { Notice } from '../shell/notices';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
import { isUnsentUrgentWrite } from './wake-reasons';

/** Whether locking the phone would stop the retries of an urgent write. */
function useMustStayOpen(): boolean {
  const isRefused = useStore(useFeatureContext().wakeLock.status) === 'refused';
  const isOffline = useIsOffline();
  const entries = useOutboxEntries();
  return isRefused && isOffline && entries.some(isUnsentUrgentWrite);
}

export function KeepOpenNotice(): ReactNode {
  const t = useTranslate();
  return useMustStayOpen() && <Notice tone="caution" icon={Smartphone} title={t(messages.keepOpen)} />;
}

export function KeepOpenBanner(): ReactNode {
  const t = useTranslate();
  if (!useMustStayOpen()) return null;
  return (
    <Banner
      tone="caution"
      icon={Smartphone}
      title={t(messages.keepOpen)}
      message={t(messages.keepOpenHint)}
    />
  );
}
