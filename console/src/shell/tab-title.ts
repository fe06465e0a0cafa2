import { useDocumentTitle } from '@mantine/hooks';
import { useSessionState } from '@safety/client/react/session-hooks';
import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { create } from 'zustand';

type TitleParts = Record<'alarm' | 'page', string | null>;

const useTitleParts = create<TitleParts>(() => ({ alarm: null, page: null }));

/** Sets one part of the tab's title while the caller is mounted. */
export function useTabTitlePart(part: keyof TitleParts, text: string | null): void {
  useEffect(() => {
    useTitleParts.setState({ [part]: text });
    return () => useTitleParts.setState({ [part]: null });
  }, [part, text]);
}

/** Puts warnings first, because a narrow tab shows only the start of its title. */
export function TabTitle(): null {
  const { alarm, page } = useTitleParts();
  const isOffline = useSessionState((state) => state.connection === 'offline');
  useDocumentTitle(compact([alarm, isOffline && '⚠ Connection lost', page, 'Workforce Safety']).join(' · '));
  return null;
}
