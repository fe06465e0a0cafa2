import { authEndpoints, type SessionGrant, type SignInInput } from '@safety/core/accounts/endpoints';
import { createStore } from 'zustand/vanilla';
import { Api } from './api';
import { readCredentials, writeCredentials, type Credentials } from './credentials';
import { findEmergencyNumber } from './emergencies/alarm-status';
import { listUnsentPins } from './emergencies/unsent-pins';
import { prepareWipe } from './lost-phones/prepare-wipe';
import { PendingSignOuts } from './pending-sign-outs';
import type { ClientPorts } from './ports';
import { Session } from './session';

const SIGN_OUT_COLLECTION = 'lastSignOut';

export interface SignOutCause {
  wasRevoked: boolean;
  /** The user had an open SOS, timer or call for help when the server signed them out. */
  hasOpenAlarm: boolean;
  /** Whom to call about that alarm. */
  emergencyNumber?: string | null;
  /** The phone was marked as lost, and its store has been erased. Whatever else the app keeps must go too. */
  wasWiped?: boolean;
}

const CHOSEN_SIGN_OUT: SignOutCause = { wasRevoked: false, hasOpenAlarm: false };

export type ClientState =
  | { status: 'starting' }
  /** The vault cannot be read at the moment. This is not a sign-out: call `start` again. */
  | { status: 'locked' }
  | ({ status: 'signedOut' } & SignOutCause)
  | { status: 'signedIn'; session: Session };

/** Signs users in and out, and owns the current `Session`. */
export class Client {
  readonly state = createStore<ClientState>(() => ({ status: 'starting' }));
  #starting: Promise<void> | null = null;
  #isHandlingLostPhone = false;
  readonly #pendingSignOuts: PendingSignOuts;

  constructor(private readonly ports: ClientPorts) {
    this.#pendingSignOuts = new PendingSignOuts(ports);
  }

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
  signIn(serverUrl: string, input: SignInInput): Promise<void> {
    return this.signInWith(serverUrl, (api) => api.callEndpoint(authEndpoints.signIn, { body: input }));
  }

  /** Like `signIn`, for any request that answers with a grant. */
  async signInWith(serverUrl: string, requestGrant: (api: Api) => Promise<SessionGrant>): Promise<void> {
    const { clock, vault, reportError } = this.ports;
    let issueTime = clock.getTime();
    const api = new Api({ ...this.ports, serverUrl, onServerTime: (serverTime) => (issueTime = serverTime) });
    const grant = await requestGrant(api);
    const credentials = { ...grant, serverUrl, issueTime, clockOffsetMs: issueTime - clock.getTime() };
    await writeCredentials(vault, credentials);

    // After a sign-in from the locked state there is nothing left for `start` to resume.
    this.#starting ??= Promise.resolve();
    const previousSession = this.getSession();
    previousSession?.stop();
    if (previousSession && previousSession.getUser().id !== grant.user.id) {
      await this.#queueSignOut(previousSession);
      await previousSession.clearCache().catch(reportError);
    } else if (previousSession?.state.getState().isExpired) {
      // It could otherwise go on acting on the user's alarms. The new session sends its queued PINs.
      await this.#pendingSignOuts.add(previousSession.getSignOut());
    }
    void this.#pendingSignOuts.flush();
    await this.#openSession(credentials);
  }

  /** Works offline too. The server then hears of it once it can be reached. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (!session) return;
    session.stop();
    await this.#queueSignOut(session);
    await Promise.all([this.#pendingSignOuts.flush(), this.#closeSession(session, false)]);
  }

  async handleNetworkChange(): Promise<void> {
    await Promise.all([this.getSession()?.handleNetworkChange(), this.#pendingSignOuts.flush()]);
  }

  #queueSignOut(session: Session): Promise<void> {
    const unsentPins = listUnsentPins(session.outbox.state.getState().entries);
    return this.#pendingSignOuts.add({ ...session.getSignOut(), unsentPins });
  }

  async #resumeSession(): Promise<void> {
    this.#pendingSignOuts.load().catch(this.ports.reportError);
    let credentials: Credentials | null;
    try {
      credentials = await readCredentials(this.ports.vault);
    } catch {
      this.#starting = null;
      this.state.setState({ status: 'locked' }, true);
      return;
    }
    if (credentials) await this.#openSession(credentials);
    else this.state.setState({ status: 'signedOut', ...(await this.#readSignOutCause()) }, true);
  }

  async #readSignOutCause(): Promise<SignOutCause> {
    const causes = await this.ports.store.readCollection(SIGN_OUT_COLLECTION).catch(this.ports.reportError);
    return (causes?.[0] as SignOutCause | undefined) ?? CHOSEN_SIGN_OUT;
  }

  async #openSession(credentials: Credentials): Promise<void> {
    const session: Session = new Session(
      credentials,
      this.ports,
      ({ isPhoneLost }) =>
        void (isPhoneLost ? this.#handleLostPhone(session) : this.#closeSession(session, true)),
    );
    await session.start();
    this.state.setState({ status: 'signedIn', session }, true);
  }

  /** If the phone is not wiped now, the next refused request calls this again. */
  async #handleLostPhone(session: Session): Promise<void> {
    if (this.#isHandlingLostPhone) return;
    this.#isHandlingLostPhone = true;
    const mustWipe = await prepareWipe(session).catch(this.ports.reportError);
    this.#isHandlingLostPhone = false;
    if (mustWipe && session === this.getSession()) await this.#wipe(session);
  }

  /** The credentials go last, so that a wipe that is interrupted starts again at the next launch. */
  async #wipe(session: Session): Promise<void> {
    const { vault, store, reportError } = this.ports;
    session.stop();
    await store.clearAll().catch(reportError);
    await this.#queueSignOut(session);
    await writeCredentials(vault, null).catch(reportError);
    this.state.setState({ status: 'signedOut', wasRevoked: true, hasOpenAlarm: false, wasWiped: true }, true);
    await this.#pendingSignOuts.flush();
  }

  async #closeSession(session: Session, wasRevoked: boolean): Promise<void> {
    const { vault, store, reportError } = this.ports;
    session.stop();
    const [, hasOpenAlarm] = await Promise.all([
      writeCredentials(vault, null).catch(reportError),
      (wasRevoked ? session.clearCacheExceptAlarms() : session.clearCache()).catch(reportError),
    ]);
    const emergencyNumber = findEmergencyNumber(
      session.getUser(),
      session.view.list('team'),
      session.getOrg(),
    );
    const cause =
      hasOpenAlarm === true
        ? { wasRevoked, hasOpenAlarm, emergencyNumber }
        : { wasRevoked, hasOpenAlarm: false };
    await store
      .write([
        { collection: SIGN_OUT_COLLECTION, key: 'cause', value: cause.hasOpenAlarm ? cause : undefined },
      ])
      .catch(reportError);
    this.state.setState({ status: 'signedOut', ...cause }, true);
  }
}
