import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';

export const FIRST_POSITION = { lat: -1.2911117, lng: 36.8222227, accuracyM: 5 };
export const SECOND_POSITION = { lat: -1.2933337, lng: 36.8244447, accuracyM: 5 };
export const TIMER_TASK = 'Home visit at 14 Acacia Lane';
export const DEVICE_NAME = 'Pixel of Wes';

async function recordEmergencies({ scenario, worker, manager, responder }) {
  const timer = await worker.put(`/timers/${randomUUID()}`, { task: TIMER_TASK, minutes: 5 });
  await scenario.advance(7 * MINUTE_MS);
  const [missedTimer] = (await manager.sync()).list('emergency');
  await manager.patch(`/emergencies/${missedTimer.id}`, { action: 'acknowledge' });
  await worker.patch(`/timers/${timer.id}`, { action: 'check_in' });

  const sos = await worker.put(`/sos/${randomUUID()}`, FIRST_POSITION);
  await scenario.advance(MINUTE_MS);
  await worker.put(`/sos/${sos.id}`, SECOND_POSITION);
  const emergencyPath = `/emergencies/${sos.progress.emergencyId}`;
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await responder.patch(emergencyPath, { action: 'note', note: `Called ${worker.name}` });
  await responder.patch(emergencyPath, { action: 'close', outcome: 'assisted' });
}

async function recordMuster({ team, worker, manager }) {
  const path = `/requests/${randomUUID()}`;
  await manager.put(path, { teamId: team.id, kind: 'muster', message: 'Fire alarm' });
  const help = await worker.put(`${path}/responses/${worker.id}`, { answer: 'help' });
  await manager.patch(`/emergencies/${help.progress.emergencyId}`, { action: 'close', outcome: 'safe' });
  await manager.put(`${path}/responses/${worker.id}`, {
    answer: 'ok',
    reason: `Saw ${worker.name} outside`,
    seenHelpAt: help.at,
  });
  await manager.patch(path, { action: 'close' });
}

async function recordPositions({ scenario, org, worker, manager }) {
  await worker.put('/me/location', FIRST_POSITION);
  const geofence = await manager.put(`/geofences/${randomUUID()}`, {
    name: 'Depot',
    polygon: [
      [-1.3, 36.8],
      [-1.3, 36.9],
      [-1.2, 36.85],
    ],
    watchedUserIds: [worker.id],
  });
  await worker.put(`/geofence-events/${randomUUID()}`, { geofenceId: geofence.id, kind: 'exit' });
  await scenario.settle();
  const report = await worker.put(`/incidents/${randomUUID()}`, org.buildReport());
  await manager.patch(`/incidents/${report.id}`, { status: 'verified' });
}

/** The standard scenario, after its worker has used every feature that stores personal data. */
export async function startScenarioWithHistory() {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  await scenario.request('POST', '/auth/sign-in', {
    email: worker.email,
    password: TEST_PASSWORD,
    deviceName: DEVICE_NAME,
  });
  await worker.patch('/me', { pushId: 'push-token-of-wes' });
  await recordPositions(context);
  await recordEmergencies(context);
  await recordMuster(context);
  await worker.put('/me/pins', { newPins: { safePin: '1234', duressPin: '4321' } });
  await scenario.settle();
  await scenario.expectAlertCounts({
    geofence: 1,
    nearby_incident: 2,
    all_clear: 2,
    timer_missed: 1,
    sos: 1,
    help: 2,
    request: 1,
  });
  return context;
}
