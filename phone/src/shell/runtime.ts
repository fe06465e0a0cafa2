import { Client } from '@safety/client/client';
import type { Session } from '@safety/client/session';
import type { PushPayload } from '@safety/core/alert-kinds';
import type { Fix } from '@safety/core/geography/position';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, PermissionName, PermissionStatus, Unsubscribe } from '../device/device';
import { resolveLocale, type Locale } from '../ui/locale';
import { readDeviceStatus, type DeviceStatus } from './device-status';
import type { FeatureContext, FeatureService, PhoneFeature } from './feature';
import { messages } from './messages';

/** The part of the app that runs without a user interface. An entry point creates exactly one. */
export class Runtime {
  readonly client: Client;
  readonly locale: StoreApi<Locale>;
  readonly deviceStatus = createStore<DeviceStatus | null>(() => null);
  /** A tapped notification that navigation has not handled yet, as on a cold start. */
  readonly pendingTap = createStore<PushPayload | null>(() => null);
  #subscriptions: Unsubscribe[] = [];
  #services: FeatureService[] = [];
  #deviceStatusUpdate = Promise.resolve();

  constructor(
    readonly device: Device,
    readonly features: readonly PhoneFeature[],
  ) {
    this.client = new Client(device);
    this.locale = createStore(() => resolveLocale(device.getLanguageTags()));
  }

  start(): void {
    const { client, device } = this;
    this.#subscriptions = [
      client.state.subscribe(() => this.#restartServices()),
      this.locale.subscribe(() => this.#configureChannels()),
      device.subscribeToNetwork(() => void client.handleNetworkChange()),
      device.subscribeToForeground((isForeground) => {
        if (isForeground) this.#resume();
      }),
      device.notifications.subscribeToTaps((payload) => this.pendingTap.setState(payload, true)),
    ];
    this.#configureChannels();
    this.#resume();
  }

  stop(): void {
    for (const unsubscribe of this.#subscriptions.splice(0)) unsubscribe();
    this.#stopServices();
    this.client.getSession()?.stop();
  }

  /** The background task's entry. Resolves once the resulting writes are sent or waiting to be retried. */
  readonly handleFixes = async (fixes: Fix[]): Promise<void> => {
    await Promise.all([this.client.start(), this.refreshDeviceStatus()]);
    const outbox = this.client.getSession()?.outbox;
    // A queued SOS must not wait for a service whose request hangs.
    void outbox?.flush();
    const results = await Promise.allSettled(
      this.#services.map(async (service) => service.handleFixes?.(fixes)),
    );
    for (const result of results) if (result.status === 'rejected') this.device.reportError(result.reason);
    await outbox?.flush();
  };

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
      locale,
      t: (message, values) => locale.getState().t(message, values),
    };
  }

  #resume(): void {
    const locale = resolveLocale(this.device.getLanguageTags());
    if (locale.languageTag !== this.locale.getState().languageTag) this.locale.setState(locale);
    void this.refreshDeviceStatus();
    void this.client.getSession()?.refresh();
    this.client.start().catch(this.device.reportError);
  }

  #configureChannels(): void {
    const { t } = this.locale.getState();
    const names = {
      emergency: t(messages.emergencyChannel),
      high: t(messages.highChannel),
      normal: t(messages.normalChannel),
    };
    this.device.notifications.configureChannels(names).catch(this.device.reportError);
  }

  #restartServices(): void {
    this.#stopServices();
    const session = this.client.getSession();
    if (!session) return;
    const context = this.createFeatureContext(session);
    for (const { startService } of this.features) {
      if (startService) this.#runIsolated(() => this.#services.push(startService(context)));
    }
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
