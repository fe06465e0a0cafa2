import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ENTRA_USER, startScimScenario } from './support';

const getTeamIds = async (admin, id) => (await admin.get(`/users/${id}`)).teamIds;

test('a group is a team, which its members join without leaving their others', async () => {
  const { admin, directory, team, worker } = await startScimScenario();
  const group = await directory.create('/Groups', { displayName: 'Health', members: [{ value: worker.id }] });
  expect(group.members).toEqual([{ value: worker.id, display: 'Wes Worker' }]);
  expect(await getTeamIds(admin, worker.id)).toEqual([team.id, group.id]);
});

test('replacing a group keeps its staff and the members added by hand', async () => {
  const { admin, directory, team, worker } = await startScimScenario();
  const { id } = await directory.create('/Users', ENTRA_USER);
  await directory.patch(`/Groups/${team.id}`, { op: 'Add', path: 'members', value: [{ value: id }] });

  await directory.request('PUT', `/Groups/${team.id}`, { displayName: 'North', members: [] });

  expect((await admin.sync()).get('team', team.id)).toEqual({ ...team, name: 'North' });
  expect([await getTeamIds(admin, id), await getTeamIds(admin, worker.id)]).toEqual([[], [team.id]]);
});

test('a team is found by name, and cannot be created twice', async () => {
  const { directory, team } = await startScimScenario();
  const { Resources } = await directory.get(
    '/Groups?excludedAttributes=members&filter=displayName eq "field team"',
  );
  expect(Resources.map(({ id, members }) => ({ id, members }))).toEqual([{ id: team.id }]);
  expect(await directory.create('/Groups', { displayName: 'FIELD TEAM' })).toMatchObject({
    scimType: 'uniqueness',
  });
});

test('unknown members in a list of over 64 KiB do not hold up the known one', async () => {
  const { admin, directory, team, manager } = await startScimScenario();
  const value = [
    ...range(200).map(() => ({ value: randomUUID(), display: 'x'.repeat(400) })),
    'text',
    { value: manager.id },
  ];
  expect((await directory.patch(`/Groups/${team.id}`, { op: 'add', path: 'members', value })).status).toBe(
    204,
  );
  expect(await getTeamIds(admin, manager.id)).toEqual([team.id]);
});

test('deleting a group deletes its team', async () => {
  const { admin, directory, team, worker } = await startScimScenario();
  const group = await directory.create('/Groups', { displayName: 'Health', members: [{ value: worker.id }] });
  expect((await directory.request('DELETE', `/Groups/${group.id}`)).status).toBe(204);
  expect((await admin.sync()).list('team').map(({ id }) => id)).toEqual([team.id]);
  expect(await getTeamIds(admin, worker.id)).toEqual([team.id]);
});
