import type { LocalValue } from '@safety/client/local-values';
import { isPending, type OutboxEntry, type PendingEntry } from '@safety/client/outbox/outbox-entry';
import type { Session } from '@safety/client/session';
import type { SessionState } from '@safety/client/session-state';
import type { Org, User } from '@safety/core/accounts/records';
import type { RecordOf, RecordType } from '@safety/core/records';
import { invariant } from 'es-toolkit';
import { createContext, use, useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Device } from '../device/device';
import type { FeatureContext } from './feature';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  invariant(runtime, 'useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

export function useSession(): Session {
  const session = use(SessionContext);
  invariant(session, 'useSession requires a SessionContext provider');
  return session;
}

export function useFeatureContext(): FeatureContext {
  const runtime = useRuntime();
  const session = useSession();
  return useMemo(() => runtime.createFeatureContext(session), [runtime, session]);
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSession().state, useShallow(selectValue));
}

export function useIsOffline(): boolean {
  return useSessionState(({ connection }) => connection === 'offline');
}

export function useIsForeground(): boolean {
  const device = useDevice();
  const subscribe = useCallback((listener: () => void) => device.subscribeToForeground(listener), [device]);
  return useSyncExternalStore(subscribe, () => device.isForeground());
}

export function useUser(): User {
  const session = useSession();
  return useSyncExternalStore(session.view.subscribe, () => session.getUser());
}

export function useOrg(): Org {
  const session = useSession();
  return useSyncExternalStore(session.view.subscribe, () => session.getOrg());
}

/** In no particular order. The array keeps its identity until a record of `type` changes. */
export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  const { view } = useSession();
  return useSyncExternalStore(view.subscribe, () => view.list(type));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  const { view } = useSession();
  return useSyncExternalStore(view.subscribe, () => (id ? view.get(type, id) : undefined));
}

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useSession().outbox.state, ({ entries }) => entries);
}

/** The writes to one record that the server has not answered, oldest first. */
export function usePendingWrites(recordId: string | null | undefined): PendingEntry[] {
  return useStore(
    useSession().outbox.state,
    useShallow(({ entries }) => entries.filter(isPending).filter((entry) => entry.recordId === recordId)),
  );
}

export function useLocalValue<Value>(definition: LocalValue<Value>): [Value, (value: Value) => void] {
  const { localValues, ports } = useSession();
  const value = useSyncExternalStore(localValues.subscribe, () => localValues.get(definition));
  const setValue = useCallback(
    (nextValue: Value) => void localValues.set(definition, nextValue).catch(ports.reportError),
    [localValues, ports, definition],
  );
  return [value, setValue];
}

/** The server's time in milliseconds, updated every `intervalMs` and on returning to the foreground. */
export function useServerTime(intervalMs: number): number {
  const session = useSession();
  const device = useDevice();
  const [serverTime, setServerTime] = useState(() => session.getServerTime());
  useEffect(() => {
    let cancelTimeout = device.clock.setTimeout(updateTime, intervalMs);
    function updateTime(): void {
      cancelTimeout();
      cancelTimeout = device.clock.setTimeout(updateTime, intervalMs);
      setServerTime(session.getServerTime());
    }
    const unsubscribe = device.subscribeToForeground(updateTime);
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }, [session, device, intervalMs]);
  return serverTime;
}
