import { boardMessages } from '@safety/core/musters/messages';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { useTranslate } from '../ui/locale';
import { EmptyState } from '../ui/states';
import { messages } from './messages';

export function NoPeopleState({ isSearching = false }: { isSearching?: boolean }): ReactNode {
  const t = useTranslate();
  if (isSearching) return <EmptyState icon={SearchX} title={t(boardMessages.noMatches)} />;
  return <SyncedEmptyState icon={Users} title={t(messages.noMembers)} message={t(messages.noMembersHint)} />;
}
