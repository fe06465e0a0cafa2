import { mapValues, memoize, omit, partition, pick, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startScenario } from '../support/scenario';
import {
  createUnauthenticatedCallers,
  getMembers,
  getOutsiders,
  MANAGERS,
  mapCallers,
  MEMBERS,
  renewSessions,
  RESPONDERS,
} from './callers';
import { listTables } from './catalog';
import { MARKERS, startPopulatedScenario } from './fixture';
import { buildRequest, formatRowName, RAISED_ALERT_KINDS, ROUTE_TABLE, sendRequest } from './route-table';

/** Everyone who may learn each of the fixture's markers, through any route. */
const MARKER_AUDIENCES = {
  latestLatitude: ['otherWorker', 'otherManager'],
  openSosLatitude: ['worker', 'manager', ...RESPONDERS],
  resolvedSosLatitude: ['worker', 'manager'],
  pushToken: ['worker'],
  runningTimerTask: ['worker', 'manager'],
  missedTimerTask: ['teammate', 'manager', 'responder'],
  submittedTitle: ['worker', ...MANAGERS],
  rejectedTitle: ['worker', ...MANAGERS],
  verifiedTitle: MEMBERS,
  // Her own manager and an admin read the name in her account, not in the report.
  hiddenReporterName: ['otherWorker', 'otherManager', 'admin'],
  visitorName: ['manager'],
  // The responder reads it in a call for help.
  musterMessage: ['worker', 'teammate', 'manager', 'responder'],
  webhookPath: [],
};

/** A refusal is itself recorded in these. */
const AUDIT_TABLES = ['receipts', 'batches'];

const [PUBLIC_ROWS, PROTECTED_ROWS] = partition(ROUTE_TABLE, ({ allowed }) => allowed === 'public');

const readText = ({ body }) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));

function classifyResponse({ status, body }) {
  if (status < 300) return 'allowed';
  if (status === 401) return 'unauthenticated';
  return status === 403 || status === 404 ? 'refused' : `${status} ${body.detail}`;
}

/** Returns a function that hashes the organization's rows, by table. */
async function createRowHasher({ scenario, org }) {
  const hashes = (await listTables(scenario))
    .filter(({ name, hasOrgId }) => hasOrgId && !AUDIT_TABLES.includes(name))
    .map(({ name }) => `(SELECT sum(hashtext(t::text)) FROM ${name} AS t WHERE org_id = $1) AS ${name}`);
  const statement = { name: 'hash_rows', text: `SELECT ${hashes.join(', ')}` };
  return () =>
    scenario.engine.database.runInSystemScope((connection) => connection.execute(statement, [org.id]));
}

async function expectOutcome(callers, request, expected, rowName) {
  const outcomes = await mapCallers(callers, async (caller) =>
    classifyResponse(await sendRequest(caller, request)),
  );
  expect.soft(outcomes, rowName).toEqual(mapValues(callers, () => expected));
}

/** An outsider's request may succeed, but then it applies to their own organization. */
async function expectNothingDisclosed(fixture, request, rowName) {
  const responses = await mapCallers(getOutsiders(fixture), (caller) => sendRequest(caller, request));
  for (const [name, response] of Object.entries(responses)) {
    const disclosed = [fixture.org.id, fixture.org.name, ...Object.values(MARKERS)].filter((value) =>
      readText(response).includes(value),
    );
    expect.soft(disclosed, `${rowName} as ${name}`).toEqual([]);
    expect.soft(response.status, `${rowName} as ${name}`).toBeLessThan(500);
    if (request.route.startsWith('GET') && request.params?.id)
      expect.soft(classifyResponse(response), `${rowName} as ${name}`).toBe('refused');
  }
}

async function checkRow(row, fixture, { hashRows, getUnauthenticatedCallers }) {
  const rowName = formatRowName(row);
  const members = getMembers(fixture);
  const firstAllowed = members[row.allowed[0]];
  const unauthenticated = await getUnauthenticatedCallers(firstAllowed);
  const allowedNames = row.acceptsExpiredToken ? [...row.allowed, 'expired'] : row.allowed;

  const request = await buildRequest(row, fixture, firstAllowed);
  await fixture.scenario.settle();
  const hashesBefore = await hashRows();
  await Promise.all([
    expectOutcome(omit(members, allowedNames), request, 'refused', rowName),
    expectOutcome(omit(unauthenticated, allowedNames), request, 'unauthenticated', rowName),
    expectNothingDisclosed(fixture, request, rowName),
  ]);
  expect.soft(await hashRows(), `Rows after refusing ${rowName}`).toEqual(hashesBefore);

  for (const [name, caller] of Object.entries(pick({ ...members, ...unauthenticated }, allowedNames)))
    await expectOutcome({ [name]: caller }, await buildRequest(row, fixture, caller), 'allowed', rowName);
}

async function listDocumentedRoutes() {
  const { body } = await (await startScenario()).request('GET', '/openapi.json');
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      route: `${method.toUpperCase()} ${path}`,
      isPublic: security.length === 0,
    })),
  );
}

const listRouteNames = (rows) => uniq(rows.map(({ route }) => route)).sort();

test('the table has every route of the OpenAPI document', async () => {
  expect(listRouteNames(ROUTE_TABLE)).toEqual(listRouteNames(await listDocumentedRoutes()));
});

test('only the routes that the table calls public are declared public', async () => {
  const publicRoutes = (await listDocumentedRoutes()).filter(({ isPublic }) => isPublic);
  expect(listRouteNames(publicRoutes)).toEqual(listRouteNames(PUBLIC_ROWS));
});

test('each route serves the callers in its row, and nobody else can read or change anything', async () => {
  let fixture = await startPopulatedScenario();
  const hashRows = await createRowHasher(fixture);
  const getUnauthenticatedCallers = memoize((actor) => createUnauthenticatedCallers(fixture, actor));
  for (const row of PROTECTED_ROWS) {
    await checkRow(row, fixture, { hashRows, getUnauthenticatedCallers });
    if (row.endsSessions) fixture = await renewSessions(fixture);
  }
  await fixture.scenario.expectAlertKindsAmong(...RAISED_ALERT_KINDS);
}, 180_000);

test('all reads and exports together give each private value to its audience only', async () => {
  const fixture = await startPopulatedScenario();
  const readRows = PROTECTED_ROWS.filter(({ route }) => route.startsWith('GET'));
  const requests = await Promise.all(readRows.map((row) => buildRequest(row, fixture)));
  const texts = await mapCallers({ ...getMembers(fixture), ...getOutsiders(fixture) }, async (caller) => {
    const answers = [];
    for (const request of requests) answers.push(readText(await sendRequest(caller, request)));
    return answers.join();
  });
  const readers = mapValues(MARKERS, (marker) =>
    Object.keys(texts)
      .filter((name) => texts[name].includes(marker))
      .sort(),
  );
  expect(readers).toEqual(mapValues(MARKER_AUDIENCES, (names) => names.toSorted()));
});
