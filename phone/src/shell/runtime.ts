import { Client, type ClientState, type SignOutCause } from '@safety/client/client';
import type { Session } from '@safety/client/session';
import type { PushPayload } from '@safety/core/alert-kinds';
import type { Fix } from '@safety/core/geography/position';
import { SECOND_MS } from '@safety/core/time';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  BackgroundTasks,
  Device,
  PermissionName,
  PermissionStatus,
  Unsubscribe,
} from '../device/device';
import { resolveLocale, type Locale } from '../ui/locale';
import { readDeviceStatus, type DeviceStatus } from './device-status';
import type { FeatureContext, FeatureService, PhoneFeature } from './feature';
import { messages } from './messages';
import { WakeLock } from './wake-lock';

/** iOS ends an app that takes 30 s over a push. */
const BACKGROUND_TASK_TIMEOUT_MS = 20 * SECOND_MS;

/** The part of the app that runs without a user interface. An entry point creates exactly one. */
export class Runtime implements BackgroundTasks {
  readonly client: Client;
  readonly locale: StoreApi<Locale>;
  readonly deviceStatus = createStore<DeviceStatus | null>(() => null);
  /** A tapped notification that navigation has not handled yet, as on a cold start. */
  readonly pendingTap = createStore<PushPayload | null>(() => null);
  readonly #wakeLock: WakeLock;
  #subscriptions: Unsubscribe[] = [];
  #services: FeatureService[] = [];
  #deviceStatusUpdate = Promise.resolve();

  constructor(
    readonly device: Device,
    readonly features: readonly PhoneFeature[],
  ) {
    this.client = new Client(device);
    this.locale = createStore(() => resolveLocale(device.getLanguageTags()));
    this.#wakeLock = new WakeLock((isHeld) => {
      const { t } = this.locale.getState();
      const notice = { title: t(messages.wakeLockTitle), body: t(messages.wakeLockBody) };
      return device.setWakeLock(isHeld ? notice : null);
    }, device.reportError);
  }

  start(): void {
    const { client, device } = this;
    this.#subscriptions = [
      client.state.subscribe((state, previous) => this.#handleClientChange(state, previous)),
      this.deviceStatus.subscribe(() => void this.#wakeLock.renew()),
      device.subscribeToNetwork(() => void client.handleNetworkChange()),
      device.subscribeToForeground((isForeground) => {
        if (isForeground) this.#resume();
      }),
      device.notifications.subscribeToTaps((payload) => this.pendingTap.setState(payload, true)),
    ];
    this.#resume();
  }

  stop(): void {
    for (const unsubscribe of this.#subscriptions.splice(0)) unsubscribe();
    this.#stopServices();
    this.client.getSession()?.stop();
  }

  async handleFixes(fixes: Fix[]): Promise<void> {
    await this.#prepareBackgroundTask();
    const work = this.#runServices((service) => service.handleFixes?.(fixes));
    // Android rations the time that these tasks take, and a wake lock lets the work go on without one.
    if (this.#wakeLock.status.getState() !== 'held') await this.#finishBackgroundTask(work);
  }

  async handlePush(payload: PushPayload): Promise<void> {
    await this.#prepareBackgroundTask();
    // In the background the socket may be dead without the app knowing.
    const sync = this.device.isForeground() ? undefined : this.client.getSession()?.sync();
    const work = this.#runServices((service) => service.handlePush?.(payload));
    await this.#finishBackgroundTask(Promise.all([sync, work]));
  }

  async handleWakeLockStart(): Promise<void> {
    await this.client.start();
    await this.#wakeLock.reconcile();
  }

  /** Reads are serialized, so that an older result never replaces a newer one. */
  refreshDeviceStatus(): Promise<void> {
    this.#deviceStatusUpdate = this.#deviceStatusUpdate
      .then(async () => {
        const status = await readDeviceStatus(this.device);
        if (!isEqual(status, this.deviceStatus.getState())) this.deviceStatus.setState(status, true);
      })
      .catch(this.device.reportError);
    return this.#deviceStatusUpdate;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await this.device.permissions.request(name);
    await this.refreshDeviceStatus();
    return status;
  }

  createFeatureContext(session: Session): FeatureContext {
    const { device, deviceStatus, locale } = this;
    return {
      session,
      device,
      deviceStatus,
      wakeLock: this.#wakeLock,
      locale,
      t: (message, values) => locale.getState().t(message, values),
    };
  }

  #resume(): void {
    const locale = resolveLocale(this.device.getLanguageTags());
    if (locale.languageTag !== this.locale.getState().languageTag) this.locale.setState(locale);
    // The status includes the channels' settings, which depend on access that the user may just have granted.
    this.#deviceStatusUpdate = this.#deviceStatusUpdate.then(() => this.#configureChannels());
    void this.refreshDeviceStatus();
    void this.#wakeLock.renew();
    void this.client.getSession()?.refresh();
    this.client.start().catch(this.device.reportError);
  }

  async #prepareBackgroundTask(): Promise<void> {
    await Promise.all([this.client.start(), this.refreshDeviceStatus()]);
    // A queued SOS must not wait for a service whose request hangs.
    void this.client.getSession()?.outbox.flush();
    await this.#wakeLock.reconcile();
  }

  /** Waits, up to a timeout, for `work` and the urgent writes that it queued. Photos are never waited for. */
  async #finishBackgroundTask(work: Promise<unknown>): Promise<void> {
    await new Promise<void>((resolve) => {
      const cancelTimeout = this.device.clock.setTimeout(resolve, BACKGROUND_TASK_TIMEOUT_MS);
      void work
        .then(() => this.client.getSession()?.outbox.flushUrgentLanes())
        .catch(this.device.reportError)
        .then(cancelTimeout)
        .then(resolve);
    });
    await this.#wakeLock.reconcile();
  }

  async #runServices(action: (service: FeatureService) => Promise<void> | undefined): Promise<void> {
    const results = await Promise.allSettled(this.#services.map(async (service) => action(service)));
    for (const result of results) if (result.status === 'rejected') this.device.reportError(result.reason);
  }

  #configureChannels(): Promise<void> {
    const { t } = this.locale.getState();
    const names = {
      emergency: t(messages.emergencyChannel),
      high: t(messages.highChannel),
      normal: t(messages.normalChannel),
      silent: t(messages.silentChannel),
    };
    return this.device.notifications.configureChannels(names).catch(this.device.reportError);
  }

  #handleClientChange(state: ClientState, previous: ClientState): void {
    this.#stopServices();
    if (state.status === 'signedIn') this.#startServices(state.session);
    if (state.status === 'signedOut' && previous.status === 'signedIn') this.#handleSignOut(state);
    void this.#wakeLock.reconcile();
  }

  #startServices(session: Session): void {
    const context = this.createFeatureContext(session);
    for (const startService of this.features.flatMap((feature) => feature.startService ?? []))
      this.#runIsolated(() => this.#services.push(startService(context)));
  }

  #handleSignOut(cause: SignOutCause): void {
    const context = { ...cause, device: this.device, t: this.locale.getState().t };
    for (const { handleSignOut } of this.features) handleSignOut?.(context).catch(this.device.reportError);
  }

  #stopServices(): void {
    for (const service of this.#services.splice(0)) this.#runIsolated(() => service.stop());
  }

  /** One feature's exception must not disable the others, least of all SOS. */
  #runIsolated(action: () => void): void {
    try {
      action();
    } catch (error) {
      this.device.reportError(error);
    }
  }
}
