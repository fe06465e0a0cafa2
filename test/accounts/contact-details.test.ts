import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

const PERSON = { displayName: 'Dee Driver', role: 'worker', teamIds: [] };

test('a person needs an email address or a readable phone number', async () => {
  const { admin } = await startStandardScenario();
  const readRefusedField = async (fields) =>
    (await admin.request('PUT', `/users/${randomUUID()}`, { ...PERSON, ...fields })).body.errors[0].path;
  expect(await readRefusedField({})).toBe('email');
  expect(await readRefusedField({ phone: '0700 000002' })).toBe('phone');
});

test('taking away an email address signs its owner out', async () => {
  const { admin, worker } = await startStandardScenario();
  await admin.patch(`/users/${worker.id}`, { email: null });
  expect((await worker.request('GET', '/auth/session')).status).toBe(401);
});

test('a stored national number is a readiness gap until a default country makes it readable', async () => {
  const { scenario, org, admin } = await startStandardScenario();
  const { id } = await org.addUser('Lee Legacy', 'worker', { phone: '0700 000002' });
  const listGapIds = async () =>
    (await admin.get('/readiness')).gaps.flatMap((gap) =>
      gap.kind === 'unreadable_phone_number' ? gap.id : [],
    );
  expect(await listGapIds()).toEqual([id]);
  await admin.patch('/org', { phoneCountry: 'KE' });
  await scenario.settle();
  expect((await admin.get(`/users/${id}`)).phone).toBe('+254700000002');
  expect(await listGapIds()).toEqual([]);
});

async function startScenarioWithTwoPhones() {
  const context = await startStandardScenario();
  const secondPhone = await context.org.createActor(context.responder.user);
  await context.responder.patch('/me', { pushId: 'first-phone' });
  await secondPhone.patch('/me', { pushId: 'second-phone' });
  async function listPhonesThatRing() {
    await raiseSos(context.worker);
    await context.scenario.settle();
    await context.scenario.expectAlerts([context.responder, 'sos']);
    return context.scenario.pushes.map(({ pushId }) => pushId).sort();
  }
  return { secondPhone, listPhonesThatRing };
}

test('every signed-in phone gets the push', async () => {
  const { listPhonesThatRing } = await startScenarioWithTwoPhones();
  expect(await listPhonesThatRing()).toEqual(['first-phone', 'second-phone']);
});

test('signing out of a second phone leaves the first one its pushes', async () => {
  const { secondPhone, listPhonesThatRing } = await startScenarioWithTwoPhones();
  await secondPhone.post('/auth/sign-out');
  expect(await listPhonesThatRing()).toEqual(['first-phone']);
});
