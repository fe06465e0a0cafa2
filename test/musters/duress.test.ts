import { SECOND_MS } from '@safety/core/time';
import { ARRIVAL_CHECK_INTERVAL_MS } from '@safety/server/nearby/follow-positions';
import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, setPins } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { CITY, FAR_AWAY, IN_CITY, readNotice, sendNotice } from './notice-scenario';

const AUDIENCE = { area: CITY, includeUnknown: false };

/** Wes is in the city. Fay is far away until `enterCityUnderDuress`, which first puts their manager under duress. */
async function startDuressScenario() {
  const context = await startStandardScenario();
  const { scenario, org, team, manager, worker, responder } = context;
  const farWorker = await org.addUser('Fay Faraway', 'worker', { teamIds: [team.id] });
  await Promise.all([
    worker.put('/me/location', IN_CITY),
    farWorker.put('/me/location', FAR_AWAY),
    setPins(manager),
  ]);

  async function enterCityUnderDuress() {
    await enterPin(manager, DURESS_PIN);
    await scenario.expectAlerts([responder, 'duress']);
    await scenario.advance(SECOND_MS);
    await farWorker.put('/me/location', IN_CITY);
  }

  async function listBoardNames() {
    const replica = await manager.sync();
    return {
      asked: replica.list('roster').flatMap(({ members }) => members.map(({ name }) => name)),
      answered: replica.list('response').map(({ userName }) => userName),
    };
  }

  return { ...context, farWorker, enterCityUnderDuress, listBoardNames };
}

test('a sender under duress does not learn who enters the area of their notice', async () => {
  const context = await startDuressScenario();
  const { scenario, worker, farWorker, enterCityUnderDuress, listBoardNames } = context;
  const notice = await sendNotice(context, AUDIENCE);
  await scenario.expectAlerts([worker, 'request']);
  await enterCityUnderDuress();
  await scenario.advance(ARRIVAL_CHECK_INTERVAL_MS);
  await scenario.expectAlerts([farWorker, 'request']);
  await Promise.all([readNotice(worker, notice), readNotice(farWorker, notice)]);
  expect(await listBoardNames()).toEqual({ asked: ['Wes Worker'], answered: ['Wes Worker'] });
});

test('a send under duress selects by the positions from before it, and its board works', async () => {
  const context = await startDuressScenario();
  const { scenario, manager, worker, enterCityUnderDuress, listBoardNames } = context;
  await enterCityUnderDuress();
  const reach = await manager.post('/request-previews', { kind: 'checkin', ...AUDIENCE });
  const { path } = await sendNotice(context, { kind: 'checkin', ...AUDIENCE });
  await scenario.expectAlerts([worker, 'request']);
  await worker.put(`${path}/responses/${worker.id}`, { answer: 'ok' });
  expect(reach.recipientCount).toBe(1);
  expect(await listBoardNames()).toEqual({ asked: ['Wes Worker'], answered: ['Wes Worker'] });
});

test('a manager under duress does not learn whom a colleague’s muster found in an area', async () => {
  const context = await startDuressScenario();
  const { scenario, org, admin, manager, worker, farWorker, enterCityUnderDuress, listBoardNames } = context;
  const overseer = await org.addUser('Cora Country', 'manager');
  await admin.patch(`/users/${overseer.id}`, { oversees: 'all' });
  await enterCityUnderDuress();
  const { id, path } = await sendNotice({ ...context, manager: overseer }, { kind: 'muster', ...AUDIENCE });
  await scenario.expectAlerts([worker, 'request'], [farWorker, 'request']);
  await farWorker.put(`${path}/responses/${farWorker.id}`, { answer: 'ok' });
  expect(await listBoardNames()).toEqual({ asked: [], answered: [] });
  expect(JSON.stringify(await manager.get(`/history/musters/${id}`))).not.toContain('Fay');
});
