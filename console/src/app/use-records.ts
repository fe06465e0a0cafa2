import type { RecordQuery } from '@safety/client/record-query';
import type { Session } from '@safety/client/session';
import { hasSyncedStage } from '@safety/client/session-state';
import type { Org, User } from '@safety/core/accounts/records';
import type { RecordOf, RecordType } from '@safety/core/records';
import type { SyncStage } from '@safety/core/topics';
import { useSyncExternalStore } from 'react';
import { useSession, useSessionState } from './session-context';

function useView<Value>(readValue: (session: Session) => Value): Value {
  const session = useSession();
  return useSyncExternalStore(session.view.subscribe, () => readValue(session));
}

/** Live, and in no particular order. */
export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useView(({ view }) => view.list(type));
}

/** `query` must keep its identity between renders. */
export function useRecordQuery<Type extends RecordType>(query: RecordQuery<Type>): readonly RecordOf<Type>[] {
  return useView(({ view }) => view.select(query));
}

export function useRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
  return useView(({ view }) => view.get(type, id));
}

export function useUser(): User {
  return useView((session) => session.getUser());
}

export function useOrg(): Org {
  return useView((session) => session.getOrg());
}

export function useHasSynced(stage: SyncStage): boolean {
  return useSessionState((state) => hasSyncedStage(state, stage));
}

/** Whether the records of `stage` are complete and still following the server. */
export function useIsCurrent(stage: SyncStage): boolean {
  return useSessionState((state) => hasSyncedStage(state, stage) && state.connection === 'online');
}
