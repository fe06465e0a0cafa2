import type { SyncStage } from '@safety/core/topics';
import { invariant } from 'es-toolkit';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LocalValue } from '../local-values';
import { isPending, isSilent, type OutboxEntry, type PendingEntry } from '../outbox/outbox-entry';
import type { Session } from '../session';
import { hasSyncedStage, type SessionState } from '../session-state';
import { SessionContext } from './contexts';

export function useSession(): Session {
  const session = use(SessionContext);
  invariant(session, 'useSession requires a SessionContext provider');
  return session;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSession().state, useShallow(selectValue));
}

export function useIsOffline(): boolean {
  return useSessionState(({ connection }) => connection === 'offline');
}

export function useHasSynced(stage: SyncStage): boolean {
  return useSessionState((state) => hasSyncedStage(state, stage));
}

/** Whether the records of `stage` are complete and still following the server. */
export function useIsCurrent(stage: SyncStage): boolean {
  return useSessionState((state) => hasSyncedStage(state, stage) && state.connection === 'online');
}

/** Leaves out silent writes. */
export function useOutboxEntries(): OutboxEntry[] {
  const entries = useStore(useSession().outbox.state, (state) => state.entries);
  return useMemo(() => entries.filter((entry) => !isSilent(entry)), [entries]);
}

/** From 0 to 1 while the entry's file is being uploaded, and otherwise null. */
export function useUploadFraction({ idempotencyKey }: OutboxEntry): number | null {
  return useStore(useSession().outbox.state, ({ upload }) =>
    upload?.idempotencyKey === idempotencyKey ? upload.fraction : null,
  );
}
function useMatchingPendingWrites(isMatch: (entry: PendingEntry) => boolean): PendingEntry[] {
  return useStore(
    useSession().outbox.state,
    useShallow(({ entries }) => entries.filter(isPending).filter(isMatch)),
  );
}

/** The writes to one record that the server has not answered, oldest first. */
export function usePendingWrites(recordId: string | null | undefined): PendingEntry[] {
  return useMatchingPendingWrites((entry) => entry.recordId === recordId);
}

export function usePendingWritesOfType(recordType: PendingEntry['recordType']): PendingEntry[] {
  return useMatchingPendingWrites((entry) => entry.recordType === recordType);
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
