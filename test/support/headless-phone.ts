import { Client } from '@safety/client/client';
import { createLiveDecoder } from '@safety/client/sync/live-decoder';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { nodeTransport } from '../../dev/node-transport';
import { createWatermelonStore, STORE_FORMAT } from '../../phone/src/storage/watermelon-store';
import { TEST_PASSWORD } from './test-org';

// WatermelonDB is CommonJS with directory entry points, which Node's `import` does not resolve.
const require = createRequire(import.meta.url);
const SQLiteAdapter = require('@nozbe/watermelondb/adapters/sqlite').default;
require('@nozbe/watermelondb/utils/common/logger').default.silence();

export const createSqliteStore = (dbName) =>
  createWatermelonStore(new SQLiteAdapter({ ...STORE_FORMAT, dbName }));

/** The real client on SQLite, with a network and wall clock that the test controls. */
export class HeadlessPhone {
  /** Replace to simulate a fault: `(request, forward) => Promise<response>`. */
  interceptRequest = (request, forward) => forward(request);
  routeUrl = (url) => url;
  /** Every request attempted, including those made while offline. */
  requests = [];
  reportedErrors = [];
  /** The sequence number of the latest page on a socket. */
  socketSeq = 0;
  wallClockErrorMs = 0;
  isVaultLocked = false;
  isStoreBroken = false;
  #isOnline = true;
  vaultValue = null;
  #sockets = new Set();

  /** `persistentStore` replaces SQLite, and is kept over relaunches. */
  constructor(scenario, persistentStore = undefined) {
    this.persistentStore = persistentStore;
    this.scenario = scenario;
    this.databasePath = join(scenario.dataDirectory, `${randomUUID()}.db`);
    onTestFinished(() => this.kill());
  }

  get session() {
    return this.client.getSession();
  }

  get view() {
    return this.session.view;
  }

  listEntries(state) {
    return this.session.outbox.state.getState().entries.filter((entry) => entry.state === state);
  }

  enqueue(command, params, body, fileUri = undefined) {
    return this.session.outbox.enqueue(command, { params, body, fileUri });
  }

  async launch() {
    await this.kill();
    const { clock } = this.scenario;
    this.store = this.persistentStore ?? createSqliteStore(this.databasePath);
    const { store } = this;
    this.client = new Client({
      clock: {
        getTime: () => clock.getTime() + this.wallClockErrorMs,
        getMonotonicTime: () => clock.getMonotonicTime(),
        setTimeout: (callback, delayMs) => clock.setTimeout(callback, delayMs),
      },
      store: {
        ...store,
        write: (operations) =>
          this.isStoreBroken ? Promise.reject(new Error('Disk full')) : store.write(operations),
      },
      vault: {
        read: () =>
          this.isVaultLocked ? Promise.reject(new Error('Device locked')) : Promise.resolve(this.vaultValue),
        write: async (value) => void (this.vaultValue = value),
      },
      transport: {
        sendRequest: (request) => this.#sendRequest(request),
        openSocket: (url, listener) => this.#openSocket(url, listener),
      },
      reportError: (error) => this.reportedErrors.push(error),
    });
    await this.client.start();
  }

  async kill() {
    this.client?.getSession()?.stop();
    await this.store?.write([]);
  }

  async signIn(actor) {
    await this.client.signIn(this.scenario.url, { email: actor.email, password: TEST_PASSWORD });
  }

  /** Cuts the network without telling the client, as a dead link does. */
  cutNetwork() {
    this.#isOnline = false;
    for (const socket of this.#sockets) socket.terminate();
  }

  /** Restores the network without telling the client. */
  restoreNetwork() {
    this.#isOnline = true;
  }

  /** Restores the network and tells the client, as the operating system would. */
  async goOnline() {
    this.restoreNetwork();
    await this.session.handleNetworkChange();
  }

  /** Waits until nothing is left to send and the cache has caught up with the server. */
  async waitUntilSynced() {
    const isSynced = async () => {
      await this.session.refresh();
      const unsyncedCount = this.listEntries('pending').length + this.listEntries('accepted').length;
      const { connection, isCacheComplete } = this.session.state.getState();
      return unsyncedCount === 0 && isCacheComplete && connection === 'online';
    };
    await expect.poll(isSynced).toBe(true);
  }

  #sendRequest(request) {
    this.requests.push(request);
    return this.#isOnline
      ? this.interceptRequest(request, (forwarded) =>
          nodeTransport.sendRequest({ ...forwarded, url: this.routeUrl(forwarded.url) }),
        )
      : Promise.reject(new Error('Network is offline'));
  }

  #openSocket(url, listener) {
    const decodeMessage = createLiveDecoder();
    const socket = nodeTransport.openSocket(this.routeUrl(url), {
      ...listener,
      onMessage: (data) => {
        listener.onMessage(data);
        this.socketSeq = JSON.parse(decodeMessage(data)).seq ?? this.socketSeq;
      },
      onOpen: () => (this.#isOnline ? listener.onOpen() : socket.terminate()),
    });
    this.#sockets.add(socket);
    return socket;
  }
}

/** A phone on which `actor` is signed in and synced. */
export async function startHeadlessPhone(scenario, actor) {
  const phone = new HeadlessPhone(scenario);
  await phone.launch();
  await phone.signIn(actor);
  await phone.waitUntilSynced();
  return phone;
}
