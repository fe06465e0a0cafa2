import { useIsFocused, useRoute } from '@react-navigation/native';
import { IsVisibleContext } from '@safety/client/react/contexts';
import type { PropsWithChildren, ReactNode } from 'react';
import { useIsRouteHidden } from '../app-lock/hooks';
import { LockGate } from '../app-lock/lock-gate';
import { ScreenBoundary } from '../shell/error-boundaries';
import { useIsForeground } from '../shell/hooks';

/** Wraps each tab and stack screen. */
export function ScreenScope({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isHidden = useIsRouteHidden(useRoute());
  return (
    <IsVisibleContext value={isFocused && isForeground && !isHidden}>
      <LockGate isHidden={isHidden}>
        <ScreenBoundary>{children}</ScreenBoundary>
      </LockGate>
    </IsVisibleContext>
  );
}
