import { getPresenceStore } from '@safety/client/presence/presence-store';
import { PRESENCE_SIGNAL_INTERVAL_MS } from '@safety/server/presence/signals';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';

async function startSubscribedManager() {
  const context = await startStandardScenario();
  const { scenario, manager, worker } = context;
  await worker.put('/me/device-status', { batteryLevel: 1 });
  const phone = await startHeadlessPhone(scenario, manager);
  const store = getPresenceStore(phone.session);
  onTestFinished(store.subscribe(noop));
  const getBatteryLevel = (actor = worker) => store.getState().byUserId[actor.id]?.batteryLevel;
  await expect.poll(getBatteryLevel).toBe(1);
  return { ...context, phone, getBatteryLevel };
}

test('the store follows signals', async () => {
  const { scenario, worker, getBatteryLevel } = await startSubscribedManager();

  await worker.put('/me/device-status', { batteryLevel: 0.2 });
  await scenario.advance(PRESENCE_SIGNAL_INTERVAL_MS);

  await expect.poll(getBatteryLevel).toBe(0.2);
});

test('the store refetches after a reconnect', async () => {
  const { scenario, worker, phone, getBatteryLevel } = await startSubscribedManager();
  phone.cutNetwork();
  await worker.put('/me/device-status', { batteryLevel: 0.2 });
  await scenario.advance(PRESENCE_SIGNAL_INTERVAL_MS);

  await phone.goOnline();

  await expect.poll(getBatteryLevel).toBe(0.2);
});

test('the store says that a fetch has failed, until one succeeds', async () => {
  const { phone } = await startSubscribedManager();
  const store = getPresenceStore(phone.session);

  phone.cutNetwork();
  await store.refresh();
  expect(store.getState().hasFetchFailed).toBe(true);

  await phone.goOnline();
  await expect.poll(() => store.getState().hasFetchFailed).toBe(false);
});

test('the store follows team membership', async () => {
  const { team, worker, responder, admin, getBatteryLevel } = await startSubscribedManager();
  await responder.put('/me/device-status', { batteryLevel: 0.7 });

  await admin.patch(`/users/${worker.id}`, { teamIds: [] });
  await admin.patch(`/users/${responder.id}`, { teamIds: [team.id] });

  await expect.poll(() => [getBatteryLevel(worker), getBatteryLevel(responder)]).toEqual([undefined, 0.7]);
});
