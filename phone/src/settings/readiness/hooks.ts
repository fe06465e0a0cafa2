import { useSession, useSessionState } from '@safety/client/react/session-hooks';
import { throttle } from 'es-toolkit';
import { useEffect, useReducer } from 'react';
import type { ReadinessCheck } from '../../shell/feature';
import { useFeatureContext, useRuntime } from '../../shell/hooks';
import { useDeviceStatus, useRequestPermission } from '../../shell/permissions';
import { getConnectionCheck, getDeviceChecks } from './checks';

/** The tab's badge is always mounted, and a large muster changes the session hundreds of times a second. */
const RENDER_INTERVAL_MS = 250;

export function countProblems(checks: ReadinessCheck[]): number {
  return checks.filter(({ problem }) => problem !== undefined).length;
}

/** Null until the device's status has been read. */
export function useReadinessChecks(): ReadinessCheck[] | null {
  const { features } = useRuntime();
  const context = useFeatureContext();
  const deviceStatus = useDeviceStatus();
  const requestPermission = useRequestPermission();
  useRenderOnSessionChange();
  if (!deviceStatus) return null;
  return [
    getConnectionCheck(context),
    ...getDeviceChecks(context, deviceStatus, requestPermission),
    ...features.flatMap(({ getReadinessChecks }) => getReadinessChecks?.(context) ?? []),
  ];
}

export function useReadinessProblemCount(): number {
  const checks = useReadinessChecks();
  // Keeps the badge from flashing at every launch.
  const isConnecting = useSessionState(({ connection }) => connection === 'connecting');
  return checks && !isConnecting ? countProblems(checks) : 0;
}

/** A feature's checks can read anything in the session, so there is no narrower selector. */
function useRenderOnSessionChange(): void {
  const { view, localValues, state } = useSession();
  const [, incrementRevision] = useReducer((revision: number) => revision + 1, 0);
  useEffect(() => {
    const requestRender = throttle(() => incrementRevision(), RENDER_INTERVAL_MS);
    const subscriptions = [view, localValues, state].map(({ subscribe }) => subscribe(requestRender));
    // Covers a change between the first render and this effect.
    incrementRevision();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      requestRender.cancel();
    };
  }, [view, localValues, state]);
}
