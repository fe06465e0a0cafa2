import type { Credentials } from '@safety/client/credentials';
import { authEndpoints } from '@safety/core/accounts/endpoints';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEMO_PASSWORD, getEmail, type PhoneOwner } from '../demo/accounts';
import { NAIROBI } from '../demo/sites';
import {
  applyHandsetChanges,
  getHandsetKey,
  readHandsetState,
  writeHandsetState,
  type HandsetChanges,
  type HandsetState,
  type PhoneControls,
} from '../phone/handset-state';
import { api } from './api';

/** The page's handle on one phone, whether or not the app in its frame is running at the moment. */
export class DemoPhone {
  readonly name: string;
  /** A copy of the handset's state, for the page's controls. */
  readonly store: StoreApi<HandsetState>;
  #frame: HTMLIFrameElement | undefined;

  constructor(
    readonly owner: PhoneOwner,
    demoId: string,
  ) {
    this.name = `${owner.role}-${demoId}`;
    this.store = createStore(() => readHandsetState(this.name));
  }

  get controls(): PhoneControls | undefined {
    return this.#frame?.contentWindow?.phoneControls;
  }

  /** Signs the owner in on the first visit only, so that signing out stays possible. */
  async signInOnce(clockOffsetMs: number): Promise<void> {
    if (localStorage.getItem(getHandsetKey(this.name)) !== null) return;
    const body = { email: getEmail(this.owner.name), password: DEMO_PASSWORD, deviceName: 'Browser phone' };
    const grant = await api.callEndpoint(authEndpoints.signIn, { body });
    const issueTime = Date.now() + clockOffsetMs;
    const credentials: Credentials = { ...grant, serverUrl: location.origin, issueTime, clockOffsetMs: 0 };
    const { lat, lng } = this.owner.role === 'worker' ? NAIROBI.workplace : NAIROBI.office;
    this.update({ vault: JSON.stringify(credentials), position: { lat, lng } });
  }

  /** Call it each time the frame has loaded. */
  attachFrame(frame: HTMLIFrameElement): void {
    this.#frame = frame;
    const { controls } = this;
    controls?.subscribe(() => this.store.setState(controls.getState()));
    // The clock may have moved while the app was loading.
    this.update({ clockOffsetMs: this.store.getState().clockOffsetMs });
  }

  update(changes: HandsetChanges): void {
    if (this.controls) {
      this.controls.update(changes);
      return;
    }
    this.store.setState(applyHandsetChanges(readHandsetState(this.name), changes));
    writeHandsetState(this.name, this.store.getState());
  }

  async relaunch(): Promise<void> {
    await this.controls?.flushStore();
    this.#frame?.contentWindow?.location.reload();
  }
}
