import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { startStandardScenario } from '../support/scenario';

export const PERSONAL_IMEI = '300434000000001';
export const SHARED_IMEI = '300434000000002';
const INREACH_CODES = { position: 0, text: 3, sos: 4, confirm: 6, cancel: 7 };

/** An inReach event of `kind`. Without `point` it has no fix. */
export function buildInreachEvent(imei, kind, timeStamp, { point, ...fields } = {}) {
  return {
    imei,
    messageCode: INREACH_CODES[kind],
    timeStamp,
    point: { latitude: point?.lat ?? 0, longitude: point?.lng ?? 0, gpsFix: point ? 2 : 0 },
    ...fields,
  };
}

/** The standard organization, with a tracker that the worker carries and one that is shared. */
export async function startTrackersScenario(options) {
  const context = await startStandardScenario(options);
  const { scenario, admin, worker } = context;
  const { path } = await admin.post('/channels/inbound-trackers');
  const saveTracker = (body) => admin.put(`/trackers/${randomUUID()}`, body);

  /** Sends one inReach event, dated now unless `fields` has a `timeStamp`. */
  async function sendEvent(imei, kind, fields) {
    const Events = [buildInreachEvent(imei, kind, scenario.clock.getTime(), fields)];
    expect((await scenario.request('POST', `${path}/inreach`, { Version: '2.0', Events })).status).toBe(200);
  }

  return {
    ...context,
    path,
    sendEvent,
    personalTracker: await saveTracker({ name: 'inReach 1', identifier: PERSONAL_IMEI, userId: worker.id }),
    sharedTracker: await saveTracker({ name: 'Land Cruiser', identifier: SHARED_IMEI }),
  };
}
