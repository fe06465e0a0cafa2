import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { startStandardScenario } from '../support/scenario';

export const NAIROBI = { lat: -1.2864, lng: 36.8172 };
export const SAFE_PIN = '4821';
export const DURESS_PIN = '7395';

export async function startTimer(actor, fields = {}, headers = {}) {
  const path = `/timers/${randomUUID()}`;
  return { path, timer: await actor.put(path, { task: 'Inspect the pump', minutes: 5, ...fields }, headers) };
}

export async function raiseSos(actor, body = NAIROBI, headers = {}) {
  const path = `/sos/${randomUUID()}`;
  const sos = await actor.put(path, body, headers);
  return { path, sos, emergencyPath: `/emergencies/${sos.progress.emergencyId}` };
}

export function setPins(actor) {
  return actor.put('/me/pins', { newPins: { safePin: SAFE_PIN, duressPin: DURESS_PIN } });
}

export function registerPushToken(actor) {
  return actor.patch('/me', { pushId: `token-${actor.id}` });
}

export async function listEmergencies(actor) {
  return (await actor.sync()).list('emergency');
}

/** The standard organization, in which the worker's SOS has just alerted the responder. */
export async function startSosScenario() {
  const context = await startStandardScenario();
  await registerPushToken(context.responder);
  const raised = await raiseSos(context.worker, { ...NAIROBI, accuracyM: 12, batteryLevel: 0.4 });
  const [alert] = await context.scenario.expectAlerts([context.responder, 'sos']);
  return { ...context, ...raised, alert };
}

export const WRONG_PIN = '0000';

export function enterPin(actor, pin, fields = {}) {
  return actor.put(`/me/pin-entries/${randomUUID()}`, { pin, ...fields });
}

export async function findOpenEmergency(actor) {
  return (await listEmergencies(actor)).find(({ state }) => state !== 'closed');
}

/** The standard organization, in which the worker's repeating timer has just alerted the manager. */
export async function startMissedTimerScenario() {
  const context = await startStandardScenario();
  const started = await startTimer(context.worker, { repeats: true });
  await context.scenario.advance(7 * MINUTE_MS);
  const [{ emergencyId }] = await context.scenario.expectAlerts([context.manager, 'timer_missed']);
  return { ...context, ...started, emergencyPath: `/emergencies/${emergencyId}` };
}
