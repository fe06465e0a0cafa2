import { useIsFocused } from '@react-navigation/native';
import type { View } from '@safety/client/view';
import { noop, throttle } from 'es-toolkit';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useSession } from './hooks';

const DEFAULT_RENDER_INTERVAL_MS = 250;

/** Holds `value` while another screen is in front, so that a hidden screen recomputes nothing from it. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && value !== heldValue) setHeldValue(value);
  return isFocused ? value : heldValue;
}

function haveSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  if (first === second) return true;
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Like `useRecords`, for lists of thousands: a flood of changes renders a visible screen once per
 * `intervalMs`, and `selectRecords` does not run while another screen is in front. `useDeferredValue` does
 * not suit: FlashList mutates its layout while rendering, and throws after React discards a render.
 */
export function useRecordsWhileFocused<Item>(
  selectRecords: (view: View) => readonly Item[],
  intervalMs = DEFAULT_RENDER_INTERVAL_MS,
): readonly Item[] {
  const { view } = useSession();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isFocused) return noop;
      const throttledListener = throttle(listener, intervalMs);
      const unsubscribe = view.subscribe(throttledListener);
      return () => {
        unsubscribe();
        throttledListener.cancel();
      };
    },
    [view, isFocused, intervalMs],
  );
  const [heldRecords, setHeldRecords] = useState(() => selectRecords(view));
  const records = useSyncExternalStore(subscribe, () => (isFocused ? selectRecords(view) : heldRecords));
  if (haveSameItems(records, heldRecords)) return heldRecords;
  setHeldRecords(records);
  return records;
}
