import { systemClock } from '@safety/client/system-clock';
import type { PermissionName } from '@safety/phone/device/device';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createFrozenClock, MovableClock } from '../movable-clock';
import {
  applyHandsetChanges,
  readHandsetState,
  writeHandsetState,
  type HandsetChanges,
  type HandsetState,
} from './handset-state';

/** The simulated hardware and operating system that all stand-ins of one phone share. */
export class Handset {
  readonly store: StoreApi<HandsetState>;
  readonly clock: MovableClock;
  /** The permissions whose system prompt is waiting for an answer. */
  readonly permissionPrompts = createStore<PermissionName[]>(() => []);
  readonly unlockPrompt = createStore<{ title: string; answer: (isOwner: boolean) => void } | null>(
    () => null,
  );

  constructor(readonly name: string) {
    this.store = createStore(() => readHandsetState(name));
    this.store.subscribe(() => writeHandsetState(name, this.state));
    const { frozenTime, clockOffsetMs } = this.state;
    this.clock = new MovableClock(frozenTime === null ? systemClock : createFrozenClock(frozenTime));
    this.clock.advance(clockOffsetMs);
    this.watch(
      (state) => state.clockOffsetMs,
      (offsetMs) => this.clock.advance(offsetMs - this.clock.offsetMs),
    );
  }

  get state(): HandsetState {
    return this.store.getState();
  }

  update(changes: HandsetChanges): void {
    this.store.setState(applyHandsetChanges(this.state, changes));
  }

  /** Calls `listener` whenever the selected value changes, compared shallowly. */
  watch<Value>(select: (state: HandsetState) => Value, listener: (value: Value) => void): () => void {
    let previous = select(this.state);
    return this.store.subscribe(() => {
      const current = select(this.state);
      if (shallow(current, previous)) return;
      previous = current;
      listener(current);
    });
  }

  /** Calls `callback` once, as soon as `condition` holds, unless the returned function is called first. */
  runWhen(condition: (state: HandsetState) => boolean, callback: () => void): () => void {
    if (condition(this.state)) {
      callback();
      return noop;
    }
    const unsubscribe = this.watch(condition, () => {
      unsubscribe();
      callback();
    });
    return unsubscribe;
  }

  waitUntil(condition: (state: HandsetState) => boolean): Promise<void> {
    return new Promise((resolve) => void this.runWhen(condition, resolve));
  }
}
