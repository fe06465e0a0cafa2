import { expect, test } from 'vitest';
import { DURESS_PIN, raiseSos, SAFE_PIN, setPins } from '../emergencies/support';
import { startScenario } from '../support/scenario';

/** The subject manages their own team, and resolves their SOS with `pin`. The responder handles what follows. */
async function resolveOwnSos(scenario, role, pin) {
  const { org, admin, responder } = await scenario.createStandardOrg(`Org ${pin}`);
  const subject = await org.addUser('Sam Subject', role);
  const team = await org.addTeam('Own team', { managers: [subject], responders: [responder] });
  await admin.patch(`/users/${subject.id}`, { teamIds: [team.id] });
  await setPins(subject);
  const { path, sos } = await raiseSos(subject);
  await subject.patch(path, { action: 'resolve', pin });

  const duressAlert = (await scenario.takeAlerts()).find(({ kind }) => kind === 'duress');
  if (duressAlert) {
    const duressPath = `/emergencies/${duressAlert.emergencyId}`;
    await responder.put(`${duressPath}/arrival`, {});
    await responder.patch(`/alerts/${duressAlert.id}`, { action: 'acknowledge' });
    await responder.patch(duressPath, { action: 'note', note: 'Police informed' });
  }
  return { subject, admin, responder, emergencyId: sos.progress.emergencyId };
}

async function readHistory(actor) {
  const paths = ['emergencies', 'figures/emergencies', 'audit-log'];
  const responses = await Promise.all(paths.map((path) => actor.request('GET', `/history/${path}`)));
  return JSON.stringify(
    responses.map(({ body }) => body),
    null,
    1,
  ).replace(/[\da-f-]{36}/g, '<id>');
}

test.for(['admin', 'manager'])(
  'the history of a subject who is %s is the same after either PIN',
  async (role) => {
    const scenario = await startScenario();
    const safe = await resolveOwnSos(scenario, role, SAFE_PIN);
    const duress = await resolveOwnSos(scenario, role, DURESS_PIN);
    expect(await readHistory(duress.subject)).toEqual(await readHistory(safe.subject));
  },
);

test('the subject cannot open the report of their duress emergency', async () => {
  const { subject, emergencyId } = await resolveOwnSos(await startScenario(), 'admin', DURESS_PIN);
  expect((await subject.request('GET', `/history/emergencies/${emergencyId}`)).status).toBe(404);
});

test("another admin's audit log has the receipts on the duress emergency", async () => {
  const { admin, emergencyId } = await resolveOwnSos(await startScenario(), 'admin', DURESS_PIN);
  expect((await admin.get(`/history/audit-log?recordId=${emergencyId}`)).items).toMatchObject([
    { command: 'emergencies.update', action: 'note' },
    { command: 'emergencies.confirmArrival' },
  ]);
});

test('an SOS that was resolved under duress is not listed as safe', async () => {
  const { responder } = await resolveOwnSos(await startScenario(), 'manager', DURESS_PIN);
  expect((await responder.get('/history/emergencies')).items).toMatchObject([
    { kind: 'duress', outcome: null },
  ]);
});
