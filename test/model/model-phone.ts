import { startAnnouncingAlerts } from '@safety/client/alerts/announcer';
import { startConfirmingArrivals } from '@safety/client/emergencies/confirm-arrivals';
import { createMemoryStore } from '@safety/client/memory-store';
import { LocationService } from '@safety/client/presence/location-service';
import { SosTrigger } from '@safety/client/sos/sos-trigger';
import { getTranslator } from '@safety/core/i18n';
import { noop } from 'es-toolkit';
import { HeadlessPhone } from '../support/headless-phone';

/** A headless phone that runs the app's services, on sensors that the history moves. */
export class ModelPhone extends HeadlessPhone {
  /** Titles by kind, as in the system's tray. */
  notifications = new Map();
  /** Each request that the server has answered with success, as `{url, body}`. */
  deliveredRequests = [];
  activeRequestCount = 0;
  isOnline = true;
  losesNextReply = false;
  fix = null;
  #fixListeners = new Set();
  #stopServices = noop;

  constructor(scenario) {
    super(scenario, createMemoryStore());
  }

  interceptRequest = async (request, forward) => {
    this.activeRequestCount += 1;
    // The server finishes a request even if the client gives up on it.
    const response = await forward({ ...request, signal: undefined }).finally(
      () => (this.activeRequestCount -= 1),
    );
    if (response.status < 300) this.deliveredRequests.push(request);
    request.signal.throwIfAborted();
    if (!this.losesNextReply || request.method === 'GET') return response;
    this.losesNextReply = false;
    throw new Error('The reply was lost');
  };

  async startServices() {
    const sensors = {
      getLastKnownFix: async () => this.fix,
      watchFixes: (listener) => {
        this.#fixListeners.add(listener);
        return () => this.#fixListeners.delete(listener);
      },
      getBatteryLevel: async () => 0.5,
      setTracking: async (plan) => void (this.trackingPlan = plan),
      readStatusReport: async () => ({ batteryLevel: 0.5, hasNotifications: true }),
    };
    this.sosTrigger = new SosTrigger(this.session, sensors);
    this.locationService = new LocationService(this.session, sensors);
    this.sosTrigger.start();
    this.locationService.start();
    const stopAnnouncing = startAnnouncingAlerts(this.session, getTranslator('en'), {
      showNotification: ({ kind }, { title }) => this.notifications.set(kind, title),
      dismissNotification: (kind) => this.notifications.delete(kind),
    });
    const stopConfirming = startConfirmingArrivals(this.session);
    this.#stopServices = () => {
      this.sosTrigger.stop();
      this.locationService.stop();
      stopAnnouncing();
      stopConfirming();
    };
    await this.locationService.resume();
  }

  async kill() {
    this.#stopServices();
    this.#stopServices = noop;
    await super.kill();
  }

  async relaunch() {
    await this.launch();
    await this.startServices();
  }

  async moveTo(point) {
    this.fix = { ...point, accuracyM: 10, time: this.scenario.clock.getTime() };
    for (const listener of [...this.#fixListeners]) listener(this.fix);
    if (this.trackingPlan) await this.locationService.handleFixes([this.fix]);
  }

  listOwn(type) {
    return this.view.list(type).filter(({ userId }) => userId === this.session.getUser().id);
  }
}
