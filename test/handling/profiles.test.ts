import { expect, test } from 'vitest';
import {
  DURESS_PIN,
  enterPin,
  findOpenEmergency,
  setPins,
  startMissedTimerScenario,
  startSosScenario,
} from '../emergencies/support';
import { loseSecretsKey } from '../secrets/support';
import { startStandardScenario } from '../support/scenario';
import { PROFILE, PROFILE_PATH } from './support';

const listReads = async (actor) => (await actor.get(`${PROFILE_PATH}/reads`)).items;

async function startScenarioWithProfile(startScenario = startSosScenario) {
  const context = await startScenario();
  await context.worker.put(PROFILE_PATH, PROFILE);
  return { ...context, profilePath: `${context.emergencyPath}/profile` };
}

/** The worker's missed timer has alerted the manager, and their duress PIN the responder too. */
async function startDuressScenario() {
  const context = await startScenarioWithProfile(startMissedTimerScenario);
  const { scenario, worker, manager, responder } = context;
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  return context;
}

test('saving changes only the given fields', async () => {
  const { worker } = await startScenarioWithProfile(startStandardScenario);
  await worker.put(PROFILE_PATH, { callSign: '' });
  expect(await worker.get(PROFILE_PATH)).toMatchObject({ ...PROFILE, callSign: '' });
});

test('a profile is neither synced nor readable in the database', async () => {
  const { scenario, worker, responder } = await startScenarioWithProfile();
  const rows = await scenario.querySql('SELECT * FROM emergency_profiles');
  expect(rows).toHaveLength(1);
  expect(JSON.stringify([rows, await worker.sync(), await responder.sync()])).not.toContain('penicillin');
});

test('whoever was alerted reads it, and each read shows in the owner’s list', async () => {
  const { worker, responder, profilePath } = await startScenarioWithProfile();
  await responder.get(profilePath);
  expect(await responder.get(profilePath)).toMatchObject(PROFILE);
  expect(await listReads(worker)).toMatchObject([{ readerName: responder.name, readCount: 2 }]);
});

test('nobody reads it once the emergency has closed', async () => {
  const { responder, emergencyPath, profilePath } = await startScenarioWithProfile();
  await responder.patch(emergencyPath, { action: 'close', outcome: 'safe' });
  expect((await responder.request('GET', profilePath)).status).toBe(403);
});

test('under duress it holds no way to contact the person', async () => {
  const { worker, responder, profilePath } = await startDuressScenario();
  const sharedPhone = { name: 'Sam', relation: 'Husband', phone: '0700 000001' };
  await worker.put(PROFILE_PATH, { contacts: [...PROFILE.contacts, sharedPhone] });

  expect(await responder.get(profilePath)).toMatchObject({
    ...PROFILE,
    callSign: '',
    otherNumbers: [],
    contacts: [...PROFILE.contacts, { ...sharedPhone, phone: null }],
  });
});

test('under duress the person’s own number is masked in their notes', async () => {
  const { worker, responder, profilePath } = await startDuressScenario();
  await worker.put(PROFILE_PATH, { medicalNotes: 'Deaf, so text 0700 000 001' });
  expect((await responder.get(profilePath)).medicalNotes).toBe('Deaf, so text 0700 ••••••');
});

test('the owner’s list and download leave out a read that only duress explains', async () => {
  const { worker, manager, responder, profilePath } = await startDuressScenario();
  await manager.get(profilePath);
  await responder.get(profilePath);

  const { emergencyProfileReads } = await worker.get('/me/data');

  for (const reads of [await listReads(worker), emergencyProfileReads])
    expect(reads).toMatchObject([{ readerName: manager.name }]);
});

test('a reader under duress gets an empty profile instead of a refusal', async () => {
  const { scenario, admin, manager, responder, profilePath } = await startScenarioWithProfile();
  await setPins(responder);
  await enterPin(responder, DURESS_PIN);
  await scenario.expectAlerts([admin, 'duress'], [manager, 'sos']);
  expect(await findOpenEmergency(responder)).toBeDefined();

  expect(await responder.get(profilePath)).toMatchObject({ medicalNotes: '', contacts: [], updatedAt: null });
});

test('a profile that cannot be decrypted does not pass for an empty one', async () => {
  const { scenario, responder, profilePath } = await startScenarioWithProfile();
  await loseSecretsKey(scenario);
  expect((await responder.request('GET', profilePath)).status).toBe(409);
});

test('a profile that cannot be decrypted is replaced only by a whole one', async () => {
  const { scenario, worker } = await startScenarioWithProfile(startStandardScenario);
  await scenario.querySql("UPDATE emergency_profiles SET content = 'lost-key.AAAA'");
  expect((await worker.request('PUT', PROFILE_PATH, { callSign: 'Lima' })).status).toBe(409);
  expect(await worker.put(PROFILE_PATH, PROFILE)).toMatchObject(PROFILE);
});

test('removing a person deletes their profile', async () => {
  const { scenario, admin, worker } = await startScenarioWithProfile(startStandardScenario);
  await admin.delete(`/users/${worker.id}`);
  expect(await scenario.querySql('SELECT * FROM emergency_profiles')).toEqual([]);
});
