import { predictRosterMembers, selectOpenRequests } from '@safety/client/musters/selectors';
import { musterCommands } from '@safety/core/musters/commands';
import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { formatQueuedHeader } from '../support/queued-header';
import { startMusterScenario } from './muster-scenario';

async function listOpenRequestIds(actor) {
  const replica = await actor.sync();
  const ownRequests = selectOpenRequests(
    actor.id,
    replica.list('request'),
    replica.list('response'),
    replica.list('alert'),
  );
  return ownRequests.map(({ request }) => request.id);
}

test('a mark made offline is refused once it meets a call for help that the manager had not seen', async () => {
  const { scenario, manager, responder, worker, request, sendAnswer } = await startMusterScenario();
  const phone = await startHeadlessPhone(scenario, manager);
  phone.cutNetwork();
  await sendAnswer(worker, 'help');
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
  await scenario.advance(MINUTE_MS);
  await phone.enqueue(musterCommands.answerRequest, { id: request.id, userId: worker.id }, { answer: 'ok' });
  expect(phone.view.list('response')).toMatchObject([{ answer: 'ok' }]);

  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(phone.listEntries('refused')).toMatchObject([{ problem: { code: 'conflict' } }]);
  await expect.poll(() => phone.view.list('response')).toMatchObject([{ answer: 'help' }]);
});

test('a muster started offline has a roster before the server has seen it', async () => {
  const { scenario, manager, body } = await startMusterScenario();
  const phone = await startHeadlessPhone(scenario, manager);
  phone.cutNetwork();
  const entry = await phone.enqueue(musterCommands.sendRequest, { id: randomUUID() }, body);
  const names = predictRosterMembers(entry, phone.view.list('user')).map(({ name }) => name);
  expect(names.sort()).toEqual(['Ana Colleague', 'Wes Worker']);
});

test('a muster can arrive before the write that creates its assembly point', async () => {
  const point = { id: randomUUID(), name: 'Car park', lat: 1, lng: 2 };
  const { request } = await startMusterScenario({
    assemblyPointIds: [point.id],
    unsentAssemblyPoints: [point],
  });
  expect(request.assemblyPoints).toEqual([point]);
});

test('an answered check-in leaves the open requests', async () => {
  const { worker, request, sendAnswer } = await startMusterScenario({ kind: 'checkin' });
  expect(await listOpenRequestIds(worker)).toEqual([request.id]);
  await sendAnswer(worker, 'ok');
  expect(await listOpenRequestIds(worker)).toEqual([]);
});

test('a request is not among the open requests of someone who joined the team later', async () => {
  const { org, team } = await startMusterScenario();
  expect(await listOpenRequestIds(await org.addUser('Nia New', 'worker', { teamIds: [team.id] }))).toEqual(
    [],
  );
});

test('a call for help that corrects a slow "I\'m OK" alerts, although it is dated earlier', async () => {
  const { scenario, manager, responder, worker, request, sendAnswer } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  const body = { answer: 'help', followsOwnAnswer: true };
  await worker.put(`/requests/${request.id}/responses/${worker.id}`, body, formatQueuedHeader(5000));
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
});
