import { authEndpoints, type SignInInput } from '@safety/core/accounts/endpoints';
import { SECOND_MS } from '@safety/core/time';
import { createStore } from 'zustand/vanilla';
import { Api } from './api';
import { readCredentials, writeCredentials, type Credentials } from './credentials';
import type { ClientPorts } from './ports';
import { Session } from './session';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

export type ClientState =
  | { status: 'starting' }
  /** The vault cannot be read at the moment. This is not a sign-out: call `start` again. */
  | { status: 'locked' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'signedIn'; session: Session };

/** Signs users in and out, and owns the current `Session`. */
export class Client {
  readonly state = createStore<ClientState>(() => ({ status: 'starting' }));
  #starting: Promise<void> | null = null;

  constructor(private readonly ports: ClientPorts) {}

  getSession(): Session | null {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  /** Resumes the stored session, without needing the network. Safe to call repeatedly. */
  start(): Promise<void> {
    this.#starting ??= this.#resumeSession();
    return this.#starting;
  }

  /** Rejects with the server's `Problem` or an `UnreachableError`. Also replaces an expired session. */
  async signIn(serverUrl: string, input: SignInInput): Promise<void> {
    const { clock, vault, reportError } = this.ports;
    let issueTime = clock.getTime();
    const api = new Api({ ...this.ports, serverUrl, onServerTime: (serverTime) => (issueTime = serverTime) });
    const grant = await api.callEndpoint(authEndpoints.signIn, { body: input });
    const credentials = { ...grant, serverUrl, issueTime, clockOffsetMs: issueTime - clock.getTime() };
    await writeCredentials(vault, credentials);

    // After a sign-in from the locked state there is nothing left for `start` to resume.
    this.#starting ??= Promise.resolve();
    const previousSession = this.getSession();
    previousSession?.stop();
    if (previousSession?.getUser().id !== grant.user.id)
      await previousSession?.clearCache().catch(reportError);
    await this.#openSession(credentials);
  }

  /** Works offline too; the server's session then lapses unused. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (!session) return;
    session.stop();
    const revoking = session.api.callEndpoint(authEndpoints.signOut, { timeoutMs: SIGN_OUT_TIMEOUT_MS });
    await Promise.allSettled([revoking, this.#closeSession(session, false)]);
  }

  async #resumeSession(): Promise<void> {
    let credentials: Credentials | null;
    try {
      credentials = await readCredentials(this.ports.vault);
    } catch {
      this.#starting = null;
      this.state.setState({ status: 'locked' }, true);
      return;
    }
    if (credentials) await this.#openSession(credentials);
    else this.state.setState({ status: 'signedOut', wasRevoked: false }, true);
  }

  async #openSession(credentials: Credentials): Promise<void> {
    const session: Session = new Session(
      credentials,
      this.ports,
      () => void this.#closeSession(session, true),
    );
    await session.start();
    this.state.setState({ status: 'signedIn', session }, true);
  }

  async #closeSession(session: Session, wasRevoked: boolean): Promise<void> {
    const { vault, reportError } = this.ports;
    session.stop();
    await Promise.all([
      writeCredentials(vault, null).catch(reportError),
      session.clearCache().catch(reportError),
    ]);
    this.state.setState({ status: 'signedOut', wasRevoked }, true);
  }
}
