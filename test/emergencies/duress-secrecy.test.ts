import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { RECORD_TYPES } from '@safety/core/records';
import { sosCommands } from '@safety/core/sos/commands';
import { MINUTE_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { formatQueuedHeader } from '../support/queued-header';
import { startScenario } from '../support/scenario';
import { sortKeys } from '../support/sort-keys';
import { DURESS_PIN, raiseSos, registerPushToken, SAFE_PIN, setPins, startTimer } from './support';

const CHECK_IN = { command: timerCommands.updateTimer, action: 'check_in' };
const CASES = {
  'resolving an SOS': {
    command: sosCommands.updateSos,
    action: 'resolve',
    createRecord: async (actor) => (await raiseSos(actor)).sos,
  },
  'checking in on time': { ...CHECK_IN, createRecord: async (actor) => (await startTimer(actor)).timer },
  'checking in on a missed repeating timer': {
    ...CHECK_IN,
    createRecord: async (actor) =>
      (await startTimer(actor, { minutes: 30, repeats: true }, formatQueuedHeader(33 * MINUTE_MS))).timer,
  },
};

/** Masks what differs between any two organizations: random ids and keys, and the sequence number. */
function serializeMasked(value) {
  return JSON.stringify(value, (key, field) => (key === 'seq' ? 0 : sortKeys(field)))
    .replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{64,}/g, (match) => `<${match.length}>`)
    .replace(/org.\d{4}/gi, 'org');
}

/** The subject manages their own team, which gives them the widest view of their own records. */
async function enterPinOffline(scenario, { command, action, createRecord }, pin) {
  const { team, manager: subject, responder, admin } = await scenario.createStandardOrg(`Org ${pin}`);
  await admin.patch(`/users/${subject.id}`, { teamIds: [team.id] });
  await registerPushToken(subject);
  const pinSet = await setPins(subject);
  const { id } = await createRecord(subject);
  const phone = await startHeadlessPhone(scenario, subject);
  await scenario.settle();
  const live = await subject.openLive();
  live.pages.length = 0;
  phone.cutNetwork();
  const entry = await phone.enqueue(command, { id }, { action, sealedPin: sealPin(pinSet, id, pin) });
  const replies = [];
  phone.interceptRequest = async (request, forward) => {
    const response = await forward(request);
    if (request.method === 'PATCH') replies.push(response);
    return response;
  };
  await phone.goOnline();
  await phone.waitUntilSynced();
  return { subject, responder, phone, live, entry, reply: replies[0] };
}

async function collectObservations(scenario, { subject, phone, live, entry, reply }) {
  await phone.waitUntilSynced();
  await subject.patch('/me', { nearbyRadiusKm: 5 });
  await expect.poll(() => live.get('user', subject.id).nearbyRadiusKm).toBe(5);
  await expect.poll(() => phone.session.getUser().nearbyRadiusKm).toBe(5);
  const observations = [
    entry,
    reply,
    ...RECORD_TYPES.flatMap((type) => phone.view.list(type)),
    ...live.pages.flatMap(({ changes }) => changes),
    ...scenario.pushes.filter(({ pushId }) => pushId.endsWith(subject.id)),
    ...(await Promise.all(
      ['/me/safety', '/me/cover', '/me/position-disclosures'].map((path) => subject.get(path)),
    )),
  ];
  return observations.map(serializeMasked).sort();
}

test.each(Object.keys(CASES))(
  "a manager's phone stores and receives the same for both PINs when %s",
  async (name) => {
    const scenario = await startScenario();
    const safeRun = await enterPinOffline(scenario, CASES[name], SAFE_PIN);
    await scenario.expectAlertsAmong([safeRun.responder, 'sos', 'escalation', 'all_clear']);
    const duressRun = await enterPinOffline(scenario, CASES[name], DURESS_PIN);
    await scenario.advance(6 * MINUTE_MS);
    const { emergencyId } = (await scenario.takeAlerts()).find(({ kind }) => kind === 'duress');
    await duressRun.responder.patch(`/emergencies/${emergencyId}`, { action: 'acknowledge' });
    await scenario.settle();
    expect(await collectObservations(scenario, duressRun)).toEqual(
      await collectObservations(scenario, safeRun),
    );
  },
);
