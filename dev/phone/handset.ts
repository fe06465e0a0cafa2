import { systemClock } from '@safety/client/system-clock';
import type { PermissionName } from '@safety/phone/device/device';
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

  waitUntil(condition: (state: HandsetState) => boolean): Promise<void> {
    if (condition(this.state)) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.watch(condition, () => {
        unsubscribe();
        resolve();
      });
    });
  }
}
