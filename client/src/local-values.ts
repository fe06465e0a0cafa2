import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Store } from './ports';

const COLLECTION = 'local';

/** A typed key for data that stays on the device, such as a draft or geofence state. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
  /** Keeps the value for the same user's next sign-in. Set it for anything that the user typed. */
  survivesSignOut?: boolean;
  /** Set it for a copy of a server's answer, which must go when the user may no longer read it. */
  isServerCopy?: boolean;
}

interface StoredValue {
  key: string;
  value: unknown;
  survivesSignOut: boolean;
  isServerCopy?: boolean;
}

/** One user's device-local values, readable synchronously. */
export class LocalValues {
  readonly #state = createStore<Record<string, StoredValue>>(() => ({}));
  readonly subscribe = (listener: () => void): (() => void) => this.#state.subscribe(listener);

  constructor(private readonly store: Store) {}

  async load(): Promise<void> {
    const storedValues = (await this.store.readCollection(COLLECTION)) as StoredValue[];
    this.#state.setState(Object.fromEntries(storedValues.map((stored) => [stored.key, stored])));
  }

  get<Value>({ key, defaultValue }: LocalValue<Value>): Value {
    const stored = this.#state.getState()[key];
    return stored ? (stored.value as Value) : defaultValue;
  }

  /** Takes effect at once, and resolves when the value is stored. */
  set<Value>({ key, survivesSignOut = false, isServerCopy }: LocalValue<Value>, value: Value): Promise<void> {
    const stored = { key, value, survivesSignOut, ...(isServerCopy && { isServerCopy }) };
    const saving = this.store.write([{ collection: COLLECTION, key, value: stored }]);
    this.#state.setState({ [key]: stored });
    return saving;
  }

  clearForSignOut(): Promise<void> {
    return this.#deleteStored(this.#listKeys(({ survivesSignOut }) => !survivesSignOut));
  }

  async clearServerCopies(): Promise<void> {
    const keys = this.#listKeys(({ isServerCopy = false }) => isServerCopy);
    if (keys.length === 0) return;
    this.#state.setState(omit(this.#state.getState(), keys), true);
    await this.#deleteStored(keys);
  }

  #listKeys(isListed: (stored: StoredValue) => boolean): string[] {
    return Object.values(this.#state.getState())
      .filter(isListed)
      .map(({ key }) => key);
  }

  #deleteStored(keys: string[]): Promise<void> {
    return this.store.write(keys.map((key) => ({ collection: COLLECTION, key, value: undefined })));
  }
}
