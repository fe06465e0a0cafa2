import { useIsFocused } from '@react-navigation/native';
import type { TeamResponse } from '@safety/core/musters/records';
import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../app/hooks';

/**
 * Like `useRecords('response')`, but a flood of answers renders a visible screen once per frame and a covered
 * one not at all. `useDeferredValue` does not suit: FlashList mutates its layout while rendering, and throws
 * after React discards a render.
 */
export function useResponses(): readonly TeamResponse[] {
  const { view } = useSession();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isFocused) return noop;
      let frameId: number | null = null;
      const unsubscribe = view.subscribe(() => {
        frameId ??= requestAnimationFrame(() => {
          frameId = null;
          listener();
        });
      });
      return () => {
        unsubscribe();
        if (frameId !== null) cancelAnimationFrame(frameId);
      };
    },
    [view, isFocused],
  );
  return useSyncExternalStore(subscribe, () => view.list('response'));
}
