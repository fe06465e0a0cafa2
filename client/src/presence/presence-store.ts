import {
  PRESENCE_SIGNAL,
  PRESENCE_SUBSCRIPTION_TTL_MS,
  presenceEndpoints,
} from '@safety/core/presence/endpoints';
import type { Presence } from '@safety/core/presence/presence';
import { hasOfflineDataExpired } from '@safety/core/privacy/offline-expiry';
import { MINUTE_MS, SECOND_MS, type CancelTimeout } from '@safety/core/time';
import { isEqual, keyBy, pickBy, uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { selectManagedMembers } from '../people/selectors';
import type { Session } from '../session';

/** Each fetch renews the server's subscription, and refreshes `lastContactAt`, which sends no signal. */
export const PRESENCE_REFETCH_INTERVAL_MS = PRESENCE_SUBSCRIPTION_TTL_MS - MINUTE_MS;
const RETRY_DELAY_MS = 15 * SECOND_MS;

export interface PresenceState {
  /** Someone whose phone has never made contact has no entry. */
  byUserId: Partial<Record<string, Presence>>;
  /** On the server's clock; null until the first answer. */
  lastFetchTime: number | null;
  /** Whether the latest fetch failed. It is retried while there are listeners. */
  hasFetchFailed: boolean;
}

/** The presence that the user may see. It fetches and follows signals only while it has listeners. */
export class PresenceStore {
  readonly #state = createStore<PresenceState>(() => ({
    byUserId: {},
    lastFetchTime: null,
    hasFetchFailed: false,
  }));
  #listenerCount = 0;
  #unsubscribers: (() => void)[] = [];
  #visibleUserIds = new Set<string>();
  /** The lists from which `#visibleUserIds` was computed. */
  #directory: object | null = null;
  #activeFetch: { controller: AbortController; signalledItems: Presence[] } | null = null;
  #cancelRefetch: CancelTimeout | null = null;

  constructor(private readonly session: Session) {}

  readonly getState = (): PresenceState => this.#state.getState();

  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = this.#state.subscribe(listener);
    this.#listenerCount += 1;
    if (this.#listenerCount === 1) this.#start();
    return () => {
      unsubscribe();
      this.#listenerCount -= 1;
      if (this.#listenerCount === 0) this.#stop();
    };
  };

  /** Never rejects: after a failure the previous values stay, for up to `OFFLINE_EXPIRY_MS`. */
  readonly refresh = async (): Promise<void> => {
    this.#cancelFetch();
    if (hasOfflineDataExpired(this.getState().lastFetchTime, this.session.getServerTime()))
      this.#state.setState({ byUserId: {}, lastFetchTime: null });
    const activeFetch = { controller: new AbortController(), signalledItems: [] };
    this.#activeFetch = activeFetch;
    const { signal } = activeFetch.controller;
    const response = await this.session.api
      .callEndpoint(presenceEndpoints.listPresence, { signal })
      .catch(() => null);
    if (signal.aborted) return;
    this.#activeFetch = null;
    if (response) {
      // A signal that overtook the response may be newer than it.
      const byUserId = keyBy([...response.items, ...activeFetch.signalledItems], ({ userId }) => userId);
      this.#state.setState({ byUserId, lastFetchTime: this.session.getServerTime(), hasFetchFailed: false });
    } else {
      this.#state.setState({ hasFetchFailed: true });
    }
    if (this.#listenerCount === 0) return;
    const delayMs = response ? PRESENCE_REFETCH_INTERVAL_MS : RETRY_DELAY_MS;
    this.#cancelRefetch = this.session.ports.clock.setTimeout(() => void this.refresh(), delayMs);
  };

  #start(): void {
    const { session } = this;
    this.#unsubscribers = [
      session.subscribeToSignals(({ signal, items }) => {
        if (signal === PRESENCE_SIGNAL) this.#applySignal(items as Presence[]);
      }),
      session.state.subscribe((state, previous) => {
        if (state.socketOpenCount !== previous.socketOpenCount) void this.refresh();
      }),
      session.view.subscribe(() => {
        if (this.#updateVisibleUsers()) void this.refresh();
      }),
    ];
    this.#updateVisibleUsers();
    void this.refresh();
  }

  #stop(): void {
    for (const unsubscribe of this.#unsubscribers) unsubscribe();
    this.#cancelFetch();
  }

  #cancelFetch(): void {
    this.#cancelRefetch?.();
    this.#activeFetch?.controller.abort();
    this.#activeFetch = null;
  }

  #applySignal(items: Presence[]): void {
    this.#activeFetch?.signalledItems.push(...items);
    const changes = keyBy(items, ({ userId }) => userId);
    this.#state.setState(({ byUserId }) => ({ byUserId: { ...byUserId, ...changes } }));
  }

  /** Drops the people whom the user no longer manages. Returns whether the set of visible people changed. */
  #updateVisibleUsers(): boolean {
    const { view } = this.session;
    const directory = { users: view.list('user'), teams: view.list('team') };
    if (shallow(directory, this.#directory)) return false;
    this.#directory = directory;
    const userIds = listVisibleUserIds(this.session);
    if (isEqual(userIds, [...this.#visibleUserIds])) return false;
    this.#visibleUserIds = new Set(userIds);
    this.#state.setState(({ byUserId }) => ({
      byUserId: pickBy(byUserId, (_presence, userId) => this.#visibleUserIds.has(userId)),
    }));
    return true;
  }
}

function listVisibleUserIds(session: Session): string[] {
  const { id: ownId } = session.getUser();
  const members = selectManagedMembers(session.view.list('user'), session.view.list('team'), ownId);
  return uniq([ownId, ...members.map(({ id }) => id)]);
}

const storesBySession = new WeakMap<Session, PresenceStore>();

export function getPresenceStore(session: Session): PresenceStore {
  const store = storesBySession.get(session) ?? new PresenceStore(session);
  storesBySession.set(session, store);
  return store;
}
