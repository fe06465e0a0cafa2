import { randomUUID } from 'node:crypto';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { getTranslator } from '@safety/core/i18n';
import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { describe, expect, test } from 'vitest';
import {
  DURESS_PIN,
  enterPin,
  findOpenEmergency,
  NAIROBI,
  raiseSos,
  setPins,
  startMissedTimerScenario,
  startSosScenario,
} from '../emergencies/support';
import { startRotaScenario } from '../rotas/support';
import { startStandardScenario } from '../support/scenario';

const ACKNOWLEDGE = { action: 'acknowledge' };
const TWELVE_HOUR_HOLD = { action: 'hold', minutes: 720 };

/** The manager holds the worker's missed timer. Nobody else has been alerted. */
async function startHeldScenario() {
  const context = await startMissedTimerScenario();
  await context.manager.patch(context.emergencyPath, ACKNOWLEDGE);
  return context;
}

/** The manager has asked the responder to take over. */
async function startHandoverScenario() {
  const context = await startHeldScenario();
  const { scenario, manager, responder, emergencyPath } = context;
  await manager.patch(emergencyPath, { action: 'hand_over', userId: responder.id });
  await scenario.expectAlerts([responder, 'handover']);
  return context;
}

describe('a hold', () => {
  test('moves the reminder to the chosen time', async () => {
    const { scenario, manager, emergencyPath } = await startHeldScenario();
    await manager.patch(emergencyPath, TWELVE_HOUR_HOLD);

    await scenario.advance(12 * HOUR_MS - 1);
    await scenario.expectAlerts();
    await scenario.advance(1);
    await scenario.expectAlerts([manager, 'emergency_reminder']);
  });

  test('is dropped by a new cause, and one that was queued before that cause is refused', async () => {
    const { scenario, worker, manager, responder, emergencyPath } = await startHeldScenario();
    await manager.patch(emergencyPath, TWELVE_HOUR_HOLD);
    await raiseSos(worker);
    await scenario.expectAlerts([manager, 'sos'], [responder, 'sos']);
    await manager.patch(emergencyPath, ACKNOWLEDGE);

    const lateHold = await manager.request('PATCH', emergencyPath, { ...TWELVE_HOUR_HOLD, causeCount: 1 });

    expect(lateHold.status).toBe(403);
    await scenario.advance(15 * MINUTE_MS);
    await scenario.expectAlerts([manager, 'emergency_reminder']);
  });

  test('is refused from anyone but the holder', async () => {
    const { responder, emergencyPath } = await startHandoverScenario();
    expect((await responder.request('PATCH', emergencyPath, TWELVE_HOUR_HOLD)).status).toBe(403);
  });
});

test('a lapsed acknowledgement names its last holder', async () => {
  const { scenario, manager, responder, emergencyPath } = await startHeldScenario();
  await scenario.advance(15 * MINUTE_MS);
  await scenario.advance(10 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'emergency_reminder'], [responder, 'escalation']);

  expect(formatEmergencyStatus(await responder.get(emergencyPath), getTranslator('en'))).toBe(
    'Needs acknowledging again · Last with Mia Manager',
  );
});

describe('a hand-over', () => {
  test('leaves the emergency with its holder until it is accepted', async () => {
    const { scenario, manager } = await startHandoverScenario();
    await scenario.advance(15 * MINUTE_MS);
    await scenario.expectAlerts([manager, 'emergency_reminder']);
  });

  test('is accepted by acknowledging, and the holder is told', async () => {
    const { scenario, manager, responder, emergencyPath } = await startHandoverScenario();

    const { acknowledgement } = await responder.patch(emergencyPath, ACKNOWLEDGE);

    expect(acknowledgement).toEqual({
      userId: responder.id,
      name: responder.name,
      at: expect.any(String),
      remindedAt: null,
    });
    const [answer] = await scenario.expectAlerts([manager, 'handover_answered']);
    expect(answer.details.isAccepted).toBe(true);
  });

  test('can be declined, and the holder is told', async () => {
    const { scenario, manager, responder, emergencyPath } = await startHandoverScenario();
    await responder.patch(emergencyPath, { action: 'withdraw_handover' });

    const { acknowledgement } = await responder.patch(emergencyPath, ACKNOWLEDGE);

    expect(acknowledgement.userId).toBe(manager.id);
    const [answer] = await scenario.expectAlerts([manager, 'handover_answered']);
    expect(answer.details.isAccepted).toBe(false);
  });

  test('alerts once when it is sent twice', async () => {
    const { scenario, manager, responder, emergencyPath } = await startHandoverScenario();
    await manager.patch(emergencyPath, { action: 'hand_over', userId: responder.id });
    await scenario.expectAlerts();
  });

  test('is refused for someone who may not handle the emergency', async () => {
    const { org, manager, emergencyPath } = await startHeldScenario();
    const outsider = await org.addUser('Omar Manager', 'manager');
    const answer = await manager.request('PATCH', emergencyPath, {
      action: 'hand_over',
      userId: outsider.id,
    });
    expect(answer.status).toBe(409);
  });

  test('cannot be accepted under duress, although it seems to be', async () => {
    const { scenario, admin, manager, responder, emergencyPath } = await startHandoverScenario();
    await setPins(responder);
    await enterPin(responder, DURESS_PIN);
    await scenario.expectAlerts([admin, 'duress'], [manager, 'handover_answered']);

    await responder.patch(emergencyPath, ACKNOWLEDGE);

    expect((await findOpenEmergency(responder)).acknowledgement.userId).toBe(responder.id);
    expect((await manager.get(emergencyPath)).acknowledgement.userId).toBe(manager.id);
  });

  test("puts the person asked on the subject's list of disclosures", async () => {
    const { worker, manager, responder, emergencyPath } = await startHandoverScenario();
    await worker.put(`${emergencyPath}/position`, NAIROBI);
    const { items } = await worker.get('/me/position-disclosures');
    expect(items).toMatchObject([{ recipientNames: [manager.name, responder.name] }]);
  });
});

describe('writes that arrive in one request', () => {
  /** The manager holds the worker's duress. A responder who joined since has not been alerted. */
  async function startHeldDuressScenario() {
    const { scenario, org, worker, manager, responder } = await startStandardScenario();
    await setPins(worker);
    await enterPin(worker, DURESS_PIN);
    const [{ emergencyId }] = await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
    await manager.patch(`/emergencies/${emergencyId}`, ACKNOWLEDGE);
    const newcomer = await org.addUser('Nia Newcomer', 'responder');
    const toWrite = (body) => ({
      command: 'emergencies.update',
      params: { id: emergencyId },
      body,
      idempotencyKey: randomUUID(),
      queuedForMs: 0,
    });
    const sendUpdates = (...bodies) => manager.post('/writes', { writes: bodies.map(toWrite) });
    return { scenario, worker, newcomer, sendUpdates };
  }

  test.each([
    ['a hold', [TWELVE_HOUR_HOLD]],
    ['an escalation and an acknowledgement', [{ action: 'escalate' }, ACKNOWLEDGE]],
  ])('warn of duress at once when a hand-over is followed by %s', async (_name, laterUpdates) => {
    const { scenario, worker, newcomer, sendUpdates } = await startHeldDuressScenario();

    await sendUpdates({ action: 'hand_over', userId: newcomer.id }, ...laterUpdates);

    expect((await newcomer.sync()).list('duressWarning')).toMatchObject([{ id: worker.id }]);
    await scenario.expectAlertKindsAmong('handover', 'handover_answered', 'duress');
  });
});

test('folded attempts take one entry for each person', async () => {
  const { scenario, responder, emergencyPath } = await startSosScenario();
  await scenario.advance(MINUTE_MS);

  const { timeline } = await responder.get(`${emergencyPath}?attempts=folded`);

  expect(timeline.filter(({ event }) => event.startsWith('deliver'))).toMatchObject([
    {
      people: [{ userId: responder.id }],
      deliveries: [{ channel: 'push', attemptNumber: 2, result: 'sent' }],
    },
  ]);
});

test("an emergency has the time zone of its subject's position", async () => {
  const { responder, emergencyPath } = await startSosScenario();
  expect((await responder.get(emergencyPath)).timeZone).toEqual({
    name: 'Africa/Nairobi',
    offsetMinutes: 180,
  });
});

test('a manager finds only their own people to open an emergency for, in any spelling', async () => {
  const { org, team, manager } = await startStandardScenario();
  const member = await org.addUser('Zoé Martin', 'worker', { teamIds: [team.id] });
  await org.addUser('Zoe Outsider', 'worker');
  const { items } = await manager.get('/emergency-subjects?search=zoe');
  expect(items).toEqual([{ userId: member.id, name: member.name, teamIds: [team.id] }]);
});

test("whoever opens an emergency can follow it, although the team's policy alerts someone else", async () => {
  const { scenario, worker, manager, first } = await startRotaScenario();

  const { id } = await manager.put(`/emergencies/${randomUUID()}`, {
    subjectId: worker.id,
    note: 'Phoned in',
  });

  expect(await findOpenEmergency(manager)).toMatchObject({ id });
  await scenario.expectAlerts([first, 'staff_opened']);
});
