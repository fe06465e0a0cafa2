import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, setPins, startSosScenario } from '../emergencies/support';
import { PROFILE, PROFILE_PATH } from './support';

const CLINIC_STEP = { text: 'Call the clinic', phone: '+254 20 000 0003' };

async function readFirstTick({ responder, emergencyPath }) {
  const [{ id, text }] = (await responder.get(`${emergencyPath}/briefing`)).steps;
  return { action: 'tick', stepId: id, text, isDone: true };
}

async function listTickedSteps({ responder, emergencyPath }) {
  const { timeline } = await responder.get(emergencyPath);
  return timeline.filter(({ event }) => event === 'step_done').map(({ stepText }) => stepText);
}

test("a briefing has the team, its checklist and its manager's number", async () => {
  const { admin, team, manager, responder, emergencyPath } = await startSosScenario();
  await admin.put(`/procedures/${team.id}/sos`, { steps: [CLINIC_STEP] });
  await admin.patch(`/users/${manager.id}`, { phone: '+254700000009' });

  expect(await responder.get(`${emergencyPath}/briefing`)).toMatchObject({
    teamNames: [team.name],
    steps: [CLINIC_STEP],
    colleagues: [{ userId: manager.id, phone: '+254700000009', isTeamManager: true }],
  });
});

test('a tick goes on the timeline once, however often it is sent', async () => {
  const context = await startSosScenario();
  const tick = await readFirstTick(context);
  await context.responder.patch(context.emergencyPath, tick);

  const { doneStepIds } = await context.responder.patch(context.emergencyPath, tick);

  expect(doneStepIds).toEqual([tick.stepId]);
  expect(await listTickedSteps(context)).toEqual([tick.text]);
});

test('a queued tick is kept although its step has been removed and the emergency closed', async () => {
  const context = await startSosScenario();
  const { admin, team, responder, emergencyPath } = context;
  const tick = await readFirstTick(context);
  await admin.put(`/procedures/${team.id}/sos`, { steps: [CLINIC_STEP] });
  await responder.patch(emergencyPath, { action: 'close', outcome: 'safe' });

  await responder.patch(emergencyPath, tick);

  expect(await listTickedSteps(context)).toEqual([tick.text]);
});

test('under duress a step loses a number that reaches the person', async () => {
  const { scenario, admin, team, worker, manager, responder, emergencyPath } = await startSosScenario();
  await worker.put(PROFILE_PATH, PROFILE);
  const ownSteps = [worker.user.phone, ...PROFILE.otherNumbers].map((phone) => ({
    text: 'Call the base',
    phone,
  }));
  await admin.put(`/procedures/${team.id}/duress`, { steps: [CLINIC_STEP, ...ownSteps] });
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);

  const { steps } = await responder.get(`${emergencyPath}/briefing`);

  expect(steps.map(({ phone }) => phone)).toEqual([CLINIC_STEP.phone, null, null]);
});

test("deleting a team deletes its procedures, and not the organization's", async () => {
  const { org, admin, team, responder, emergencyPath } = await startSosScenario();
  await responder.patch(emergencyPath, { action: 'close', outcome: 'safe' });
  for (const { id } of [team, org]) await admin.put(`/procedures/${id}/sos`, { steps: [CLINIC_STEP] });
  await admin.delete(`/teams/${team.id}`);
  expect((await admin.sync()).list('procedure')).toMatchObject([{ teamId: null }]);
});
