import { useIsOffline, useSession, useSessionState } from '@safety/client/react/session-hooks';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { EmptyState, LoadingState } from '../ui/states';
import { messages } from './messages';

/** An `EmptyState` that appears only once sync has shown that there really is nothing. */
export function SyncedEmptyState(props: ComponentProps<typeof EmptyState>): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const isOffline = useIsOffline();
  const isCacheComplete = useSessionState((state) => state.isCacheComplete);
  if (isCacheComplete) return <EmptyState {...props} />;
  if (!isOffline) return <LoadingState />;
  const action = { label: t(commonMessages.retry), onPress: () => void session.refresh() };
  return <EmptyState icon={WifiOff} title={t(messages.notDownloaded)} action={action} />;
}
