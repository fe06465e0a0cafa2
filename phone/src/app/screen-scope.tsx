import { useIsFocused } from '@react-navigation/native';
import { IsVisibleContext } from '@safety/client/react/contexts';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScreenBoundary } from '../shell/error-boundaries';
import { useIsForeground } from '../shell/hooks';

/** Wraps each tab and stack screen. */
export function ScreenScope({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return (
    <IsVisibleContext value={isFocused && isForeground}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </IsVisibleContext>
  );
}
