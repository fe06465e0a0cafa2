import { RECORD_TYPES, RECORDS } from '@safety/core/records';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { getTableName } from '@safety/server/database/record-store';
import sharp from 'sharp';
import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import { DURESS_PIN, NAIROBI, SAFE_PIN } from '../emergencies/support';
import { TEST_PASSWORD } from '../support/test-org';
import { manifest, startUpgradedScenario } from './release-1';

test('everyone is still signed in, and syncs every record that they did before', async () => {
  const context = await startUpgradedScenario();

  for (const [name, keys] of Object.entries(manifest.syncedKeys)) {
    const replica = await context[name].sync();
    expect([...replica.records.keys()], name).toEqual(expect.arrayContaining(keys));
  }
});

test('every stored record has today’s format', async () => {
  const { scenario, admin } = await startUpgradedScenario();

  for (const type of RECORD_TYPES) {
    const rows = await scenario.querySql(`SELECT id FROM ${getTableName(type)}`);
    for (const record of await scenario.engine.loadRecords(
      admin.orgId,
      type,
      rows.map(({ id }) => id),
    ))
      expect(RECORDS[type].schema.parse(record), type).toEqual(record);
  }
});

test('a password still signs in', async () => {
  const { scenario, worker } = await startUpgradedScenario();

  const response = await scenario.request('POST', '/auth/sign-in', {
    email: worker.email,
    password: TEST_PASSWORD,
  });

  expect(response.body.user.id).toBe(worker.id);
});

test('a photo is still served', async () => {
  const { worker } = await startUpgradedScenario();

  expect(await sharp(await worker.get(manifest.photoUrl)).metadata()).toMatchObject({
    width: 64,
    height: 48,
  });
});

test('an acknowledged emergency keeps its holder, notes and trail', async () => {
  const { responder } = await startUpgradedScenario();

  const emergency = await responder.get(`/emergencies/${manifest.emergencyIds.acknowledged}`);

  expect(emergency).toMatchObject({
    state: 'acknowledged',
    acknowledgement: { userId: responder.id },
    batteryLevel: 0.4,
    position: { lat: -1.29 },
    trail: [NAIROBI],
  });
  expect(emergency.timeline.map(({ event, note }) => note ?? event)).toEqual([
    'opened',
    'alerted',
    'reached',
    'acknowledged',
    'Driver is on the way',
  ]);
});

test("one person's open SOS and missed timer become one emergency, which everyone alerted still has", async () => {
  const { manager, responder } = await startUpgradedScenario();
  const { secondSos, missedTimer } = manifest.emergencyIds;
  for (const actor of [manager, responder]) {
    const replica = await actor.sync();
    expect(
      replica
        .get('emergency', secondSos)
        .causes.map(({ kind }) => kind)
        .sort(),
    ).toEqual(['sos', 'timer']);
    expect(replica.get('emergency', missedTimer)?.state ?? 'closed').toBe('closed');
  }
});

test('a superseded emergency still leads to its duress emergency', async () => {
  const { manager } = await startUpgradedScenario();

  const { supersededById } = await manager.get(`/emergencies/${manifest.emergencyIds.superseded}`);

  expect(await manager.get(`/emergencies/${supersededById}`)).toMatchObject({
    kind: 'duress',
    state: 'open',
    subjectPhone: null,
  });
});

test('the running timer alarms, and the open emergencies escalate', async () => {
  const { scenario, manager, responder, admin } = await startUpgradedScenario();

  await scenario.advance(25 * MINUTE_MS);

  const alerts = await scenario.expectAlertsAmong(
    [manager, 'timer_missed', 'sos'],
    [responder, 'emergency_reminder', 'escalation'],
    [admin, 'escalation', 'sos', 'duress'],
  );
  expect(alerts).toContainEqual(
    expect.objectContaining({ recipientId: manager.id, refId: manifest.repeatingTimerId }),
  );
  expect(alerts).toContainEqual(
    expect.objectContaining({ recipientId: admin.id, emergencyId: manifest.emergencyIds.open }),
  );
});

test('the safe PIN still checks in and alerts nobody', async () => {
  const { worker } = await startUpgradedScenario();

  const timer = await worker.patch(`/timers/${manifest.repeatingTimerId}`, {
    action: 'check_in',
    pin: SAFE_PIN,
  });

  expect(timer).toMatchObject({ state: 'running', intervalNumber: 2 });
});

test('the duress PIN still raises the alarm', async () => {
  const { scenario, worker, manager, responder } = await startUpgradedScenario();
  await worker.patch(`/timers/${manifest.repeatingTimerId}`, { action: 'check_in', pin: DURESS_PIN });

  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
});

test('queued pushes, texts and emails go out', async () => {
  const { scenario, receiver, smtp, responder } = await startUpgradedScenario();

  expect(scenario.pushes).toContainEqual(
    expect.objectContaining({ pushId: `token-${responder.id}`, kind: 'sos' }),
  );
  expect(listTexts(receiver)).toContainEqual({
    to: '+254700000009',
    text: expect.stringContaining('SOS from Olga Open'),
  });
  expect(smtp.emails).toContainEqual({
    recipients: [responder.email],
    source: expect.stringContaining('SOS from Olga Open'),
  });
});

test('a queued webhook goes out, signed with its old secret', async () => {
  const { receiver } = await startUpgradedScenario();

  const { body, headers } = receiver.requests.find((request) => request.body.includes('muster.started'));

  const sentAt = new Date(headers['webhook-timestamp'] * SECOND_MS);
  expect(headers['webhook-signature']).toBe(
    new Webhook(manifest.webhookSecret).sign(headers['webhook-id'], sentAt, body),
  );
});

test('a queued muster text goes out, and its code answers through the old inbound address', async () => {
  const { scenario, receiver, worker, manager } = await startUpgradedScenario();
  await scenario.advance(2 * MINUTE_MS);
  await scenario.expectAlertsAmong([manager, 'sos']);
  const { to, text } = listTexts(receiver).find((sent) => sent.to === '+254700000001');

  await scenario.request('POST', manifest.inboundSmsPath, { from: to, text: /OK \d+/.exec(text)[0] });

  expect((await worker.sync()).list('response')).toMatchObject([
    { requestId: manifest.musterId, answer: 'ok' },
  ]);
});

function listTexts({ requests }) {
  return requests
    .filter(({ url }) => url.searchParams.get('key') === 'gateway-secret')
    .map(({ body }) => JSON.parse(body));
}
