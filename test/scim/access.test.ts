import { expect, test } from 'vitest';
import { createDirectory, ENTRA_USER, startScimScenario } from './support';

function listWrites(userId, teamId) {
  const patch = { Operations: [{ op: 'replace', value: { displayName: 'Changed', active: false } }] };
  return [`/Users/${userId}`, `/Groups/${teamId}`].flatMap((path) => [
    ['PUT', path, ENTRA_USER],
    ['PATCH', path, patch],
    ['DELETE', path],
  ]);
}

async function collectStatuses(directory, requests) {
  const responses = await Promise.all(requests.map((request) => directory.request(...request)));
  return [...new Set(responses.map(({ status }) => status))];
}

test('a session, a replaced token and a revoked token are all refused', async () => {
  const { scenario, admin, directory, team, worker } = await startScimScenario();
  const requests = [
    ['GET', '/Users'],
    ['GET', '/Schemas'],
    ['POST', '/Groups', {}],
    ...listWrites(worker.id, team.id),
  ];
  const { token } = await admin.post('/org/scim-token');
  expect(await collectStatuses(directory, requests)).toEqual([401]);
  await admin.delete('/org/scim-token');
  for (const refusedToken of [token, admin.token, ''])
    expect(await collectStatuses(createDirectory(scenario, refusedToken), requests)).toEqual([401]);
});

test('a token reaches nothing of another organization', async () => {
  const { scenario, directory, team } = await startScimScenario();
  const other = await scenario.createStandardOrg('Other Aid');
  const requests = [['GET', `/Users/${other.worker.id}`], ...listWrites(other.worker.id, other.team.id)];
  expect(await collectStatuses(directory, requests)).toEqual([404]);
  expect((await directory.get(`/Users?filter=userName eq "${other.worker.email}"`)).totalResults).toBe(0);
  expect(
    (await directory.create('/Users', { userName: 'wes', emails: [{ value: other.worker.email }] })).status,
  ).toBe('409');
  await directory.patch(`/Groups/${team.id}`, {
    op: 'add',
    path: 'members',
    value: [{ value: other.worker.id }],
  });
  expect((await directory.get(`/Groups/${team.id}`)).members).toEqual([]);
});

test('malformed requests get 400 in the format of SCIM', async () => {
  const { directory, worker } = await startScimScenario();
  const patchWith = (operation) => ['PATCH', `/Users/${worker.id}`, { Operations: [operation] }];
  const requests = [
    ['POST', '/Users', Buffer.from('{"userName":')],
    ['POST', '/Users', []],
    ['POST', '/Users', { userName: 'no address or number' }],
    ['POST', '/Groups', { displayName: 'Health', members: [7] }],
    ['GET', '/Users?filter=userName eq'],
    ['GET', '/Users?count=many'],
    ['GET', '/Users?startIndex=1e30'],
    patchWith({ op: 'move', path: 'active' }),
    patchWith({ op: 'replace', path: 'active', value: 'perhaps' }),
    patchWith({ op: 'remove', path: 'userName' }),
    patchWith({ op: 'add', path: 'emails[', value: 'x' }),
  ];
  for (const request of requests) {
    const { body } = await directory.request(...request);
    expect.soft(body, JSON.stringify(request)).toMatchObject({
      schemas: ['urn:ietf:params:scim:api:messages:2.0:Error'],
      status: '400',
    });
  }
});
