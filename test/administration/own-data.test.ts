import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { FIRST_POSITION, SECOND_POSITION, startScenarioWithHistory, TIMER_TASK } from './personal-history';

test("a person's download holds their account, positions and records", async () => {
  const { worker } = await startScenarioWithHistory();
  const data = await worker.get('/me/data');
  expect(data).toMatchObject({
    user: { email: worker.email },
    presence: [{ lat: expect.any(Number) }],
    safetyTimers: [{ task: TIMER_TASK }],
    sos: [{ state: 'resolved' }],
    responses: [{ answer: 'ok' }],
    geofenceEvents: [{ kind: 'exit' }],
    incidents: [{ status: 'verified' }],
  });
  expect(data.emergencies.find(({ kind }) => kind === 'sos')).toMatchObject({
    position: SECOND_POSITION,
    trail: [FIRST_POSITION],
  });
});

test("a manager's download holds nothing personal about their team", async () => {
  const { manager, worker } = await startScenarioWithHistory();
  const text = JSON.stringify(await manager.get('/me/data'));
  for (const value of [worker.name, TIMER_TASK, FIRST_POSITION.lat]) expect(text).not.toContain(value);
});

test('the download does not reveal that a duress PIN was entered', async () => {
  const { scenario, worker } = await startStandardScenario();
  await worker.put('/me/pins', { newPins: { safePin: '1234', duressPin: '4321' } });
  await worker.put('/me/pins', { pin: '4321', newPins: null });
  await scenario.expectAlertCounts({ duress: 2 });
  const data = await worker.get('/me/data');
  expect(data.emergencies).toEqual([]);
  expect(JSON.stringify(data)).not.toContain('duress');
});
