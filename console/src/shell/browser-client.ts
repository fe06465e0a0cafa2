import 'scheduler-polyfill';
import { Client } from '@safety/client/client';
import { createFetchTransport, sendWithFetch } from '@safety/client/fetch-transport';
import { createMemoryStore } from '@safety/client/memory-store';
import type { Vault } from '@safety/client/ports';
import { Api } from '@safety/client/api';
import { systemClock } from '@safety/client/system-clock';
import { noop } from 'es-toolkit';

const SESSION_STORAGE_KEY = 'safety.console.session';

/** The server that served this page. */
export const SERVER_URL = location.origin;

const vault: Vault = {
  // Access to `localStorage` throws if the browser blocks site data; the executor turns that into a rejection.
  read: () => new Promise((resolve) => resolve(localStorage.getItem(SESSION_STORAGE_KEY))),
  write: (value) =>
    new Promise((resolve) => {
      if (value === null) localStorage.removeItem(SESSION_STORAGE_KEY);
      else localStorage.setItem(SESSION_STORAGE_KEY, value);
      resolve();
    }),
};

/** An upload's `fileUri` is an object URL. */
const transport = createFetchTransport(async (request, objectUrl) =>
  sendWithFetch(request, await (await fetch(objectUrl)).blob()),
);

/** For endpoints that need no session. */
export const publicApi = new Api({ serverUrl: SERVER_URL, transport, clock: systemClock });

/** Records stay in memory, so a shared computer holds nothing after sign-out. */
export function createBrowserClient(): Client {
  const client = new Client({
    clock: systemClock,
    transport,
    store: createMemoryStore(),
    vault,
    waitUntilIdle: () => scheduler.postTask(noop, { priority: 'background' }),
    reportError: (error) => reportError(error),
  });
  // An open socket notices a lost network only at its next missed heartbeat.
  for (const eventName of ['online', 'offline'])
    addEventListener(eventName, () => void client.handleNetworkChange());
  return client;
}
