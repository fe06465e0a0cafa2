import { useSession } from '@safety/client/react/session-hooks';
import { invariant } from 'es-toolkit';
import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Device } from '../device/device';
import type { FeatureContext } from './feature';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  invariant(runtime, 'useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

export function useFeatureContext(): FeatureContext {
  const runtime = useRuntime();
  const session = useSession();
  return useMemo(() => runtime.createFeatureContext(session), [runtime, session]);
}

export function useIsForeground(): boolean {
  const device = useDevice();
  const subscribe = useCallback((listener: () => void) => device.subscribeToForeground(listener), [device]);
  return useSyncExternalStore(subscribe, () => device.isForeground());
}
