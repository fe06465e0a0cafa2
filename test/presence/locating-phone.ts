import { GEOFENCE_MONITOR_STATE } from '@safety/client/places/geofence-monitor';
import { LocationService } from '@safety/client/presence/location-service';
import { accountCommands } from '@safety/core/accounts/commands';
import { expect } from 'vitest';
import { HeadlessPhone } from '../support/headless-phone';

/** A headless phone that runs the location service on a position that the test sets. */
class LocatingPhone extends HeadlessPhone {
  position = null;
  trackingPlan = null;
  refusesTracking = false;
  fixListeners = new Set();

  takeFix() {
    return this.position && { ...this.position, time: this.session.ports.clock.getTime() };
  }

  async startService() {
    this.service = new LocationService(this.session, {
      getLastKnownFix: async () => this.takeFix(),
      watchFixes: (listener) => {
        this.fixListeners.add(listener);
        return () => this.fixListeners.delete(listener);
      },
      setTracking: async (plan) => {
        if (plan && this.refusesTracking) throw new Error('The foreground service cannot start');
        this.trackingPlan = plan;
      },
      readStatusReport: async () => ({ batteryLevel: 0.5 }),
    });
    this.service.start();
    await this.service.resume();
  }

  async kill() {
    this.service?.stop();
    await super.kill();
  }

  async relaunch() {
    await this.launch();
    await this.startService();
  }

  async waitUntilSynced() {
    await expect.poll(() => this.session.localValues.get(GEOFENCE_MONITOR_STATE).unqueuedEvents).toEqual([]);
    await super.waitUntilSynced();
  }

  /** Delivers a background fix. */
  moveTo(position) {
    this.position = position;
    return this.service.handleFixes([this.takeFix()]);
  }

  setOffDuty(offDuty) {
    return this.enqueue(accountCommands.updateMe, {}, { offDuty });
  }

  listContainments() {
    return this.session.localValues.get(GEOFENCE_MONITOR_STATE).containments;
  }

  listLocationRequests() {
    return this.requests.filter(({ url }) => url.endsWith('/me/location'));
  }
}

export async function startLocatingPhone(scenario, actor, position) {
  const phone = Object.assign(new LocatingPhone(scenario), { position });
  await phone.launch();
  await phone.signIn(actor);
  await phone.waitUntilSynced();
  await phone.startService();
  return phone;
}
