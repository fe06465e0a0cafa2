import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { createDemoCalls, RING_TIMEOUT_MS } from '../../dev/demo/demo-calls';
import { removeStandInNotices } from '../../dev/demo/stand-in-notices';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';
import { startSmsScenario } from '../channels/sms-scenario';
import { raiseSos } from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';
import { connectVoiceService } from '../voice/support';

test("only the stand-ins' access notices are removed", async () => {
  const { scenario, admin, worker } = await startSmsScenario();
  await connectVoiceService(admin);
  await admin.patch(`/users/${admin.id}`, { oversees: 'all' });
  const listReaderTypes = async () =>
    (await worker.sync()).list('accessNotice').flatMap(({ readers }) => readers.map(({ type }) => type));
  expect(await listReaderTypes()).toEqual(expect.arrayContaining(['person', 'smsGateway', 'voiceService']));

  await removeStandInNotices(scenario.engine);

  expect(new Set(await listReaderTypes())).toEqual(new Set(['person']));
});

test('a demo call that nobody answers stops ringing', async () => {
  const { scenario, admin, worker, responder } = await startSmsScenario();
  const ringClock = new MovableClock(createFrozenClock(0));
  const calls = createDemoCalls(scenario.engine, ringClock);
  await calls.connect((await startHeadlessPhone(scenario, admin)).session.api);
  await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);
  await scenario.advance(MINUTE_MS);
  expect(await calls.listCalls()).toHaveLength(1);

  ringClock.advance(RING_TIMEOUT_MS);

  expect(await calls.listCalls()).toEqual([]);
});
