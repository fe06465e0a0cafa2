import { boardMessages } from '@safety/core/musters/messages';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useIsOffline, useSession, useSessionState } from '../app/hooks';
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

export function NoPeopleState({ isSearching = false }: { isSearching?: boolean }): ReactNode {
  const t = useTranslate();
  if (isSearching) return <EmptyState icon={SearchX} title={t(boardMessages.noMatches)} />;
  return <SyncedEmptyState icon={Users} title={t(messages.noMembers)} message={t(messages.noMembersHint)} />;
}
