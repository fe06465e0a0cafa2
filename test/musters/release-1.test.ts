import { HEADERS } from '@safety/core/headers';
import { expect, test } from 'vitest';
import { Replica } from '../support/actor';
import { startStandardScenario } from '../support/scenario';
import { readNotice, sendNotice } from './notice-scenario';

/** A release 1 app sends a nonce, and names no release. */
async function syncAsRelease1(actor) {
  const replica = new Replica();
  replica.applyPage(await actor.requestOk('GET', '/sync', undefined, { [HEADERS.requestNonce]: 'nonce' }));
  return replica;
}

const listKinds = (replica) => replica.list('request').map(({ kind }) => kind);

test('a release 1 app gets musters, but no notice or reading of one, by sync and by socket', async () => {
  const context = await startStandardScenario();
  const { scenario, manager, worker } = context;
  const live = await manager.openLive(await syncAsRelease1(manager));
  await readNotice(worker, await sendNotice(context));
  await sendNotice(context, { kind: 'muster' });
  await scenario.expectAlertCounts({ request: 2 });

  await expect.poll(() => listKinds(live)).toEqual(['muster']);
  expect(live.list('response')).toEqual([]);
  expect(listKinds(await syncAsRelease1(worker))).toEqual(['muster']);
});

test('an updated app gets the notices that release 1 did not', async () => {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  await sendNotice(context);
  await scenario.expectAlerts([worker, 'request']);
  expect(listKinds(await worker.sync(await syncAsRelease1(worker)))).toEqual(['notice']);
});
