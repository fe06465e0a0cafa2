import type { Org, User } from '@safety/core/accounts/records';
import type { RecordOf, RecordType } from '@safety/core/records';
import { noop, throttle } from 'es-toolkit';
import { use, useCallback, useState, useSyncExternalStore } from 'react';
import type { RecordQuery } from '../record-query';
import type { Session } from '../session';
import type { View } from '../view';
import { IsVisibleContext } from './contexts';
import { useSession } from './session-hooks';

const DEFAULT_RENDER_INTERVAL_MS = 250;

export function useView<Value>(readValue: (session: Session) => Value): Value {
  const session = useSession();
  return useSyncExternalStore(session.view.subscribe, () => readValue(session));
}

export function useUser(): User {
  return useView((session) => session.getUser());
}

export function useOrg(): Org {
  return useView((session) => session.getOrg());
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return useView(({ view }) => (id ? view.get(type, id) : undefined));
}

/** In no particular order. The array keeps its identity until a record of `type` changes. */
export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useView(({ view }) => view.list(type));
}

/** `query` must keep its identity between renders. */
export function useRecordQuery<Type extends RecordType>(query: RecordQuery<Type>): readonly RecordOf<Type>[] {
  return useView(({ view }) => view.select(query));
}

function haveSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  if (first === second) return true;
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * For lists of thousands: a flood of changes renders a visible screen once per `intervalMs`, and
 * `selectRecords` does not run while the screen is hidden. `useDeferredValue` does not suit:
 * FlashList mutates its layout while rendering, and throws after React discards a render.
 */
export function useThrottledSelection<Item>(
  selectRecords: (view: View) => readonly Item[],
  intervalMs = DEFAULT_RENDER_INTERVAL_MS,
): readonly Item[] {
  const { view } = useSession();
  const isVisible = use(IsVisibleContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isVisible) return noop;
      const throttledListener = throttle(listener, intervalMs);
      const unsubscribe = view.subscribe(throttledListener);
      return () => {
        unsubscribe();
        throttledListener.cancel();
      };
    },
    [view, isVisible, intervalMs],
  );

  const [heldRecords, setHeldRecords] = useState(() => selectRecords(view));
  const records = useSyncExternalStore(subscribe, () => (isVisible ? selectRecords(view) : heldRecords));
  if (haveSameItems(records, heldRecords)) return heldRecords;
  setHeldRecords(records);
  return records;
}

/** Like `useRecords`, for a type whose changes arrive in floods. */
export function useThrottledRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useThrottledSelection((view) => view.list(type));
}
