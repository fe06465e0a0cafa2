import type { PushPayload } from '@safety/core/alert-kinds';
import type { LocalNotification, Notifications, Ringing, Unsubscribe } from '@safety/phone/device/device';
import { noop, partition } from 'es-toolkit';
import type { Handset } from '../handset';
import {
  getPushToken,
  type IncomingPush,
  type NotificationContent,
  type ShownNotification,
} from '../handset-state';

export class BrowserNotifications implements Notifications {
  readonly #tapListeners = new Set<(payload: PushPayload) => void>();
  /** A tap made before the app listens, as on a cold start. */
  #unhandledTap: PushPayload | null = null;

  constructor(
    private readonly handset: Handset,
    private readonly wakeApp: (payload: PushPayload) => Promise<void>,
  ) {
    for (const { dueTime } of handset.state.scheduledNotifications) this.#wakeAt(dueTime);
  }

  configureChannels(): Promise<void> {
    return Promise.resolve();
  }

  configureRinging({ ids, isSilent }: Ringing): Promise<void> {
    this.handset.update({ ringing: { ids, isSilent } });
    return Promise.resolve();
  }

  isEmergencyChannelMuted(): Promise<boolean> {
    return Promise.resolve(this.handset.state.isEmergencyChannelMuted);
  }

  getPushToken(): Promise<string | null> {
    return Promise.resolve(this.handset.state.isOnline ? getPushToken(this.handset.name) : null);
  }

  subscribeToPushToken(): Unsubscribe {
    return noop;
  }

  schedule({ delayMs, ...notification }: LocalNotification): Promise<void> {
    const dueTime = this.handset.clock.getTime() + delayMs;
    const others = this.handset.state.scheduledNotifications.filter(({ id }) => id !== notification.id);
    this.handset.update({ scheduledNotifications: [...others, { ...notification, dueTime }] });
    this.#wakeAt(dueTime);
    return Promise.resolve();
  }

  listShownIds(): Promise<string[]> {
    return Promise.resolve(this.handset.state.shownNotifications.map(({ id }) => id));
  }

  cancel(id: string): Promise<void> {
    const { scheduledNotifications, shownNotifications } = this.handset.state;
    this.handset.update({
      scheduledNotifications: scheduledNotifications.filter((notification) => notification.id !== id),
      shownNotifications: shownNotifications.filter((notification) => notification.id !== id),
    });
    return Promise.resolve();
  }

  subscribeToTaps(listener: (payload: PushPayload) => void): Unsubscribe {
    this.#tapListeners.add(listener);
    if (this.#unhandledTap) listener(this.#unhandledTap);
    this.#unhandledTap = null;
    return () => this.#tapListeners.delete(listener);
  }

  /** Like a push service, holds the push until the handset is online. Its kind is its collapse id. */
  async receivePush({ payload, urgency, text, isSilent = false }: IncomingPush): Promise<void> {
    await this.handset.waitUntil((state) => state.isOnline);
    const { platform, isForeground, ringing } = this.handset.state;
    // In the background, iOS plays the sound that the push names without asking the app.
    const canAppSilence = platform === 'android' || isForeground;
    this.#showNotification(
      { id: payload.kind, title: text, body: '', urgency, payload },
      canAppSilence ? ringing.isSilent : isSilent,
    );
    await this.wakeApp(payload);
  }

  tapNotification(id: string): void {
    const [[tapped], others] = partition(this.handset.state.shownNotifications, (shown) => shown.id === id);
    if (!tapped) throw new Error(`No notification with id ${id} is shown`);
    this.handset.update({ shownNotifications: others, isForeground: true });
    if (this.#tapListeners.size === 0) this.#unhandledTap = tapped.payload;
    for (const listener of this.#tapListeners) listener(tapped.payload);
  }

  #wakeAt(time: number): void {
    const { clock } = this.handset;
    clock.setTimeout(() => {
      const [due, later] = partition(
        this.handset.state.scheduledNotifications,
        ({ dueTime }) => dueTime <= time,
      );
      this.handset.update({ scheduledNotifications: later });
      for (const { dueTime, ...notification } of due)
        this.#showNotification(notification, this.handset.state.ringing.isSilent);
    }, time - clock.getTime());
  }

  #chooseSound(id: string, isSilent: boolean): ShownNotification['sound'] {
    const { platform, ringing } = this.handset.state;
    if (isSilent) return 'vibration';
    return platform === 'android' && ringing.ids.includes(id) ? 'looping' : 'once';
  }

  #showNotification(notification: NotificationContent, isSilent: boolean): void {
    const { permissions, shownNotifications } = this.handset.state;
    if (permissions.notifications !== 'granted') return;
    const others = shownNotifications.filter(({ id }) => id !== notification.id);
    const sound = this.#chooseSound(notification.id, isSilent);
    this.handset.update({ shownNotifications: [...others, { ...notification, sound }] });
  }
}
