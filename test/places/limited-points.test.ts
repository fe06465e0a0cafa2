import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCsv, importFile } from '../imports/support';
import { startStandardScenario } from '../support/scenario';

const OFFICE = { type: 'office', name: 'Guest house', lat: 1.5, lng: 30.5 };

async function startOfficeScenario() {
  const context = await startStandardScenario();
  const { org, manager, team } = context;
  const path = `/pois/${randomUUID()}`;
  await manager.put(path, { ...OFFICE, teamIds: [team.id] });
  return { ...context, path, outsider: await org.addUser('Omar Manager', 'manager') };
}

const listPois = async (actor) => (await actor.sync()).list('poi');

test("limiting an assembly point removes it from other teams' phones", async () => {
  const { manager, worker, responder, team } = await startStandardScenario();
  const path = `/assembly-points/${randomUUID()}`;
  await manager.put(path, { name: 'Gate', lat: 1, lng: 2 });
  const replica = await responder.sync();

  await manager.patch(path, { teamIds: [team.id] });

  expect((await responder.sync(replica)).list('assemblyPoint')).toEqual([]);
  expect((await worker.sync()).list('assemblyPoint')).toHaveLength(1);
});

test('a PUT without teamIds and an import both keep the limit', async () => {
  const { manager, team, path } = await startOfficeScenario();
  await manager.put(path, OFFICE);
  await importFile(manager, 'places', createCsv([{ name: OFFICE.name, lat: 1.5001, lng: 30.5 }]));
  expect(await listPois(manager)).toMatchObject([{ lat: 1.5001, teamIds: [team.id] }]);
});

test("another team's manager can neither change, delete nor import over it", async () => {
  const { manager, outsider, path } = await startOfficeScenario();
  const responses = await Promise.all([
    outsider.request('PATCH', path, { teamIds: [] }),
    outsider.request('PUT', path, OFFICE),
    outsider.request('DELETE', path),
  ]);
  await importFile(outsider, 'places', createCsv([{ name: OFFICE.name, lat: 1.5001, lng: 30.5 }]));

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  expect(await listPois(manager)).toContainEqual(expect.objectContaining(OFFICE));
});

test('deleting its team leaves it to admins', async () => {
  const { admin, worker, team } = await startOfficeScenario();
  await admin.delete(`/teams/${team.id}`);
  expect(await listPois(worker)).toEqual([]);
  expect(await listPois(admin)).toHaveLength(1);
});

test('a hazard goes to everyone', async () => {
  const { manager, outsider, path } = await startOfficeScenario();
  await manager.patch(path, { type: 'hazard' });
  expect(await listPois(outsider)).toMatchObject([{ teamIds: [] }]);
});

test('an unknown team is refused', async () => {
  const { manager, path } = await startOfficeScenario();
  const { body } = await manager.request('PATCH', path, { teamIds: [randomUUID()] });
  expect(body.errors).toMatchObject([{ path: 'teamIds' }]);
});
