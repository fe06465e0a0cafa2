import type { RecordQuery } from '@safety/client/record-query';
import type { Session } from '@safety/client/session';
import type { Org, User } from '@safety/core/accounts/records';
import type { RecordOf, RecordType } from '@safety/core/records';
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

/** Until the first sync ends, a missing record or an empty list proves nothing. */
export function useHasSynced(): boolean {
  return useSessionState((state) => state.lastSyncTime !== null);
}

/** Whether the records are complete and still following the server. */
export function useIsCurrent(): boolean {
  return useSessionState((state) => state.lastSyncTime !== null && state.connection === 'online');
}
