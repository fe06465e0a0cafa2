import { authEndpoints } from '@safety/core/accounts/endpoints';
import { reportUnsentPinsEndpoint, type UnsentPin } from '@safety/core/emergencies/pins/endpoints';
import { Problem } from '@safety/core/problem';
import { SECOND_MS, type CancelTimeout } from '@safety/core/time';
import { v4 as createUuid } from 'uuid';
import { Api, reportDefect } from './api';
import type { ClientPorts } from './ports';

export const SIGN_OUT_RETRY_INTERVAL_MS = 30 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const COLLECTION = 'signOuts';

export interface SignOut {
  serverUrl: string;
  signOutToken: string;
  unsentPins?: UnsentPin[];
}

type PendingSignOut = SignOut & { id: string };

/**
 * Tells the server of each sign-out, across relaunches, until it confirms. Until then it still
 * pushes the user's alerts to this device and counts them as reachable.
 */
export class PendingSignOuts {
  readonly #signOuts = new Map<string, PendingSignOut>();
  #cancelRetry: CancelTimeout | null = null;

  constructor(private readonly ports: ClientPorts) {}

  async load(): Promise<void> {
    for (const signOut of (await this.ports.store.readCollection(COLLECTION)) as PendingSignOut[])
      this.#signOuts.set(signOut.id, signOut);
    await this.flush();
  }

  async add(signOut: SignOut): Promise<void> {
    const id = createUuid();
    await this.#write(id, { id, ...signOut });
  }

  /** Makes one attempt at each. Never rejects. */
  async flush(): Promise<void> {
    await Promise.all([...this.#signOuts.values()].map((signOut) => this.#send(signOut)));
    this.#cancelRetry?.();
    if (this.#signOuts.size > 0)
      this.#cancelRetry = this.ports.clock.setTimeout(() => void this.flush(), SIGN_OUT_RETRY_INTERVAL_MS);
  }

  async #send({ id, serverUrl, signOutToken, unsentPins = [] }: PendingSignOut): Promise<void> {
    const api = new Api({ ...this.ports, serverUrl });
    try {
      if (unsentPins.length > 0)
        await api.callEndpoint(reportUnsentPinsEndpoint, {
          body: { signOutToken, unsentPins },
          timeoutMs: REQUEST_TIMEOUT_MS,
        });
      await api.callEndpoint(authEndpoints.revokeSession, {
        body: { signOutToken },
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
    } catch (error) {
      reportDefect(error, this.ports);
      // A token is invalid once the server's key has changed, which has ended the session too.
      if (!(error instanceof Problem && error.code === 'invalid')) return;
    }
    await this.#write(id, undefined);
  }

  /** An undefined `signOut` deletes the entry. A failing store still leaves it in memory. */
  async #write(id: string, signOut: PendingSignOut | undefined): Promise<void> {
    if (signOut) this.#signOuts.set(id, signOut);
    else this.#signOuts.delete(id);
    const { store, reportError } = this.ports;
    await store.write([{ collection: COLLECTION, key: id, value: signOut }]).catch(reportError);
  }
}
