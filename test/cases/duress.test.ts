import { REDACTED_TEXT } from '@safety/core/cases/events';
import { SECOND_MS } from '@safety/core/time';
import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, setPins } from '../emergencies/support';
import {
  addAction,
  addEntry,
  getStatus,
  nameHandlers,
  openCase,
  readOwnReport,
  sendConfidentialReport,
  startCaseScenario,
  startReportScenario,
} from './support';

/** Resolves to the path of the emergency. */
async function startDuress({ scenario }, actor) {
  await setPins(actor);
  await scenario.advance(SECOND_MS);
  await enterPin(actor, DURESS_PIN);
  const [{ emergencyId }] = await scenario.takeAlerts();
  await scenario.advance(SECOND_MS);
  return `/emergencies/${emergencyId}`;
}

test('a member under duress sees nothing that colleagues do in cases after it began', async () => {
  const context = await startCaseScenario();
  const { manager, responder, path } = context;
  const readEverything = async () => [
    omit(await manager.get(path), ['readAt', 'readers']),
    await manager.get('/cases'),
    await manager.get('/me/actions'),
    (await manager.sync()).get('caseSignal', manager.id),
  ];
  const before = await readEverything();
  await startDuress(context, manager);

  await responder.patch(path, { action: 'rename', title: 'Mia is being held' });
  await addEntry(responder, path, 'Police are on their way to Mia');
  await addAction(context, responder, path, manager, 'Debrief after release');
  const newCase = await openCase(responder);
  await responder.put(`${newCase.path}/members/${manager.id}`, {});

  expect(await readEverything()).toEqual(before);
  expect(await getStatus(manager, 'GET', newCase.path)).toBe(404);
});

test('what a member does under duress seems to work, and changes nothing for the others', async () => {
  const context = await startCaseScenario();
  const { manager, responder, worker, admin, path } = context;
  await responder.put(`${path}/people/${worker.id}`, { status: 'missing' });
  const entryId = await addEntry(responder, path, 'Last seen at the depot');
  await startDuress(context, manager);

  await manager.put(`${path}/people/${worker.id}`, { status: 'safe' });
  await manager.put(`${path}/entries/${entryId}/redaction`, {});
  await manager.put(`${path}/members/${admin.id}`, {});
  await manager.patch(path, { action: 'close', cause: 'A mistake', lessons: 'None' });

  const readOutcome = async (actor) => {
    const { people, entries, members, isClosed } = await actor.get(path);
    const { text } = entries.find(({ id }) => id === entryId).event;
    const coercedCount = entries.filter(({ isCoerced }) => isCoerced).length;
    return { status: people[0].status, text, memberCount: members.length, isClosed, coercedCount };
  };
  expect(await readOutcome(manager)).toEqual({
    status: 'safe',
    text: REDACTED_TEXT,
    memberCount: 3,
    isClosed: true,
    coercedCount: 0,
  });
  expect(await readOutcome(responder)).toEqual({
    status: 'missing',
    text: 'Last seen at the depot',
    memberCount: 2,
    isClosed: false,
    coercedCount: 4,
  });
});

test('a handler is told of a report that arrived during their duress once it has ended', async () => {
  const context = await startCaseScenario();
  const { scenario, manager, responder, worker } = context;
  await nameHandlers(context, manager);
  const emergencyPath = await startDuress(context, manager);
  await sendConfidentialReport(worker, [manager]);
  await scenario.expectAlerts();

  await responder.patch(emergencyPath, { action: 'close', outcome: 'safe' });

  await scenario.expectAlerts([manager, 'confidential_report']);
});

test("a handler's message does not reach a reporter who is under duress", async () => {
  const context = await startReportScenario();
  const { worker, handler, path } = context;
  await startDuress(context, worker);

  await addEntry(handler, path, 'We know that you are in danger', 'message');

  expect((await readOwnReport(worker)).messages).toHaveLength(1);
});
