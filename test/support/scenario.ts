import { createLogger } from '@safety/server/log';
import { openEngine, startServer } from '@safety/server/server';
import { parseSettings } from '@safety/server/settings';
import { countBy, difference, uniq } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';
import { sendHttpRequest } from './actor';
import { findSharedDatabase, querySql, resetWorkerDatabase } from './database';
import { createTemporaryDirectory, TEST_SECRETS_KEY, TEST_SESSION_KEY } from './server-process';
import { TestOrg } from './test-org';

export const START_TIME = Date.parse('2030-03-04T08:00:00.000Z');

/**
 * The real server on real PostgreSQL, with a clock that moves only through `advance`.
 * At the end of the test it fails on any alert that was not expected and on any logged error.
 */
class Scenario {
  servers = [];
  /** Every call of the default push sender, as `{pushId, kind, refId, hints}`. */
  pushes = [];
  logEntries = [];
  /** The phones open in Chromium, which share the clock and receive their pushes. */
  devices = new Set();
  #takenAlertIds;

  constructor({ databaseUrl, dataDirectory, clock, environment, pushSender, earlierAlertIds }) {
    this.#takenAlertIds = new Set(earlierAlertIds);
    Object.assign(this, { databaseUrl, dataDirectory, environment });
    this.clock = clock ?? new MovableClock(createFrozenClock(START_TIME));
    const recordingSender = {
      send: async (pushId, payload, hints) => {
        this.pushes.push({ pushId, ...payload, hints });
        const recipient = [...this.devices].find((device) => device.pushToken === pushId);
        await recipient?.receivePush({ payload, ...hints });
      },
    };
    this.pushSender = pushSender === undefined ? recordingSender : pushSender;
  }

  get engine() {
    return this.servers[0].engine;
  }

  /** Starts another server on the same database. The first one keeps its address over restarts. */
  async startServer() {
    const settings = parseSettings({
      DATABASE_URL: this.databaseUrl,
      SESSION_KEY: TEST_SESSION_KEY,
      SECRETS_KEY: TEST_SECRETS_KEY,
      DATA_DIR: this.dataDirectory,
      PORT: this.url && this.servers.length === 0 ? new URL(this.url).port : '0',
      ...this.environment,
    });
    const log = createLogger('info', { write: (line) => this.logEntries.push(JSON.parse(line)) });
    // Only the first start shares the worker's pools, so that a restart or a second server is like a new process.
    const sharedDatabase = this.url ? undefined : findSharedDatabase(this.databaseUrl);
    const server = await startServer(
      await openEngine({ settings, log, sharedDatabase, clock: this.clock, pushSender: this.pushSender }),
    );
    this.servers.push(server);
    this.url ??= server.url;
    await server.engine.settle();
    return server;
  }

  async stopServers() {
    await Promise.all(this.servers.splice(0).map((server) => server.stop()));
  }

  /** Moves the clock in one jump, then waits for the deadlines and deliveries that became due. */
  async advance(durationMs) {
    await this.settle();
    await Promise.all([...this.devices].map((device) => device.beginClockJump(durationMs)));
    this.clock.advance(durationMs);
    await Promise.all([...this.devices].map((device) => device.endClockJump()));
    await this.settle();
  }

  async settle() {
    await Promise.all(this.servers.map(({ engine }) => engine.settle()));
  }

  /** A request without a session. */
  request(method, path, body = undefined, headers = {}) {
    return sendHttpRequest(this.url, method, path, { body, headers });
  }

  querySql(text, values = undefined) {
    return querySql(this.databaseUrl, text, values);
  }

  createOrg(name = 'Relief Works') {
    return TestOrg.create(this, name);
  }

  /** An organization with one team: a worker in it, its manager and its responder. */
  async createStandardOrg(name = undefined) {
    const org = await this.createOrg(name);
    const [manager, responder] = await Promise.all([
      org.addUser('Mia Manager', 'manager'),
      org.addUser('Ray Responder', 'responder'),
    ]);
    const team = await org.addTeam('Field team', { managers: [manager], responders: [responder] });
    const worker = await org.addUser('Wes Worker', 'worker', {
      teamIds: [team.id],
      phone: '+254 700 000001',
    });
    return { org, team, worker, manager, responder, admin: org.admin };
  }

  /** Returns the alerts raised since the last call, which marks them as expected. */
  async takeAlerts() {
    const alerts = await this.querySql(`
      SELECT alerts.id, kind, ref_id AS "refId", recipient_id AS "recipientId", emergency_id AS "emergencyId",
        details, display_name AS "recipientName"
      FROM alerts LEFT JOIN users ON (users.org_id, users.id) = (alerts.org_id, recipient_id) ORDER BY created_at`);
    const newAlerts = alerts.filter(({ id }) => !this.#takenAlertIds.has(id));
    for (const { id } of newAlerts) this.#takenAlertIds.add(id);
    return newAlerts;
  }

  /** Asserts that exactly these `[actor, kind]` alerts were raised since the last call, and returns them. */
  async expectAlerts(...expected) {
    const alerts = await this.takeAlerts();
    const actualLines = alerts.map(({ recipientName, kind }) => `${recipientName}: ${kind}`);
    expect(actualLines.sort()).toEqual(expected.map(([actor, kind]) => `${actor.name}: ${kind}`).sort());
    return alerts;
  }

  /** For a test about something else: asserts how many alerts of each kind were raised since the last call. */
  async expectAlertCounts(expected) {
    expect(countBy(await this.takeAlerts(), ({ kind }) => kind)).toEqual(expected);
  }

  /** For generated requests: asserts that each alert since the last call has one of `kinds`. */
  async expectAlertKindsAmong(...kinds) {
    expect(
      difference(
        (await this.takeAlerts()).map(({ kind }) => kind),
        kinds,
      ),
    ).toEqual([]);
  }

  /** For a history whose exact alerts vary: asserts that each alert since the last call is one of `[actor, ...kinds]`. */
  async expectAlertsAmong(...allowed) {
    const alerts = await this.takeAlerts();
    const isAllowed = ({ recipientId, kind }) =>
      allowed.some(([actor, ...kinds]) => actor.id === recipientId && kinds.includes(kind));
    expect(
      uniq(
        alerts
          .filter((alert) => !isAllowed(alert))
          .map(({ recipientName, kind }) => `${recipientName}: ${kind}`),
      ),
    ).toEqual([]);
    return alerts;
  }

  /** Returns the errors logged so far, which marks them as expected. */
  takeLoggedErrors() {
    const errors = this.logEntries.filter((entry) => entry.level >= 50 && !entry.isExpected);
    for (const entry of errors) entry.isExpected = true;
    return errors;
  }
}

/** Options: `databaseUrl`, `clock`, `environment` (extra settings), `earlierAlertIds` and `pushSender` (null for none). */
export async function startScenario(options = {}) {
  const databaseUrl = options.databaseUrl ?? (await resetWorkerDatabase());
  const dataDirectory = await createTemporaryDirectory();
  const scenario = new Scenario({ ...options, databaseUrl, dataDirectory });
  onTestFinished(async ({ task }) => {
    await scenario.stopServers();
    expect(scenario.takeLoggedErrors()).toEqual([]);
    if (task.result?.state !== 'fail') await scenario.expectAlerts();
  });
  await scenario.startServer();
  return scenario;
}

export async function startStandardScenario(options = {}) {
  const scenario = await startScenario(options);
  return { scenario, ...(await scenario.createStandardOrg()) };
}
