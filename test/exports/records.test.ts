import { EXPORT_FORMATS } from '@safety/core/exports/formats';
import { MINUTE_MS } from '@safety/core/time';
import { EXPORT_PAGE_SIZE } from '@safety/server/exports/pages';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  DURESS_PIN,
  raiseSos,
  SAFE_PIN,
  setPins,
  startSosScenario,
  startTimer,
} from '../emergencies/support';
import { startMusterScenario } from '../musters/muster-scenario';
import { startScenario, startStandardScenario } from '../support/scenario';
import { readCsvExport } from './read-export';

describe('the check-in log', () => {
  test('keeps every interval of a repeating timer, a missed one included', async () => {
    const { scenario, worker, manager } = await startStandardScenario();
    const { path } = await startTimer(worker, { minutes: 30, repeats: true });
    await scenario.advance(20 * MINUTE_MS);
    await worker.patch(path, { action: 'check_in' });
    await scenario.advance(32 * MINUTE_MS);
    await scenario.advance(MINUTE_MS);
    await worker.patch(path, { action: 'cancel' });
    await scenario.expectAlerts([manager, 'timer_missed'], [manager, 'all_clear']);
    const rows = await readCsvExport(manager, 'check-ins', 'timeZone=Africa/Nairobi');
    expect(rows.map((row) => [row['Time (Africa/Nairobi)'], row.Event])).toEqual([
      ['2030-03-04 11:53:00', 'Cancelled'],
      ['2030-03-04 11:52:00', 'Missed'],
      ['2030-03-04 11:20:00', 'Checked in'],
      ['2030-03-04 11:00:00', 'Started'],
    ]);
  });

  test('shows a timer only to its owner and their managers', async () => {
    const { org, worker, manager, admin } = await startStandardScenario();
    await startTimer(worker);
    const viewers = [worker, manager, await org.addUser('Other Manager', 'manager'), admin];
    const exports = await Promise.all(viewers.map((viewer) => readCsvExport(viewer, 'check-ins')));
    expect(exports.map((rows) => rows.length)).toEqual([1, 1, 0, 0]);
  });

  test('loses no simultaneous event between pages', async () => {
    const { scenario, worker } = await startStandardScenario();
    await startTimer(worker);
    await scenario.querySql(
      `INSERT INTO receipts (org_id, user_id, idempotency_key, record_id, seq, issued_at, received_at, command, record_type, outcome)
      SELECT org_id, user_id, gen_random_uuid(), record_id, seq, issued_at, received_at, command, record_type, outcome
      FROM receipts, generate_series(1, $1::int) WHERE record_type = 'safetyTimer'`,
      [EXPORT_PAGE_SIZE],
    );
    expect(await readCsvExport(worker, 'check-ins')).toHaveLength(EXPORT_PAGE_SIZE + 1);
  });
});

describe('musters', () => {
  test('each person has a row, and a late answer leaves their status as it was at closing', async () => {
    const { manager, worker, colleague, point, path, getResponsePath, sendAnswer } =
      await startMusterScenario();
    await worker.put(getResponsePath(worker), { answer: 'ok', assemblyPointId: point.id });
    await manager.put(`${path}/visitors/${randomUUID()}`, { name: 'Vic Visitor' });
    await manager.patch(path, { action: 'close' });
    await sendAnswer(colleague, 'ok');
    expect(await readCsvExport(manager, 'musters')).toMatchObject([
      { Person: 'Ana Colleague', Status: 'No response', 'Late answer': expect.stringContaining('OK') },
      { Person: 'Wes Worker', Status: 'Safe', 'Assembly point': 'North gate', Message: 'Fire alarm' },
      { Person: 'Vic Visitor', Status: 'Visitor' },
    ]);
  });

  test("another team's manager cannot export the board", async () => {
    const { org, request } = await startMusterScenario();
    const outsider = await org.addUser('Other Manager', 'manager');
    const { body } = await outsider.request('GET', `/exports/musters.csv?requestId=${request.id}`);
    expect(body).toMatchObject({ status: 404 });
  });
});

test('an emergency has its time to acknowledge', async () => {
  const { scenario, responder, path } = await startSosScenario();
  await scenario.advance(MINUTE_MS / 2);
  await responder.patch(path, { action: 'acknowledge' });
  expect(await readCsvExport(responder, 'emergencies')).toMatchObject([
    {
      'Opened (UTC)': '2030-03-04 08:00:00',
      Kind: 'SOS',
      'Acknowledged by': 'Ray Responder',
      'Seconds to acknowledge': '30',
    },
  ]);
});

test('the audit log records who exported what', async () => {
  const { manager, admin } = await startStandardScenario();
  await readCsvExport(manager, 'musters');
  expect(await readCsvExport(admin, 'audit-log', `userId=${manager.id}`)).toMatchObject([
    { Person: 'Mia Manager', Command: 'exports.musters', Outcome: 'accepted' },
  ]);
});

test('an unknown time zone is refused', async () => {
  const { admin } = await startStandardScenario();
  expect((await admin.request('GET', '/exports/audit-log.csv?timeZone=Mars/Olympus')).status).toBe(400);
});

describe('duress', () => {
  /** The subject is an admin who manages their own team, so every export is open to them. */
  async function enterPin(scenario, pin) {
    const { org, admin: subject, responder } = await scenario.createStandardOrg(`Org ${pin}`);
    const team = await org.addTeam('Own team', { managers: [subject], responders: [responder] });
    await subject.patch(`/users/${subject.id}`, { teamIds: [team.id] });
    await setPins(subject);
    await subject.patch((await raiseSos(subject)).path, { action: 'resolve', pin });
    await subject.patch((await startTimer(subject)).path, { action: 'check_in', pin });
    const duressAlert = (await scenario.takeAlerts()).find(({ kind }) => kind === 'duress');
    if (duressAlert) await responder.patch(`/alerts/${duressAlert.id}`, { action: 'acknowledge' });
    return { subject, responder };
  }

  async function readAllLines({ subject }) {
    const lines = [];
    for (const kind of Object.keys(EXPORT_FORMATS))
      lines.push(...(await subject.get(`/exports/${kind}.csv`)).toString().split('\r\n'));
    return lines.map((line) => line.replace(/[\da-f-]{36}/g, '<id>').replace(/@org-\d+/, '@<org>')).sort();
  }

  test("the subject's exports are the same after either PIN", async () => {
    const scenario = await startScenario();
    const safeLines = await readAllLines(await enterPin(scenario, SAFE_PIN));
    expect(safeLines).toContainEqual(expect.stringContaining('Checked in'));
    expect(await readAllLines(await enterPin(scenario, DURESS_PIN))).toEqual(safeLines);
  });

  test('an SOS that was resolved under duress is not exported as safe', async () => {
    const { responder } = await enterPin(await startScenario(), DURESS_PIN);
    expect(await readCsvExport(responder, 'emergencies', 'kind=duress')).toMatchObject([
      { State: 'Acknowledged', Outcome: '' },
    ]);
  });
});
