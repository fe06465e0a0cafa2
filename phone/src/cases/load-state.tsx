import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryState } from '../shell/query-state';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

/** Renders nothing once `query` has loaded. After a failed refetch it warns above the earlier data. */
export function LoadState({ query }: { query: UseQueryResult }): ReactNode {
  const t = useTranslate();
  return <QueryState query={query} hint={t(messages.notStored)} />;
}
