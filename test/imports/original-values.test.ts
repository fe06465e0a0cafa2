import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { createCsv, importFile } from './support';

/** Like a person whom release 1 imported, Zoe matches `row` but has no import on record. */
async function startWithEditedPerson() {
  const { scenario, org, admin, team } = await startStandardScenario();
  const phone = '+254711000111';
  const { id, email } = await org.addUser('Zoe Okoth', 'manager', { phone, teamIds: [team.id] });
  const changes = { displayName: 'Zoe Mwangi', phone: '+254711000222', role: 'worker', teamIds: [] };
  await admin.patch(`/users/${id}`, changes);
  return {
    scenario,
    admin,
    id,
    row: { name: 'Zoe Okoth', email, phone, role: 'manager', team: 'Field team' },
  };
}

test("a person's first recorded import undoes no edit", async () => {
  const { admin, row } = await startWithEditedPerson();
  expect(await importFile(admin, 'people', createCsv([row]))).toMatchObject({ updated: 0, unchanged: 1 });
});

test("a person's first recorded import applies a value that is new", async () => {
  const { admin, row } = await startWithEditedPerson();
  const { changes } = await importFile(admin, 'people', createCsv([{ ...row, phone: '+254711000333' }]));
  expect(changes).toMatchObject([{ fields: [{ label: 'Phone', after: '+254711000333' }] }]);
});

test("an erasure leaves no hash of the person's values", async () => {
  const { scenario, admin, id } = await startWithEditedPerson();
  await admin.delete(`/users/${id}/personal-data`);
  expect(await scenario.querySql('SELECT * FROM imported_values WHERE record_id = $1', [id])).toEqual([]);
});

test("a place's first recorded import keeps the note that was written here", async () => {
  const { manager } = await startStandardScenario();
  const path = `/pois/${randomUUID()}`;
  const depot = { name: 'Depot', type: 'site', lat: 1.6, lng: 30, note: 'Use gate A' };
  await manager.put(path, depot);
  await manager.put(path, { ...depot, note: 'Gate A is flooded' });
  await manager.put(path, { ...depot, note: 'Use gate B' });
  await importFile(manager, 'places', createCsv([depot]));
  expect((await manager.sync()).list('poi')).toMatchObject([{ note: 'Use gate B' }]);
});
