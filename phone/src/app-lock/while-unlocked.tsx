import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { useIsContentHidden } from './hooks';

/** For the parts of a screen that works without the lock which are not needed to check in or call for help. */
export function WhileUnlocked({ children }: PropsWithChildren): ReactNode {
  return !useIsContentHidden() && children;
}

export function hideWhileLocked(Section: ComponentType): ComponentType {
  return function UnlockedSection(): ReactNode {
    return (
      <WhileUnlocked>
        <Section />
      </WhileUnlocked>
    );
  };
}
