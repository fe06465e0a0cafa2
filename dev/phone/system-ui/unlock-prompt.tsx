import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Handset } from '../handset';
import { SystemDialog } from './system-dialog';

export function UnlockPrompt({ handset }: { handset: Handset }): ReactNode {
  const prompt = useStore(handset.unlockPrompt);
  if (!prompt) return null;
  const { title, answer } = prompt;
  return (
    <SystemDialog
      title={title}
      actions={{ 'Wrong finger': () => answer(false), 'Right finger': () => answer(true) }}
    />
  );
}
